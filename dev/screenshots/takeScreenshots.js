import path from 'node:path';
import { program } from 'commander';
import { forEachConcurrently } from '../../src/utils/concurrency';
import { launchChromium } from '../browser/launchChromium';
import { openPhonePage } from '../browser/openPhonePage';
import { spawnPreview } from '../browser/spawnPreview';
import { createSceneTools } from './createSceneTools';
import { editFeed } from './editFeed';
import { GAME_SCENES } from './scenes/gameScenes';
import { INFO_SCENES } from './scenes/infoScenes';
import { MAP_SCENES } from './scenes/mapScenes';
import { REMINDER_SCENES } from './scenes/reminderScenes';
import { SCHEDULE_SCENES } from './scenes/scheduleScenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../.generated/screenshots');
const ANIMATION_MS = 700;
const CONCURRENCY = 3;

/**
 * A scene is `{name, query, feedEdits, beforeLoad, firstRole, run}`, all but `name` optional. Once a
 * fresh install shows an element of `firstRole`, `run` receives the result of `createSceneTools`,
 * plus `editFeed(editsByKind)`.
 */
const SCENES = [
  ...SCHEDULE_SCENES,
  ...REMINDER_SCENES,
  ...MAP_SCENES,
  ...GAME_SCENES,
  ...INFO_SCENES,
];

const STANDARD_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  small: { colorScheme: 'light', phone: SMALL_PHONE, language: 'pl' },
  polish: { colorScheme: 'dark', phone: LARGE_PHONE, language: 'pl' },
  large: { colorScheme: 'dark', query: { textScale: 2 } },
};

async function takeScreenshot({ browser, url, scene, variantName }) {
  const { colorScheme, phone = STANDARD_PHONE, language = 'en', query } = VARIANTS[variantName];
  const page = await openPhonePage(browser, url, {
    colorScheme,
    locale: language,
    viewport: { width: phone.width, height: phone.height },
    deviceScaleFactor: 2,
    query: { ...query, ...scene.query },
    async beforeLoad(newPage) {
      const session = await newPage.context().newCDPSession(newPage);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
      await (scene.feedEdits && editFeed(newPage, url, scene.feedEdits));
      await scene.beforeLoad?.(newPage);
    },
  });

  await page
    .getByRole(scene.firstRole ?? 'tab')
    .first()
    .waitFor();
  await scene.run?.({
    ...createSceneTools(page, language),
    editFeed: editsByKind => editFeed(page, url, editsByKind),
  });
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.name}.${variantName}.png`) });
  await page.context().close();
}

async function takeScreenshots({ scenes: scenePattern, variants, url }) {
  const preview = url ? null : await spawnPreview();
  const browser = await launchChromium();
  const jobs = SCENES.filter(scene => new RegExp(scenePattern).test(scene.name)).flatMap(scene =>
    variants.split(',').map(variantName => ({ scene, variantName })),
  );

  await forEachConcurrently(jobs, CONCURRENCY, job =>
    takeScreenshot({ browser, url: url ?? preview.url, ...job }).catch(error => {
      console.error(`Scene "${job.scene.name}" (${job.variantName}) failed: ${error.message}`);
      process.exitCode = 1;
    }),
  );
  await browser.close();
  preview?.stop();
  console.log(`Screenshots are in ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}`);
}

program
  .name('npm run screenshots --')
  .option('--scenes <pattern>', 'regular expression for scene names', '.')
  .option('--variants <names>', 'comma-separated variants', Object.keys(VARIANTS).join(','))
  .option('--url <url>', 'address of a running preview; by default one is started')
  .action(takeScreenshots)
  .parseAsync();

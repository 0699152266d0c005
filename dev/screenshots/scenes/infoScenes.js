import { SAMPLE_STATION_CODES } from '../../sampleStationCodes';

const FORMATTED_BODY = `Text with **bold**, *emphasis*, \`code\`, <b>HTML</b> and an
![image description](https://example.org/image.png). Write to office@example.org.

## Lockers

| Size | Day | Festival |
| --- | --- | --- |
| Small | 10 zł | 30 zł |
| Large | 20 zł | 60 zł |

> Keep your key on your wristband.

### Steps

1. Choose a locker
   - Small ones are on the left
2. Pay by card

---

    Locker 42`;

const openInfo = ({ openTab }) => openTab('Info');
const scrollTo = ({ page }, text) =>
  page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());

const createSectionScene = (name, title, options) => ({
  name,
  async run(tools) {
    await openInfo(tools);
    await tools.press(title);
  },
  ...options,
});

const replaceBodies = body => ({
  feedEdits: { info: sections => sections.map(section => ({ ...section, body })) },
});

async function openSettings(tools) {
  await openInfo(tools);
  await tools.press(tools.t('settings.title'));
}

async function claimStickers({ openTab, page, press, t }) {
  await openTab('Game');
  await press(new RegExp(`^${t('game.scan')}$`));
  await page.waitForFunction(() => window.services.camera.isRunning);
  await page.evaluate(
    code => window.services.camera.emitFrame(code),
    SAMPLE_STATION_CODES['Library Steps'],
  );
  await press(t('common.done'));
  await press(t('game.ladder.allPrizes'));
  await press(`${t('game.prizes.claim')}: Stickers`);
  await press(new RegExp(`^${t('game.prizes.confirm')}$`));
  await page.getByText(t('game.claim.confirmHandover')).waitFor();
  await press(t('common.back'));
  await press(t('common.back'));
}

export const INFO_SCENES = [
  { name: 'info', run: openInfo },
  {
    name: 'info-offline-end',
    query: { offline: '' },
    async run(tools) {
      await openInfo(tools);
      await scrollTo(tools, tools.t('info.invite.title'));
    },
  },
  { name: 'info-unpublished', feedEdits: { info: () => null }, run: openInfo },
  {
    name: 'info-copy',
    async run(tools) {
      await openInfo(tools);
      await tools.page.evaluate(() => (window.services.linking.canOpenUrls = false));
      await tools.press(tools.t('info.call', { name: 'Festival office' }));
    },
  },
  createSectionScene('info-entry', /^Entry conditions/),
  createSectionScene('info-faq', /^FAQ/),
  createSectionScene('info-formatting', /^Rules/, replaceBodies(FORMATTED_BODY)),
  createSectionScene('info-empty-section', /^Rules/, replaceBodies('')),
  { name: 'settings', run: openSettings },
  {
    name: 'settings-reminders-off',
    async run(tools) {
      await openSettings(tools);
      await tools.press(tools.t('settings.reminders.title'), 'switch');
    },
  },
  {
    name: 'settings-end',
    async run(tools) {
      await openSettings(tools);
      await tools.press(tools.t('settings.content.check'));
      await scrollTo(tools, /^Stagehop \d/);
    },
  },
  {
    name: 'settings-clear',
    async run(tools) {
      await claimStickers(tools);
      await openSettings(tools);
      await tools.press(tools.t('settings.clear.action'));
    },
  },
];

import path from 'node:path';
import sharp from 'sharp';
import { BRAND_COLORS } from '../../src/theme/colors';
import { createDiagnostics } from './diagnostics';
import { createImageStore } from './feed/createImageStore';
import { createMapOverlay } from './print/createMapOverlay';
import { listFontWarnings } from './print/fonts';
import { computeMapLayout } from './print/mapLayout';
import { readLockFile } from './records/lockFile';
import { readFestival } from './source/readFestival';
import { readSitePlan } from './source/readImages';
import { readPlaces } from './source/readPlaces';
import { assertExtension, writeFileWithDirectory } from './utils/files';

function assertIsNotSitePlan(outputFile, sourceDirectory) {
  const sitePlanPath = path.resolve(sourceDirectory, 'site-plan.png');
  if (path.resolve(outputFile).toLowerCase() === sitePlanPath.toLowerCase()) {
    throw new Error(`The output file "${outputFile}" would replace the site plan. Rename it.`);
  }
}

/** Writes the site plan with labelled pins and a coordinate grid. Needs no build and no events. */
export async function renderMap({ sourceDirectory, outputFile }) {
  assertExtension(outputFile, '.png');
  assertIsNotSitePlan(outputFile, sourceDirectory);
  const diagnostics = createDiagnostics();
  const imageStore = createImageStore({
    previousConversions: readLockFile(sourceDirectory)?.images,
  });
  const context = { sourceDirectory, diagnostics, imageStore };
  const { festival } = await readFestival(context);
  const sitePlan = await readSitePlan(context);
  if (sitePlan === undefined) {
    diagnostics.addError({ file: 'site-plan.png', message: 'File not found. Add the site plan.' });
  }
  const places = await readPlaces(context, sitePlan);
  diagnostics.assertNoErrors();

  const layout = computeMapLayout(sitePlan);
  const { plan, width, height } = layout;
  const overlay = createMapOverlay({ festivalName: festival.name, sitePlan, places, layout });
  const picture = await sharp(imageStore.getFile(sitePlan.name).bytes)
    .resize(plan.width, plan.height, { fit: 'fill' })
    .extend({
      top: plan.y,
      left: plan.x,
      bottom: height - plan.y - plan.height,
      right: width - plan.x - plan.width,
      background: BRAND_COLORS.white,
    })
    // Thousands of outlined labels pass the SVG parser's default size limit.
    .composite([{ input: Buffer.from(overlay), unlimited: true }])
    .png()
    .toBuffer();
  writeFileWithDirectory(outputFile, picture);

  const fontWarnings = listFontWarnings(places.map(place => place.name));
  return {
    placeCount: places.length,
    warnings: [...diagnostics.getReport().warnings, ...fontWarnings],
  };
}

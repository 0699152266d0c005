import { readEvents } from './readEvents';
import { readFestival } from './readFestival';
import { readSitePlan } from './readImages';
import { readInfo } from './readInfo';
import { readPlaces } from './readPlaces';
import { readPrizes } from './readPrizes';
import { readStations } from './readStations';
import { selectControlPoints } from './selectControlPoints';

function createSiteMap(sitePlan, places, bounds, diagnostics) {
  const controlPoints = selectControlPoints(places, diagnostics);
  if (!controlPoints && !bounds) {
    diagnostics.addWarning({
      file: 'festival.json',
      field: 'bounds',
      message: '"Locate me" needs bounds, or three places with lat and lng.',
    });
  }
  const { name, width, height, edgeColor } = sitePlan;
  return { imagePath: name, widthPx: width, heightPx: height, edgeColor, bounds, controlPoints };
}

/**
 * Reads every file of `options.sourceDirectory` into entries that have no ids yet. Faults go to
 * `options.diagnostics`, so the result is complete only if that holds no errors.
 */
export async function readSource(options) {
  const { festivalId, festival, bounds, calendar } = await readFestival(options);
  const context = { ...options, calendar };
  const sitePlan = await readSitePlan(context);
  const places = await readPlaces(context, sitePlan);
  return {
    festivalId,
    festival,
    calendar,
    sitemap: sitePlan && createSiteMap(sitePlan, places ?? [], bounds, options.diagnostics),
    places: places ?? [],
    ...(await readEvents(context, places)),
    stations: await readStations(context, places),
    prizes: await readPrizes(context),
    info: await readInfo(context),
  };
}

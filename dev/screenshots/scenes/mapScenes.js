import { SAMPLE_POSITIONS } from '../../fakes/fakeLocation';
import { SAMPLE_STATION_CODES } from '../../sampleStationCodes';

const TRANSITION_MS = 500;
const FIX_TIMEOUT_MS = 20_000;

/** A scene that starts on the Map tab and runs `steps` in order. */
function createMapScene(name, steps, options) {
  async function run(tools) {
    await tools.openTab('Map');
    for (const step of steps) {
      await step(tools);
      await tools.page.waitForTimeout(TRANSITION_MS);
    }
  }
  return { name, run, ...options };
}

const pressKey = (key, role) => tools => tools.press(tools.t(key), role);
const pressPlace = name => tools => tools.press(new RegExp(`^${name},`));
const typeQuery = query => tools => tools.page.getByRole('searchbox').fill(query);
const advanceClock = durationMs => tools =>
  tools.page.evaluate(value => window.services.clock.advance(value), durationMs);
const controlLocation = (method, value) => tools =>
  tools.page.evaluate(call => window.services.location[call.method](call.value), { method, value });

const locate = pressKey('map.locateMe');
const openList = pressKey('map.search');
const zoomIn = pressKey('map.zoomIn');
const loseFix = controlLocation('setPosition', null);

async function scanOldOak({ openTab, page, press, t }) {
  await openTab('Game');
  await press(new RegExp(`^${t('game.scan')}$`));
  await page.waitForFunction(() => window.services.camera.isRunning);
  await page.evaluate(
    code => window.services.camera.emitFrame(code),
    SAMPLE_STATION_CODES['Old Oak'],
  );
  await press(t('game.scanner.scanAnother'));
  await press(t('common.close'));
  await openTab('Map');
}

const addCoveredPlaces = places => [
  ...places,
  {
    ...places.find(place => place.name === 'Food Court'),
    id: 'water',
    name: 'Free Drinking Water and Bottle Refill Point of the Students’ Union',
    category: 'water',
  },
];

const createManyPlaces = places => [
  ...places,
  ...Array.from({ length: 2000 - places.length }, (_, index) => ({
    ...places[5 + (index % (places.length - 5))],
    id: `stall-${index}`,
    name: `Stall ${index}`,
    x: (index * 0.7548777) % 1,
    y: (index * 0.5698403) % 1,
  })),
];

const replacePlan = siteMap => ({ ...siteMap, imagePath: 'other-plan.webp' });

export const MAP_SCENES = [
  createMapScene('map', []),
  createMapScene('map-zoomed', [zoomIn, zoomIn, zoomIn]),
  createMapScene('map-filtered', [
    pressKey('map.allCategories', 'checkbox'),
    pressKey('map.categories.food', 'checkbox'),
  ]),
  createMapScene('map-full-screen', [pressKey('map.fullScreen')], { query: { offline: '' } }),
  createMapScene('map-located', [locate]),
  createMapScene('map-stage', [locate, pressPlace('Main Stage')]),
  createMapScene('map-stage-later', [pressPlace('Boiler Tent')], {
    query: { now: '2027-05-10T12:00:00+02:00' },
  }),
  createMapScene('map-stage-finished', [pressPlace('Boiler Tent')], {
    query: { now: '2027-05-25T12:00:00+02:00' },
  }),
  createMapScene('map-place', [openList, typeQuery('main gate'), pressPlace('Main Gate')]),
  createMapScene('map-station', [pressPlace('Fountain')]),
  createMapScene('map-station-found', [scanOldOak, pressPlace('Old Oak')]),
  createMapScene('map-category', [({ openTab }) => openTab('Game'), pressKey('game.findStations')]),
  createMapScene('map-covered-place', [pressPlace('Food Court')], {
    feedEdits: { places: addCoveredPlaces },
  }),
  createMapScene('map-many-places', [zoomIn], { feedEdits: { places: createManyPlaces } }),
  createMapScene('map-locating', [loseFix, locate]),
  createMapScene('map-outside', [controlLocation('setPosition', SAMPLE_POSITIONS.offSite), locate]),
  createMapScene('map-no-fix', [loseFix, locate, advanceClock(FIX_TIMEOUT_MS)]),
  createMapScene('map-denied', [controlLocation('setIsAllowed', false), locate]),
  createMapScene('map-services-off', [controlLocation('setIsEnabled', false), locate]),
  createMapScene('map-plan-missing', [], { feedEdits: { sitemap: replacePlan } }),
  createMapScene('map-plan-undecodable', [], {
    feedEdits: { sitemap: replacePlan },
    beforeLoad: page =>
      page.route('**/other-plan.webp', route =>
        route.fulfill({ contentType: 'image/webp', body: 'truncated' }),
      ),
  }),
  createMapScene('map-unpublished', [], { feedEdits: { sitemap: () => null } }),
  createMapScene('map-list', [openList]),
  createMapScene('map-list-nearest', [locate, openList]),
  createMapScene('map-list-empty', [openList, typeQuery('helipad')]),
];

import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { FONTS } from '../../src/theme/typography';
import { createDiagnostics } from './diagnostics';
import { drawPrizeDeskSheet } from './print/drawPrizeDeskSheet';
import { drawStationPoster } from './print/drawStationPoster';
import { getFontPath, listFontWarnings } from './print/fonts';
import { createEmptyLock, readLockFile } from './records/lockFile';
import { resolveStations } from './records/resolveStations';
import { readFestival } from './source/readFestival';
import { readStations } from './source/readStations';
import { indexById } from '../../src/utils/indexById';
import { assertExtension, writeFileWithDirectory } from './utils/files';

const PRINTED_FIELDS = ['name', 'points', 'activeFrom', 'activeTo', 'secret'];

/** Returns the published feed, narrowed to the stations of the source, which must all be built. */
async function readBuiltFeed(sourceDirectory) {
  const diagnostics = createDiagnostics();
  const { festivalId, calendar } = await readFestival({ sourceDirectory, diagnostics });
  const entries = await readStations({ sourceDirectory, diagnostics, calendar });
  diagnostics.assertNoErrors();
  if (entries.length === 0) {
    throw new Error(`No stations in "${sourceDirectory}". List them in stations.csv, then build.`);
  }

  const storedLock = readLockFile(sourceDirectory);
  const lock = storedLock?.festivalId === festivalId ? storedLock : createEmptyLock(festivalId);
  const source = { festivalId, calendar, stations: entries };
  const stations = resolveStations({ source, lock, placeIds: new Map() });
  const publishedStations = indexById(lock.published.stations);
  stations.forEach((station, index) => {
    const published = publishedStations.get(station.id);
    if (PRINTED_FIELDS.some(field => station[field] !== published?.[field])) {
      entries[index].row.reportError('name', 'The station is new or changed. Run "build" first.');
    }
  });
  diagnostics.assertNoErrors();
  return { ...lock.published, stations };
}

/** Writes one A4 poster a station and, if there are prizes, the sheet for the prize desk. */
export async function generatePosters({ sourceDirectory, outputFile }) {
  assertExtension(outputFile, '.pdf');
  const feed = await readBuiltFeed(sourceDirectory);
  const { festival, stations, prizes } = feed;

  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: getFontPath(FONTS.regular),
    lang: 'en',
    info: { Title: `${festival.name}: station posters`, Creator: 'Stagehop' },
  });
  Object.values(FONTS).forEach(fontName => pdf.registerFont(fontName, getFontPath(fontName)));
  stations.forEach(station => drawStationPoster(pdf, station, festival));
  if (prizes.length > 0) {
    drawPrizeDeskSheet(pdf, feed);
  }
  pdf.end();
  writeFileWithDirectory(outputFile, await buffer(pdf));

  return {
    pageCount: stations.length + (prizes.length > 0 ? 1 : 0),
    warnings: listFontWarnings([festival, ...stations, ...prizes].map(({ name }) => name)),
  };
}

import fs from 'node:fs';
import path from 'node:path';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import decodeQrCode from 'jsqr';
import { findStationByCode } from '../../src/api/stationCode';
import { createCsv, createWorkspace } from './testing/createWorkspace';
import { runCommand } from './testing/runCommand';
import { indexById } from '../../src/utils/indexById';
import { computeSha256 } from './utils/computeSha256';

const LONG_NAME = `The ${'very '.repeat(40)}long station 🌳`;

const createStations = (...rows) => ({
  'stations.csv': createCsv('name,points,active from,active to', ...rows),
});

function generatePosters({ directory, sourceDirectory }) {
  const outputFile = path.join(directory, 'print', 'posters.pdf');
  return {
    ...runCommand(['generate-posters', sourceDirectory, '--output-file', outputFile]),
    outputFile,
  };
}

async function scanPage(page) {
  const { data, width, height } = await page.render({ scale: 1, render: 'bitmap' });
  return decodeQrCode(new Uint8ClampedArray(data), width, height).data;
}

describe('the PDF', () => {
  let pdfium;
  let pdf;
  let commandResult;
  let findStation;

  beforeAll(async () => {
    const prizes = Array.from({ length: 60 }, (_value, index) => `Prize ${index},10,5`);
    const workspace = createWorkspace({
      ...createStations('Żółty Most,30,2027-05-21 12:00,2027-05-21 22:00', `${LONG_NAME},1`),
      'prizes.csv': createCsv('name,cost,stock', ...prizes),
    });
    const { feed } = await workspace.build();
    findStation = payload => findStationByCode(payload, indexById(feed.stations), computeSha256);
    commandResult = generatePosters(workspace);
    pdfium = await PDFiumLibrary.init();
    pdf = await pdfium.loadDocument(fs.readFileSync(commandResult.outputFile));
  });

  afterAll(() => pdfium.destroy());

  it('has QR codes that the app accepts for their stations', async () => {
    const payloads = [await scanPage(pdf.getPage(0)), await scanPage(pdf.getPage(1))];

    expect(payloads.map(payload => findStation(payload).name)).toEqual(['Żółty Most', LONG_NAME]);
  });

  it('has a code for manual entry that the app accepts', () => {
    const [code] = pdf
      .getPage(0)
      .getText()
      .replaceAll(' ', '')
      .match(/[A-Z0-9]{3}:[0-9A-F]{8}/);

    expect(findStation(`FEST1:${code}`).name).toBe('Żółty Most');
  });

  it("shows a station's name, points and hours", () => {
    expect(pdf.getPage(0).getText()).toMatch(
      /Żółty Most\s+\+30 points\s+Open Fri 21 May, 12:00 – 22:00/,
    );
  });

  it('has A4 pages', () => {
    const { originalWidth, originalHeight } = pdf.getPage(0).getOriginalSize();

    expect([Math.round(originalWidth), Math.round(originalHeight)]).toEqual([595, 842]);
  });

  it('ends with one page for the prize desk, however many prizes there are', () => {
    expect(pdf.getPageCount()).toBe(3);
    expect(pdf.getPage(2).getText()).toContain('and 41 more, listed in the app');
  });

  it('comes with a warning about characters that the font lacks', () => {
    expect(commandResult.stderr).toContain('the font has no 🌳');
  });
});

it('refuses stations that were never built', () => {
  const workspace = createWorkspace(createStations('Oak,5'));

  expect(generatePosters(workspace).stderr).toContain('Run "build" first');
});

it('refuses a station that changed after the build', async () => {
  const workspace = createWorkspace(createStations('Oak,5'));
  await workspace.build();
  workspace.writeSource(createStations('Oak,50'));

  expect(generatePosters(workspace).stderr).toContain('value "Oak": The station is new or changed');
});

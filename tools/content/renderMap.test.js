import path from 'node:path';
import sharp from 'sharp';
import { computeMapLayout } from './print/mapLayout';
import { positionLabels } from './print/positionLabels';
import { createCsv, createSvg, createWorkspace } from './testing/createWorkspace';
import { runCommand } from './testing/runCommand';

const PLAN = { 'site-plan.svg': createSvg(400, 200) };

function renderMap(files, outputName = 'map.png') {
  const { sourceDirectory } = createWorkspace(files);
  const outputFile = path.join(sourceDirectory, outputName);
  return {
    ...runCommand(['render-map', sourceDirectory, '--output-file', outputFile]),
    outputFile,
  };
}

it("draws a pin at its position in its category's color, whatever markup its name holds", async () => {
  const places = createCsv('name,category,x,y', 'Fish & <Chips>,food,0.25,0.75');
  const { plan } = computeMapLayout({ width: 400, height: 200 });
  const pixelRegion = { left: plan.x + 500, top: plan.y + 750, width: 1, height: 1 };

  const { outputFile } = renderMap({ ...PLAN, 'places.csv': places });

  const pixel = await sharp(outputFile).extract(pixelRegion).removeAlpha().raw().toBuffer();
  expect(pixel.toString('hex')).toBe('c2410c');
});

it('draws the grid before there are places or events', () => {
  expect(renderMap({ ...PLAN, 'events.csv': null }).stdout).toContain('map.png: 0 places.');
});

it('moves a label aside when it would cover another pin', () => {
  const pins = [100, 125].map(y => ({ x: 100, y, labelWidth: 40, labelHeight: 20 }));

  const [label] = positionLabels(pins, { x: 0, y: 0, width: 200, height: 200 }, 10);

  expect(label).toEqual({ x: 80, y: 70, width: 40, height: 20 });
});

it('refuses a source without a plan', () => {
  expect(renderMap({}).stderr).toContain('site-plan.png: File not found');
});

it.each([
  ['site-plan.png', 'would replace the site plan'],
  ['events.csv', 'must end in .png'],
])('refuses to write to %s', (outputName, expectedMessage) => {
  expect(renderMap(PLAN, outputName).stderr).toContain(expectedMessage);
});

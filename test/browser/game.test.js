import { DEMO_STAFF_PIN } from '../../dev/demoStaffPin';
import { SAMPLE_STATION_CODES } from '../../dev/sampleStationCodes';
import { openPreview } from './openPreview';

test('a scan pays for a prize that staff hand over, and a reload keeps it collected', async () => {
  const page = await openPreview();
  const pressControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).click();

  await pressControl('Game', 'tab');
  await pressControl('Scan');
  await page.waitForFunction(() => window.services.camera.isRunning);
  await page.evaluate(
    payload => window.services.camera.emitFrame(payload),
    SAMPLE_STATION_CODES['Old Footbridge'],
  );
  await page.getByText('+30 points').waitFor();
  await pressControl('Done');

  await pressControl('All prizes');
  await pressControl('Claim: Stickers');
  await pressControl('Claim prize');
  await pressControl('Confirm handover');
  for (const digit of DEMO_STAFF_PIN) {
    await pressControl(digit);
  }
  await page.getByText(/^Collected at 20:\d\d$/).waitFor();

  await page.reload();
  await pressControl('Game', 'tab');
  await pressControl('My claims');

  expect(await page.getByRole('button', { name: /^Stickers, Collected,/ }).innerText()).toMatch(
    /Collected at 20:\d\d/,
  );
});

test('a station row opens its place on the map', async () => {
  const page = await openPreview();
  await page.getByRole('tab', { name: 'Game' }).click();

  await page.getByRole('button', { name: /^Old Footbridge, 30 points/ }).click();

  expect(await page.getByRole('heading', { name: 'Old Footbridge' }).innerText()).toBe(
    'Old Footbridge',
  );
});

import { editFeed } from '../../dev/screenshots/editFeed';
import { openPreview } from './openPreview';

const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) });

test('a starred act that the organiser moves shows its new time after an offline restart', async () => {
  const page = await openPreview({ viewport: { width: 1280, height: 900 } });
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Search' }).click();
  await app.getByRole('searchbox').fill('late deadlines');
  await app.getByRole('button', { name: 'Star The Late Deadlines' }).last().click();
  await app.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Move The Late Deadlines by 1 h' }).click();
  await app.getByText('1 starred event has changed').waitFor();
  await page.getByRole('button', { name: 'Go offline' }).click();
  await page.getByRole('button', { name: 'Restart the app' }).click();
  await page.waitForURL(/offline/);
  await app.getByRole('button', { name: 'Starred only' }).click();

  expect(await getRow(app, 'The Late Deadlines').getAttribute('aria-label')).toBe(
    'The Late Deadlines, 22:15–23:45, Main Stage · Concert, Changed',
  );
});

test('the schedule opens at what is on now', async () => {
  const page = await openPreview();

  const { y } = await getRow(page, 'Neon Orchard').boundingBox();

  expect(y).toBeGreaterThan(150);
  expect(y).toBeLessThan(700);
});

test('a sync keeps the scroll position', async () => {
  const page = await openPreview();
  const row = getRow(page, 'Paper Satellites');
  await row.hover();
  const boxBefore = await row.boundingBox();
  const cancelAll = events => events.map(event => ({ ...event, cancelled: true }));

  await editFeed(page, process.env.PREVIEW_URL, { events: cancelAll });
  await page.evaluate(() => window.services.clock.advance(5 * 60_000));
  await row.getByText('Cancelled').waitFor();

  expect(await row.boundingBox()).toEqual(boxBefore);
});

test('a tap beside a sheet closes it', async () => {
  const page = await openPreview();
  await page.getByRole('button', { name: 'Stage', exact: true }).click();
  const heading = page.getByRole('heading', { name: 'Choose stages' });
  await heading.hover();

  await page.mouse.click(200, 30);

  await expect(heading.waitFor({ state: 'detached' })).resolves.toBeUndefined();
});

test('returning from an event keeps the scroll position', async () => {
  const page = await openPreview();
  const row = getRow(page, 'Neon Orchard');
  await row.hover();
  const boxBefore = await row.boundingBox();

  await row.click();
  await page.getByRole('button', { name: 'Back' }).click();

  expect(await row.boundingBox()).toEqual(boxBefore);
});

test('typing a search at full speed raises no error', async () => {
  const page = await openPreview();
  const errorMessages = [];
  page.on('pageerror', error => errorMessages.push(error.message));
  await page.getByRole('button', { name: 'Search' }).click();

  for (const query of ['mira volt', 'late dead', 'paper sat']) {
    await page.getByRole('searchbox').clear();
    await page.getByRole('searchbox').pressSequentially(query);
  }

  await page.getByText('1 result').waitFor();
  expect(errorMessages).toEqual([]);
});

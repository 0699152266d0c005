import { openPreview } from './openPreview';

const STEP_COUNT = 20;

async function openMap() {
  const page = await openPreview({ hasTouch: true, reducedMotion: 'reduce' });
  await page.getByRole('tab', { name: 'Map' }).click();
  return page;
}

const getPin = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Spreads two fingers horizontally from 60 to 300 points apart, around `center`. */
async function pinchOpen(page, center) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, radius) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side, id) => ({ id, x: center.x + side * radius, y: center.y })),
    });

  await sendTouches('touchStart', 30);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await sendTouches('touchMove', 30 + (120 * step) / STEP_COUNT);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.evaluate(() => new Promise(window.requestAnimationFrame));
}

test('a pinch enlarges the plan around the fingers while pins keep their size', async () => {
  const page = await openMap();
  const pin = getPin(page, 'Fountain');
  const center = await getCenter(pin);

  await pinchOpen(page, center);

  const newCenter = await getCenter(pin);
  expect((await page.getByTestId('site-plan').boundingBox()).width).toBeGreaterThan(700);
  expect(Math.hypot(newCenter.x - center.x, newCenter.y - center.y)).toBeLessThan(20);
  expect((await pin.boundingBox()).width).toBeCloseTo(34, 1);
});

test('in full screen, a tapped pin opens its sheet and stays above it', async () => {
  const page = await openMap();
  await page.getByRole('button', { name: 'Full screen' }).click();

  await getPin(page, 'Courtyard').tap();

  const heading = page.getByRole('heading', { name: 'Courtyard' });
  await page.getByRole('button', { name: 'Close' }).click({ trial: true });
  const pinCenter = await getCenter(getPin(page, 'Courtyard'));
  expect((await heading.boundingBox()).y - pinCenter.y).toBeGreaterThan(60);
  expect(await page.getByRole('tab', { includeHidden: true }).count()).toBe(0);
});

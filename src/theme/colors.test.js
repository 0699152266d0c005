import { processColor } from 'react-native';
import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';
import { PLACE_COLORS } from './placeColors';
import { TONES } from './tones';

const MIN_CONTRAST = 4.5;
const SURFACES = ['page', 'tabBar', 'card', 'inset'];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textTertiary',
  'accentText',
  'success',
  'warning',
  'error',
  'info',
];

function getChannels(color) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE((processColor(color) + 2 ** 32) % 2 ** 32);
  const [alpha, ...rgb] = [...buffer].map(byte => byte / 255);
  return { alpha, rgb };
}

/** The WCAG relative luminance of `color` painted over the opaque `surface`. */
function getLuminance(color, surface = color) {
  const { alpha, rgb } = getChannels(color);
  const [red, green, blue] = rgb
    .map((value, index) => value * alpha + getChannels(surface).rgb[index] * (1 - alpha))
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background, surface) {
  const luminances = [getLuminance(foreground), getLuminance(background, surface)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the contrast that WCAG defines', () => {
  expect(getContrast(BRAND_COLORS.black, BRAND_COLORS.white)).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_, colors) => {
  test.each(TEXT_COLORS)('%s is legible on every surface', name => {
    const contrasts = SURFACES.map(surface => getContrast(colors[name], colors[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.keys(TONES))('the %s tone is legible on every surface', name => {
    const { foreground, background } = TONES[name];
    const contrasts = SURFACES.map(surface =>
      getContrast(colors[foreground], colors[background], colors[surface]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each(Object.keys(PLACE_COLORS))('a white icon is legible on the %s pin', category => {
  expect(getContrast(BRAND_COLORS.white, PLACE_COLORS[category])).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

import { BRAND_COLORS } from '../../src/theme/colors';
import { LOGO } from '../../src/theme/logo';

/**
 * An artwork is `{ size, logoSize, logoColor, backgroundPath }`: the logo centered on a square
 * canvas of `size` units, over an optional yellow shape.
 */
const createArtwork = options => ({ logoColor: BRAND_COLORS.black, ...options });

const createSquarePath = size => `M0 0h${size}v${size}h-${size}z`;

function createCirclePath(size, diameter) {
  const radius = diameter / 2;
  const halfCircle = `a${radius} ${radius} 0 1 1`;
  return `M${size / 2 - radius} ${size / 2}${halfCircle} ${diameter} 0${halfCircle} -${diameter} 0z`;
}

// iOS rounds the corners itself.
export const IOS_APP_ICON = createArtwork({
  size: 1024,
  logoSize: 760,
  backgroundPath: createSquarePath(1024),
});

export const IOS_LAUNCH_LOGO = createArtwork({
  size: 120,
  logoSize: 76,
  backgroundPath: createCirclePath(120, 120),
});

// Android's splash screen draws its icon on a 288 dp canvas.
export const ANDROID_SPLASH_ICON = createArtwork({
  size: 288,
  logoSize: 76,
  backgroundPath: createCirclePath(288, 120),
});

// Launcher masks are guaranteed to keep only the central 66 dp circle of the 108 dp canvas.
export const ANDROID_ADAPTIVE_FOREGROUND = createArtwork({ size: 108, logoSize: 48 });

// Android 7 has no adaptive icons.
export const ANDROID_LEGACY_ICON = createArtwork({
  size: 48,
  logoSize: 29,
  backgroundPath: createCirclePath(48, 44),
});

// The status bar uses only the alpha channel.
export const ANDROID_NOTIFICATION_ICON = createArtwork({
  size: 24,
  logoSize: 24,
  logoColor: BRAND_COLORS.white,
});

const getLogoTransform = ({ size, logoSize }) => ({
  offset: (size - logoSize) / 2,
  scale: logoSize / LOGO.size,
});

const joinLines = lines => `${lines.filter(Boolean).join('\n')}\n`;

export function formatSvg(artwork, pixelSize) {
  const { size, logoColor, backgroundPath } = artwork;
  const { offset, scale } = getLogoTransform(artwork);
  return joinLines([
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${size} ${size}">`,
    backgroundPath && `<path fill="${BRAND_COLORS.yellow}" d="${backgroundPath}" />`,
    `<g fill="${logoColor}" transform="translate(${offset} ${offset}) scale(${scale})">`,
    ...LOGO.paths.map(pathData => `<path d="${pathData}" />`),
    '</g>',
    '</svg>',
  ]);
}

const formatVectorPath = (color, pathData) =>
  `<path android:fillColor="${color}" android:pathData="${pathData}" />`;

export function formatVectorDrawable(artwork) {
  const { size, logoColor, backgroundPath } = artwork;
  const { offset, scale } = getLogoTransform(artwork);
  return joinLines([
    '<!-- Written by npm run icons from src/theme/logo.js. -->',
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${size}dp" android:height="${size}dp"`,
    `    android:viewportWidth="${size}" android:viewportHeight="${size}">`,
    backgroundPath && `    ${formatVectorPath(BRAND_COLORS.yellow, backgroundPath)}`,
    `    <group android:scaleX="${scale}" android:scaleY="${scale}"`,
    `        android:translateX="${offset}" android:translateY="${offset}">`,
    ...LOGO.paths.map(pathData => `        ${formatVectorPath(logoColor, pathData)}`),
    '    </group>',
    '</vector>',
  ]);
}

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  ANDROID_ADAPTIVE_FOREGROUND,
  ANDROID_LEGACY_ICON,
  ANDROID_NOTIFICATION_ICON,
  ANDROID_SPLASH_ICON,
  IOS_APP_ICON,
  IOS_LAUNCH_LOGO,
  formatSvg,
  formatVectorDrawable,
} from './artwork';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Stagehop/Images.xcassets';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const ANDROID_DRAWABLES = {
  ic_launcher_foreground: ANDROID_ADAPTIVE_FOREGROUND,
  ic_notification: ANDROID_NOTIFICATION_ICON,
  ic_splash: ANDROID_SPLASH_ICON,
};

const renderPng = (artwork, scale) =>
  sharp(Buffer.from(formatSvg(artwork, artwork.size * scale))).png();

async function writeIcon(relativePath, contents) {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, contents);
  console.log(`Wrote ${relativePath}`);
}

async function writeAndroidIcons() {
  for (const [name, artwork] of Object.entries(ANDROID_DRAWABLES)) {
    await writeIcon(`${ANDROID_RESOURCES}/drawable/${name}.xml`, formatVectorDrawable(artwork));
  }
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const png = await renderPng(ANDROID_LEGACY_ICON, scale).toBuffer();
    await writeIcon(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, png);
  }
}

async function writeIosIcons() {
  // App Store Connect rejects an app icon that has an alpha channel.
  const appIcon = await renderPng(IOS_APP_ICON, 1).removeAlpha().toBuffer();
  await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, appIcon);

  for (const scale of IOS_SCALES) {
    const png = await renderPng(IOS_LAUNCH_LOGO, scale).toBuffer();
    await writeIcon(`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`, png);
  }
}

writeAndroidIcons().then(writeIosIcons);

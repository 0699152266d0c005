import { existsSync, readdirSync } from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { FONTS } from '../../src/theme/typography';
import { getValuesForImportedLibraries, readProjectFile, resolveProjectPath } from './nativeFiles';

// App Store Connect requires a string for each API that a library references, even if never called.
const USAGE_KEYS_BY_LIBRARY = {
  '@dr.pogodin/react-native-fs': ['NSPhotoLibraryUsageDescription'],
  'react-native-geolocation-service': [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ],
  'react-native-vision-camera': ['NSCameraUsageDescription'],
};

const FONT_FILE_NAMES = Object.values(FONTS).map(fontFamily => `${fontFamily}.ttf`);

const infoPlist = plist.parse(readProjectFile('ios/Stagehop/Info.plist'));
const usageKeys = Object.keys(infoPlist)
  .filter(key => key.endsWith('UsageDescription'))
  .sort();

const project = xcode
  .project(resolveProjectPath('ios/Stagehop.xcodeproj/project.pbxproj'))
  .parseSync();

function readUsageStrings(language) {
  const contents = readProjectFile(`ios/Stagehop/${language}.lproj/InfoPlist.strings`);
  const matches = Array.from(contents.matchAll(/^"(\w+)" = "([^"]+)";$/gm));
  return Object.fromEntries(matches.map(([, key, text]) => [key, text]));
}

const getBuildPhaseFileNames = buildPhase =>
  buildPhase.files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef_comment);

const getResourceFileNames = () => getBuildPhaseFileNames(project.pbxResourcesBuildPhaseObj());

describe('iOS usage strings', () => {
  it('are exactly those that the services need', () => {
    expect(usageKeys).toEqual(getValuesForImportedLibraries(USAGE_KEYS_BY_LIBRARY));
  });

  it.each(['en', 'pl'])('are all present in %s', language => {
    expect(Object.keys(readUsageStrings(language)).sort()).toEqual(usageKeys);
  });

  it('have the same English text in Info.plist', () => {
    expect(infoPlist).toMatchObject(readUsageStrings('en'));
  });
});

describe('iOS fonts', () => {
  it('are registered for the theme and the icons', () => {
    expect(new Set(infoPlist.UIAppFonts)).toEqual(
      new Set([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf']),
    );
  });

  it.each(FONT_FILE_NAMES)('include %s in the app bundle', fileName => {
    const groupPath = project.pbxGroupByName('Fonts').path;

    expect(getResourceFileNames()).toContain(fileName);
    expect(existsSync(resolveProjectPath('ios', groupPath, fileName))).toBe(true);
  });
});

describe('Xcode project', () => {
  it.each(['Debug', 'Release'])('has the identifier app.stagehop in %s', configuration => {
    expect(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', configuration)).toBe(
      'app.stagehop',
    );
  });

  it('has the version of package.json', () => {
    const { version } = JSON.parse(readProjectFile('package.json'));

    expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(version);
  });

  it('compiles every Swift file', () => {
    const swiftFileNames = readdirSync(resolveProjectPath('ios/Stagehop')).filter(fileName =>
      fileName.endsWith('.swift'),
    );

    expect(getBuildPhaseFileNames(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(
      swiftFileNames,
    );
  });

  it.each(['InfoPlist.strings', 'LaunchScreen.storyboard', 'PrivacyInfo.xcprivacy'])(
    'includes %s in the app bundle',
    fileName => {
      expect(getResourceFileNames()).toContain(fileName);
    },
  );

  it('lists Polish as a known region', () => {
    expect(project.hasKnownRegion('pl')).toBe(true);
  });
});

describe('iOS application', () => {
  it('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  it('starts the component that app.json names', () => {
    const { name } = JSON.parse(readProjectFile('app.json'));

    expect(readProjectFile('ios/Stagehop/SceneDelegate.swift')).toContain(
      `withModuleName: "${name}"`,
    );
  });

  it('declares no tracking and no collected data', () => {
    expect(plist.parse(readProjectFile('ios/Stagehop/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('has an opaque 1024 px icon', async () => {
    const iconPath = resolveProjectPath(
      'ios/Stagehop/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

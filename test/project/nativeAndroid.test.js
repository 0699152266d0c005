import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { FONTS } from '../../src/theme/typography';
import {
  getValuesForImportedLibraries,
  readProjectFile,
  readServiceSources,
  resolveProjectPath,
} from './nativeFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const PERMISSIONS_BY_LIBRARY = {
  '@notifee/react-native': [
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ],
  '@react-native-community/netinfo': ['ACCESS_NETWORK_STATE', 'INTERNET'],
  'react-native-geolocation-service': ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
  'react-native-vision-camera': ['CAMERA'],
};

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const readXml = relativePath =>
  xmlParser.parse(readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`), true);

const { manifest } = readXml('AndroidManifest.xml');
const appGradle = readProjectFile('android/app/build.gradle');

const getPermissionNames = predicate =>
  manifest['uses-permission']
    .filter(predicate)
    .map(permission => permission.name.replace('android.permission.', ''))
    .sort();

describe('Android permissions', () => {
  it('are exactly those that the services need', () => {
    const declaredNames = getPermissionNames(permission => permission.node !== 'remove');

    expect(declaredNames).toEqual(getValuesForImportedLibraries(PERMISSIONS_BY_LIBRARY));
  });

  it('exclude the storage permission that react-native-fs merges in', () => {
    const removedNames = getPermissionNames(permission => permission.node === 'remove');

    expect(removedNames).toContain('WRITE_EXTERNAL_STORAGE');
  });
});

describe('Android application', () => {
  it('has the identifier app.stagehop', () => {
    expect(appGradle).toContain('applicationId = "app.stagehop"');
  });

  it('has the version of package.json', () => {
    const { version } = JSON.parse(readProjectFile('package.json'));

    expect(appGradle).toContain(`versionName = "${version}"`);
  });

  it('starts the component that app.json names', () => {
    const { name } = JSON.parse(readProjectFile('app.json'));

    expect(readProjectFile(`${MAIN_DIRECTORY}/java/app/stagehop/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${name}"`,
    );
  });

  it('keeps attendee records out of cloud backups', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  it('never signs a release with the debug key', () => {
    expect(appGradle).not.toContain('signingConfigs.debug');
  });
});

describe('Android resources', () => {
  it.each(Object.values(FONTS))('have a source file for the font family %s', fontFamily => {
    expect(existsSync(resolveProjectPath(`src/assets/fonts/${fontFamily}.ttf`))).toBe(true);
  });

  it('include the notification icon that the service names', () => {
    expect(readServiceSources()).toContain("'ic_notification'");
    expect(readXml('res/drawable/ic_notification.xml')).toHaveProperty('vector');
  });

  it.each([
    ['values', LIGHT_COLORS.page],
    ['values-night', DARK_COLORS.page],
  ])('in %s give the splash screen the page color %s', (directory, expectedColor) => {
    const { resources } = readXml(`res/${directory}/colors.xml`);

    expect(resources.color).toContainEqual({ name: 'page', '#text': expectedColor });
  });
});

import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { SECOND_MS } from '../utils/durations';

const MAX_POSITION_AGE_MS = 30 * SECOND_MS;

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: 2 * SECOND_MS,
  fastestInterval: SECOND_MS,
  // Android's dialog would pause the app, which ends the watch. GPS alone is sufficient.
  showLocationDialog: false,
  forceRequestLocation: true,
};

const ANDROID_ADAPTER = {
  async requestPermission() {
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    const results = await PermissionsAndroid.requestMultiple([
      PERMISSIONS.ACCESS_FINE_LOCATION,
      PERMISSIONS.ACCESS_COARSE_LOCATION,
    ]);
    return Object.values(results).includes(RESULTS.GRANTED) ? 'granted' : 'denied';
  },
  openSystemSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  isStale: () => false,
  failuresByCode: {
    [PositionError.PERMISSION_DENIED]: 'denied',
    [PositionError.POSITION_UNAVAILABLE]: 'disabled',
    [PositionError.SETTINGS_NOT_SATISFIED]: 'disabled',
  },
};

const IOS_ADAPTER = {
  async requestPermission() {
    const result = await Geolocation.requestAuthorization('whenInUse');
    return result === 'restricted' ? 'denied' : result;
  },
  openSystemSettings: () => Linking.openSettings(),
  // Core Location starts a watch with its cached position, whatever its age.
  isStale: ({ timestamp }) => Date.now() - timestamp > MAX_POSITION_AGE_MS,
  // POSITION_UNAVAILABLE is transient on iOS: the watch keeps trying.
  failuresByCode: { [PositionError.PERMISSION_DENIED]: 'denied' },
};

export function createLocation() {
  const adapter = Platform.OS === 'android' ? ANDROID_ADAPTER : IOS_ADAPTER;

  return {
    /** Resolves to 'granted', 'denied' or 'disabled' (location services are off). */
    requestPermission: adapter.requestPermission,

    /** Opens the settings page closest to the switch for location services. */
    openSystemSettings: adapter.openSystemSettings,

    /**
     * Calls `onPosition({lat, lng, accuracyMeters})` for each fix and `onFailure('denied')` or
     * `onFailure('disabled')` when none can follow. It has no timeout. Returns the stop function.
     */
    watchPosition(onPosition, onFailure) {
      const watchId = Geolocation.watchPosition(
        position => {
          if (!adapter.isStale(position)) {
            const { latitude, longitude, accuracy } = position.coords;
            onPosition({ lat: latitude, lng: longitude, accuracyMeters: accuracy });
          }
        },
        ({ code }) => {
          if (adapter.failuresByCode[code]) {
            onFailure(adapter.failuresByCode[code]);
          }
        },
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}

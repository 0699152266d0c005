import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { createLocation } from './location';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {
    requestAuthorization: jest.fn(),
    watchPosition: jest.fn(() => 7),
    clearWatch: jest.fn(),
  },
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, SETTINGS_NOT_SATISFIED: 5 },
}));

const COORDS = { latitude: 52.2, longitude: 18.65, accuracy: 12, altitude: 90 };
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function startWatch() {
  const onPosition = jest.fn();
  const onFailure = jest.fn();
  const stopWatch = createLocation().watchPosition(onPosition, onFailure);
  const [emitPosition, emitError, options] = Geolocation.watchPosition.mock.lastCall;
  return { onPosition, onFailure, stopWatch, emitPosition, emitError, options };
}

test('a fix is reported as latitude, longitude and accuracy', () => {
  const { emitPosition, onPosition } = startWatch();

  emitPosition({ coords: COORDS, timestamp: Date.now() });

  expect(onPosition).toHaveBeenCalledWith({ lat: 52.2, lng: 18.65, accuracyMeters: 12 });
});

test('a watch overrides the 100 m distance filter and the low accuracy', () => {
  expect(startWatch().options).toMatchObject({
    distanceFilter: 0,
    accuracy: { android: 'high', ios: 'best' },
  });
});

test('stopping clears the watch', () => {
  startWatch().stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('a revoked permission fails the watch as denied', () => {
  const { emitError, onFailure } = startWatch();

  emitError({ code: 1 });

  expect(onFailure).toHaveBeenCalledWith('denied');
});

if (Platform.OS === 'ios') {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'disabled'],
  ])('when-in-use authorization "%s" resolves to "%s"', async (result, expectedStatus) => {
    Geolocation.requestAuthorization.mockResolvedValue(result);

    expect(await createLocation().requestPermission()).toBe(expectedStatus);
    expect(Geolocation.requestAuthorization).toHaveBeenLastCalledWith('whenInUse');
  });

  test('a cached fix older than 30 seconds is ignored', () => {
    const { emitPosition, onPosition } = startWatch();

    emitPosition({ coords: COORDS, timestamp: Date.now() - 31_000 });

    expect(onPosition).not.toHaveBeenCalled();
  });

  test('a transient unavailable position does not fail the watch', () => {
    const { emitError, onFailure } = startWatch();

    emitError({ code: 2 });

    expect(onFailure).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'denied'],
  ])('fine "%s" with coarse "%s" resolves to "%s"', async (fine, coarse, expectedStatus) => {
    const requestMultiple = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [FINE]: fine, [COARSE]: coarse });

    expect(await createLocation().requestPermission()).toBe(expectedStatus);
    expect(requestMultiple).toHaveBeenLastCalledWith([FINE, COARSE]);
  });

  test.each([2, 5])('error code %d fails the watch as disabled', code => {
    const { emitError, onFailure } = startWatch();

    emitError({ code });

    expect(onFailure).toHaveBeenCalledWith('disabled');
  });

  test('the system settings open at the location switch', async () => {
    await createLocation().openSystemSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
}

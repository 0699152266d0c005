import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { createCamera } from './camera';

// Each mock output is the hook's options, so a test reaches its callback through the Camera's props.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { requestCameraPermission: jest.fn() },
  isScannedCode: object => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const { formatsOption, expectedFormats, emitFrame } = Platform.select({
  ios: {
    formatsOption: 'types',
    expectedFormats: ['qr'],
    emitFrame: (output, values) => output.onObjectsScanned(values.map(value => ({ value }))),
  },
  android: {
    formatsOption: 'barcodeFormats',
    expectedFormats: ['qr-code'],
    emitFrame: (output, values) => output.onBarcodeScanned(values.map(rawValue => ({ rawValue }))),
  },
});

const getCameraProps = () => Camera.mock.lastCall[0];
const getOutput = () => getCameraProps().outputs[0];
const startCamera = () => act(() => getCameraProps().onStarted());
const failCamera = () => act(() => getCameraProps().onError(new Error('Camera in use')));

function renderScanner({ hasTorch = true, ...props } = {}) {
  useCameraDevice.mockReturnValue({ hasTorch });
  const { ScannerView } = createCamera();
  const callbacks = { onCodeScanned: jest.fn(), onStatusChange: jest.fn() };
  render(<ScannerView isActive {...callbacks} {...props} />);
  return callbacks;
}

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('the permission status %s is reported as %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(createCamera().getHasPermission()).toBe(expected);
});

test('a permission request resolves to the answer', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await createCamera().requestPermission()).toBe(false);
});

test("the platform's scanner reads only QR codes", () => {
  renderScanner();

  expect(getOutput()[formatsOption]).toEqual(expectedFormats);
});

test('the format list keeps its identity between renders', () => {
  renderScanner();
  const initialFormats = getOutput()[formatsOption];

  startCamera();

  expect(getOutput()[formatsOption]).toBe(initialFormats);
});

test.each([
  ['each code', ['first', 'second'], [['first'], ['second']]],
  ['nothing if it is empty', [], []],
  ['an empty payload for a binary code', [undefined], [['']]],
])('a frame delivers %s', (description, values, expectedCalls) => {
  const { onCodeScanned } = renderScanner();

  emitFrame(getOutput(), values);

  expect(onCodeScanned.mock.calls).toEqual(expectedCalls);
});

test('the torch is set only after the camera starts', () => {
  renderScanner({ isTorchOn: true });
  expect(getCameraProps().torchMode).toBeUndefined();

  startCamera();

  expect(getCameraProps().torchMode).toBe('on');
});

test('the torch is never set on a device without one', () => {
  renderScanner({ isTorchOn: true, hasTorch: false });

  startCamera();

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('an error before the camera starts is a failure', () => {
  const { onStatusChange } = renderScanner();

  failCamera();

  expect(onStatusChange).toHaveBeenLastCalledWith({ hasTorch: false, hasFailed: true });
});

test('an error that leaves the camera running is not a failure', () => {
  const { onStatusChange } = renderScanner();
  startCamera();

  failCamera();

  expect(onStatusChange).toHaveBeenLastCalledWith({ hasTorch: true, hasFailed: false });
});

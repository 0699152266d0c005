import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import { createCameraService } from './cameraBase';

// A new array would make the library create a new output and reconfigure the camera.
const OBJECT_TYPES = ['qr'];

function useQrCodeOutput({ onCodeScanned }) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(code => onCodeScanned(code.value ?? '')),
  });
}

export function createCamera() {
  return createCameraService(useQrCodeOutput);
}

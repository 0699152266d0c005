import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { createCameraService } from './cameraBase';

// A new array would make the library create a new output and reconfigure the camera.
const BARCODE_FORMATS = ['qr-code'];

function useQrCodeOutput({ onCodeScanned, onError }) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => barcodes.forEach(code => onCodeScanned(code.rawValue ?? '')),
    onError,
  });
}

export function createCamera() {
  return createCameraService(useQrCodeOutput);
}

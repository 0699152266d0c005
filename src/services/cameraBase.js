import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';

/**
 * Creates the camera service around a platform's `useQrCodeOutput({onCodeScanned, onError})`.
 *
 * `ScannerView` fills its parent. It calls `onCodeScanned(payload)` for each code in each frame, with
 * '' for a code that holds no text, and `onStatusChange({hasTorch, hasFailed})`.
 */
export function createCameraService(useQrCodeOutput) {
  function ScannerView({ isActive, isTorchOn, onCodeScanned, onStatusChange }) {
    const [isRunning, setIsRunning] = useState(false);
    const [hasError, setHasError] = useState(false);
    const onError = () => setHasError(true);
    const output = useQrCodeOutput({ onCodeScanned, onError });
    const device = useCameraDevice('back');

    const hasTorch = isRunning && Boolean(device?.hasTorch);
    // A running camera also reports errors that it survives, such as a cancelled torch change.
    const hasFailed = hasError && !isRunning;
    const torchMode = isTorchOn ? 'on' : 'off';

    useEffect(() => setHasError(false), [isActive]);
    useEffect(() => {
      onStatusChange({ hasTorch, hasFailed });
    }, [hasTorch, hasFailed, onStatusChange]);

    return (
      <Camera
        // `device` is undefined both while loading and without a camera; a position fails with an error.
        device="back"
        outputs={[output]}
        isActive={isActive}
        // Android rejects a torch change until the camera has started.
        torchMode={hasTorch ? torchMode : undefined}
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    ScannerView,
    getHasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',

    /** Shows the system prompt if it still can be shown. Resolves to whether access is granted. */
    requestPermission: () => VisionCamera.requestCameraPermission(),
  };
}

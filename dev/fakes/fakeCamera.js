import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { createListenerSet } from './createListenerSet';

/**
 * `permission` is 'undetermined', 'granted' or 'denied'; `isPromptAccepted` is the attendee's answer
 * to the system prompt. After `setIsAvailable(false)` the camera fails to start.
 */
export function createFakeCamera() {
  const frames = createListenerSet();
  const availability = createListenerSet();
  let isAvailable = true;

  function ScannerView({ isActive, isTorchOn, onCodeScanned, onStatusChange }) {
    if (!camera.getHasPermission()) {
      throw new Error(`ScannerView rendered with camera permission "${camera.permission}"`);
    }
    const hasFailed = !useSyncExternalStore(availability.subscribe, () => isAvailable);
    const isRunning = isActive && !hasFailed;

    useEffect(() => {
      onStatusChange({ hasTorch: isRunning, hasFailed });
    }, [isRunning, hasFailed, onStatusChange]);

    useEffect(
      () => (isRunning ? frames.subscribe(onCodeScanned) : undefined),
      [isRunning, onCodeScanned],
    );

    useEffect(() => {
      Object.assign(camera, { isRunning, isTorchOn: isRunning && isTorchOn });
      return () => {
        Object.assign(camera, { isRunning: false, isTorchOn: false });
      };
    }, [isRunning, isTorchOn]);

    return (
      <View style={[StyleSheet.absoluteFill, styles.picture, isTorchOn && styles.litPicture]} />
    );
  }

  const camera = {
    ScannerView,
    getHasPermission: () => camera.permission === 'granted',

    async requestPermission() {
      camera.requestCount += 1;
      if (camera.permission === 'undetermined') {
        camera.permission = camera.isPromptAccepted ? 'granted' : 'denied';
      }
      return camera.getHasPermission();
    },

    permission: 'undetermined',
    isPromptAccepted: true,
    requestCount: 0,
    isRunning: false,
    isTorchOn: false,

    /** Delivers one frame that holds the code `payload`. A stopped camera delivers nothing. */
    emitFrame: payload => frames.emit(payload),

    setIsAvailable(value) {
      isAvailable = value;
      availability.emit();
    },
  };
  return camera;
}

const styles = StyleSheet.create({
  picture: { backgroundColor: '#23272B' },
  litPicture: { backgroundColor: '#6B6F72' },
});

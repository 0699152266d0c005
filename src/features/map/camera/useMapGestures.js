import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, zoomCamera } from './cameraMath';

const DOUBLE_TAP_ZOOM = 2;
const DOUBLE_TAP_DELAY_MS = 200;
const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DISTANCE = 40;

/** Pinch, pan and double tap move `camera` on the UI thread. A single tap calls `onTap({x, y})`. */
export function useMapGestures({ camera, frame, onTap }) {
  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onBegin: () => {
      camera.stopMomentum();
    },
    onUpdate: ({ changeX, changeY }) => {
      camera.jumpTo(panCamera(frame, camera.getCurrent(), changeX, changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      camera.startMomentum(frame, velocityX, velocityY);
    },
  });

  // The focal point jumps when a finger lifts, so translation comes from the pan alone.
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      camera.jumpTo(zoomCamera(frame, camera.getCurrent(), scaleChange, { x: focalX, y: focalY }));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const currentCamera = camera.getDestination();
      const isFullyZoomed = currentCamera.scale >= frame.maxScale;
      const factor = isFullyZoomed ? frame.minScale / frame.maxScale : DOUBLE_TAP_ZOOM;
      camera.animateTo(zoomCamera(frame, currentCamera, factor, { x, y }));
    },
  });

  const tap = useTapGesture({
    testID: 'map-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      scheduleOnRN(onTap, { x, y });
    },
  });

  const movement = useSimultaneousGestures(pan, pinch);
  const taps = useExclusiveGestures(doubleTap, tap);
  return useCompetingGestures(movement, taps);
}

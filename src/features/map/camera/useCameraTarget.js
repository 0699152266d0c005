import { useEffect, useRef } from 'react';
import { centerCamera, fitCamera, getFocusScale, reframeCamera } from './cameraMath';

function getTargetCamera(frame, currentCamera, { points, zoom }) {
  if (zoom === 'fit') {
    return fitCamera(frame, points);
  }
  const minScale = zoom === 'in' ? getFocusScale(frame) : frame.minScale;
  return centerCamera(frame, points[0], Math.max(currentCamera.scale, minScale));
}

/**
 * Moves the camera to each new `target` and keeps it within a changed `frame`. A target is
 * `{points, zoom}`, where `zoom` is 'fit' (all points), 'in' or 'keep' (the first point). While
 * `isLocked`, the target stays centered as the frame changes.
 */
export function useCameraTarget({ camera, frame, target, isLocked }) {
  const previous = useRef({ frame, target: null });

  useEffect(() => {
    const currentCamera = reframeCamera(previous.current.frame, frame, camera.getDestination());
    const isTargetActive = target !== null && (isLocked || target !== previous.current.target);
    camera.animateTo(
      isTargetActive ? getTargetCamera(frame, currentCamera, target) : currentCamera,
    );
    previous.current = { frame, target };
  }, [camera, frame, isLocked, target]);
}

import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../components/ServicesProvider';
import { submitScannedCode } from './scanThunks';

// A code that no frame has held for this long has left the camera's view.
const IN_VIEW_TIMEOUT_MS = 1000;

/**
 * Turns the camera's stream of frames into one `result` at a time. Frames are ignored while
 * `isPaused`, while a result is pending or showing, and while its code stays in view afterwards.
 */
export function useScanner({ isPaused }) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const [result, setResult] = useState(null);
  // Refs, because further frames arrive before the next render.
  const isLatched = useRef(false);
  const lastCode = useRef({ payload: null, inViewAtMs: -Infinity });

  async function submitPayload(payload) {
    isLatched.current = true;
    lastCode.current = { payload, inViewAtMs: -Infinity };
    setResult(await dispatch(submitScannedCode(payload)));
  }

  function onCodeScanned(payload) {
    const isLastCode = payload === lastCode.current.payload;
    const isStillInView = Math.abs(clock.now() - lastCode.current.inViewAtMs) < IN_VIEW_TIMEOUT_MS;

    if (isLastCode && (isLatched.current || isStillInView)) {
      lastCode.current.inViewAtMs = clock.now();
    } else if (!isLatched.current && !isPaused) {
      submitPayload(payload);
    }
  }

  function showResult(typedResult) {
    isLatched.current = true;
    setResult(typedResult);
  }

  function dismissResult() {
    isLatched.current = false;
    setResult(null);
    if (result.status === 'saveFailed') {
      // "Try again" must accept the code that is still in view.
      lastCode.current.payload = null;
    }
  }

  return { result, onCodeScanned, showResult, dismissResult };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../components/ServicesProvider';
import { SECOND_MS } from '../../../utils/durations';

const FIX_TIMEOUT_MS = 20 * SECOND_MS;
const IDLE_STATE = { status: 'idle', position: null, failure: null };

/**
 * Watches the position from `startLocating()` until the screen loses focus or the app leaves the
 * foreground. The position exists only in this component state. `status` is 'idle', 'requesting' or
 * 'watching'; `failure` is 'denied', 'disabled', 'noFix' or null.
 */
export function useLocation() {
  const { appState, clock, location } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const { status } = state;
  const stopLocating = useCallback(() => setState(IDLE_STATE), []);
  const reportFailure = useCallback(failure => setState({ ...IDLE_STATE, failure }), []);

  useFocusEffect(useCallback(() => stopLocating, [stopLocating]));

  // Android's permission prompt pauses the app, so this step ignores the app state.
  useEffect(() => {
    if (status !== 'requesting') {
      return undefined;
    }
    let isCurrent = true;
    location
      .requestPermission()
      .catch(() => 'noFix')
      .then(result => {
        if (isCurrent && result === 'granted') {
          setState({ ...IDLE_STATE, status: 'watching' });
        } else if (isCurrent) {
          reportFailure(result);
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [location, reportFailure, status]);

  useEffect(() => {
    if (status !== 'watching') {
      return undefined;
    }
    const cancelTimeout = clock.schedule(() => reportFailure('noFix'), FIX_TIMEOUT_MS);
    const stopWatch = location.watchPosition(position => {
      cancelTimeout();
      setState(current => (current.status === 'watching' ? { ...current, position } : current));
    }, reportFailure);
    const unsubscribe = appState.subscribe(isActive => !isActive && stopLocating());
    return () => [cancelTimeout, stopWatch, unsubscribe].forEach(stop => stop());
  }, [appState, clock, location, reportFailure, status, stopLocating]);

  function startLocating() {
    if (status === 'idle') {
      setState({ ...IDLE_STATE, status: 'requesting' });
    }
  }

  return { ...state, startLocating, stopLocating };
}

import { useEffect, useReducer } from 'react';
import { useServices } from '../../components/ServicesProvider';
import { SECOND_MS } from '../../utils/durations';

/** Returns the current time in epoch milliseconds, and renders again as each second starts. */
export function useRunningClock() {
  const { clock } = useServices();
  const [tickCount, addTick] = useReducer(count => count + 1, 0);

  useEffect(
    () => clock.schedule(addTick, SECOND_MS - (clock.now() % SECOND_MS)),
    [clock, tickCount],
  );
  return clock.now();
}

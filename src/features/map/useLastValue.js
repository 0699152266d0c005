import { useState } from 'react';

/** Returns the latest `value` that was set, so that a closing modal keeps its content. */
export function useLastValue(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}

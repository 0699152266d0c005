import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectImageSource } from '../content/contentSlice';
import { useManualSync } from '../content/useManualSync';

/** The site plan's `source`, or null with a `problem`: 'missing' or 'undecodable'. */
export function usePlanImage({ imagePath }) {
  const source = useSelector(state => selectImageSource(state, imagePath));
  const [failedSource, setFailedSource] = useState(null);
  const { isSyncing, startSync } = useManualSync();
  const isUsable = Boolean(source) && source !== failedSource;
  const problem = source ? 'undecodable' : 'missing';

  async function retry() {
    await startSync();
    setFailedSource(null);
  }

  return {
    source: isUsable ? source : null,
    problem: isUsable ? null : problem,
    isRetrying: isSyncing,
    reportError: () => setFailedSource(source),
    retry,
  };
}

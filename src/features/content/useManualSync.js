import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { syncContent } from './syncContent';

/** For a sync that the attendee starts. `startSync` resolves to the result of `syncContent`. */
export function useManualSync() {
  const dispatch = useDispatch();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync() {
    setIsSyncing(true);
    const result = await dispatch(syncContent());
    setIsSyncing(false);
    return result;
  }

  return { isSyncing, startSync };
}

import { selectFestivalId } from '../content/contentSlice';
import { changeCommitted, changeDiscarded, changeStaged } from './gameSlice';

/**
 * Creates a thunk that checks a rule and stores its outcome as one step; transactions never overlap.
 * `decide(state, services)` returns `{result, change}`, where the optional `change` holds a `scan`, a
 * `claim` or a `pinLock`. The thunk resolves to `result` once `change` is in storage. After a failed
 * write it resolves to `{status: 'saveFailed'}` and the state is as before.
 */
export const runTransaction = decide => (dispatch, getState, services) =>
  services.runSerially('game', async () => {
    const { result, change } = decide(getState(), services);
    if (!change) {
      return result;
    }

    dispatch(changeStaged({ festivalId: selectFestivalId(getState()), ...change }));
    const isSaved = await services.persistence.saveRecords();
    dispatch(isSaved ? changeCommitted() : changeDiscarded());
    return isSaved ? result : { status: 'saveFailed' };
  });

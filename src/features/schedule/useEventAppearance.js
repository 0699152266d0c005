import { shallowEqual, useSelector } from 'react-redux';
import { selectNowMs } from '../content/clockSlice';
import { selectStage } from '../content/contentSlice';
import { getPreviousValues } from '../stars/starChanges';
import { selectClashes } from '../stars/starSelectors';
import { selectStar } from '../stars/starsSlice';
import { getEventStatus } from './eventTiming';

/** Selects primitives only, so a star tap or a new minute re-renders just the events they affect. */
export function useEventAppearance(event) {
  return useSelector(state => {
    const star = selectStar(state, event.id);
    const status = getEventStatus(event, selectNowMs(state));
    const isActive = status === 'now' || status === 'upcoming';
    return {
      status,
      stageName: selectStage(state, event.stageId)?.name,
      isStarred: Boolean(star),
      isChanged: status !== 'cancelled' && getPreviousValues(event, star) !== null,
      hasClash: isActive && Boolean(star) && selectClashes(state, event.id).length > 0,
    };
  }, shallowEqual);
}

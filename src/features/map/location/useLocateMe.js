import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { useToast } from '../../../components/Toast';
import { selectGeoProjection } from '../mapSelectors';
import { useLocation } from './useLocation';

/**
 * The state of "Locate me". After each `locate()`, the first position on the plan calls
 * `onFound(dot)`, and one outside it shows a toast. `dot` is `{x, y, accuracy}` in fractions of the
 * plan (`accuracy` of its width), or null.
 */
export function useLocateMe(onFound) {
  const { t } = useTranslation();
  const showToast = useToast();
  const projection = useSelector(selectGeoProjection);
  const { status, position, failure, startLocating, stopLocating } = useLocation();
  const [isAnswerPending, setIsAnswerPending] = useState(false);

  const dot = useMemo(() => {
    const point = position && projection?.toPlanPoint(position);
    return point
      ? { ...point, accuracy: position.accuracyMeters / projection.planWidthMeters }
      : null;
  }, [position, projection]);
  const isOutside = position !== null && dot === null;

  useEffect(() => {
    if (isOutside) {
      showToast(t('map.outside'));
    }
  }, [isOutside, showToast, t]);

  useEffect(() => {
    if (isAnswerPending && dot) {
      setIsAnswerPending(false);
      AccessibilityInfo.announceForAccessibility(t('map.located'));
      onFound(dot);
    }
  }, [dot, isAnswerPending, onFound, t]);

  function locate() {
    if (isOutside) {
      showToast(t('map.outside'));
    }
    setIsAnswerPending(true);
    startLocating();
  }

  return {
    isAvailable: projection !== null,
    isSearching: status !== 'idle' && position === null,
    position,
    dot,
    failure,
    locate,
    dismissFailure: stopLocating,
  };
}

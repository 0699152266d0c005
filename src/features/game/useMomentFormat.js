import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectNowMs } from '../content/clockSlice';
import { useDateFormat } from '../content/useDateFormat';

/** Returns `formatMoment(epochMs)`: "at 20:15" today, otherwise "on 21 May at 20:15". */
export function useMomentFormat() {
  const { t } = useTranslation();
  const { formatShortDate, formatTime, getDate } = useDateFormat();
  const today = useSelector(state => getDate(selectNowMs(state)));

  return function formatMoment(epochMs) {
    const date = getDate(epochMs);
    const time = formatTime(epochMs);
    return date === today
      ? t('game.atTime', { time })
      : t('game.atDateTime', { date: formatShortDate(date), time });
  };
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { selectNowMs } from '../../content/clockSlice';
import { selectFestival } from '../../content/contentSlice';
import { getFestivalDate } from '../../content/festivalDays';
import { useDateFormat } from '../../content/useDateFormat';
import { EventRow } from '../../schedule/components/EventRow';
import { formatCountdown } from '../../schedule/eventLabels';
import { useOpenEvent } from '../../schedule/useOpenEvent';
import { findNowAndNext } from '../stageEvents';

/** What is on now and next among a stage's `events`. */
export function StageEvents({ events }) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const openEvent = useOpenEvent();
  const nowMs = useSelector(selectNowMs);
  const festival = useSelector(selectFestival);
  const shownEvents = findNowAndNext(events, nowMs);

  if (shownEvents.length === 0) {
    return <Banner tone="neutral" icon="calendar-check-outline" text={t('map.noMoreEvents')} />;
  }
  return shownEvents.map(event => (
    <EventRow
      key={event.id}
      event={event}
      isNext
      hasWeekday={getFestivalDate(event.startMs, festival) !== getFestivalDate(nowMs, festival)}
      caption={
        formatCountdown(t, dateFormat, event, nowMs) ??
        dateFormat.formatLongDate(dateFormat.getDate(event.startMs))
      }
      onPress={openEvent}
    />
  ));
}

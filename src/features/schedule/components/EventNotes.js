import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { MINUTE_MS } from '../../../utils/durations';
import { useDateFormat } from '../../content/useDateFormat';
import { getPreviousValues } from '../../stars/starChanges';
import { selectClashes } from '../../stars/starSelectors';
import { selectStar } from '../../stars/starsSlice';

function ChangedNote({ event, previousValues: { startMs, stageName, title } }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormat();
  const previous = [
    startMs !== null && formatRelativeTime(startMs, event.startMs),
    stageName,
    title,
  ]
    .filter(Boolean)
    .join(', ');
  const text = previous ? t('schedule.changedFrom', { previous }) : t('schedule.badges.changed');

  return <Banner tone="warning" icon="swap-horizontal" text={text} />;
}

/** The cancellation, change and clash messages of an event's detail. */
export function EventNotes({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const star = useSelector(state => selectStar(state, event.id));
  const clashes = useSelector(state => selectClashes(state, event.id));
  const previousValues = getPreviousValues(event, star);

  if (event.cancelled) {
    return <Banner tone="error" icon="cancel" text={t('schedule.cancelledNote')} />;
  }
  return (
    <>
      {previousValues && <ChangedNote event={event} previousValues={previousValues} />}
      {clashes.map(({ event: { id, title }, overlapMs }) => (
        <Banner
          key={id}
          tone="info"
          icon="call-split"
          text={t('schedule.clashesWith', { title, minutes: Math.ceil(overlapMs / MINUTE_MS) })}
          onPress={() => navigation.push('EventDetail', { eventId: id })}
        />
      ))}
    </>
  );
}

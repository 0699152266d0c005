import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { SPACING } from '../../../theme/metrics';
import { selectNowMs } from '../../content/clockSlice';
import { useDateFormat } from '../../content/useDateFormat';
import { formatCountdown, formatEventTimes, getCategoryLabel } from '../eventLabels';
import { useEventAppearance } from '../useEventAppearance';
import { EventNotes } from './EventNotes';
import { EventProgress } from './EventProgress';
import { FestivalTimeNote } from './FestivalTimeNote';

const LONG_TITLE_LENGTH = 48;

function Fact({ icon, label, value }) {
  return (
    <View accessible style={styles.fact}>
      <IconTile icon={icon} />
      <View style={styles.factTexts}>
        <AppText variant="detail" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="subheading">{value}</AppText>
      </View>
    </View>
  );
}

export function EventSummaryCard({ event, style }) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { status, stageName } = useEventAppearance(event);
  const countdown = useSelector(state => formatCountdown(t, dateFormat, event, selectNowMs(state)));
  const overlineParts = [
    getCategoryLabel(t, event.category),
    (status === 'now' || status === 'ended') && t(`schedule.badges.${status}`),
    countdown,
  ];

  return (
    <Card isFeature style={[styles.card, style]}>
      <View style={styles.titles}>
        <AppText variant="overline" color="textSecondary" isCompact>
          {overlineParts.filter(Boolean).join(' · ')}
        </AppText>
        <AppText
          variant={event.title.length > LONG_TITLE_LENGTH ? 'heading' : 'headline'}
          role="heading"
          style={event.cancelled && styles.struckThrough}
        >
          {event.title}
        </AppText>
      </View>
      <Fact
        icon="clock-outline"
        label={dateFormat.formatLongDate(dateFormat.getDate(event.startMs))}
        value={formatEventTimes(dateFormat, event)}
      />
      <Fact icon="map-marker" label={t('schedule.stage')} value={stageName} />
      <FestivalTimeNote epochMs={event.startMs} />
      <EventNotes event={event} />
      <EventProgress event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 18 },
  titles: { gap: 2 },
  struckThrough: { textDecorationLine: 'line-through' },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  factTexts: { flex: 1 },
});

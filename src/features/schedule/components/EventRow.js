import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { RADII, SPACING } from '../../../theme/metrics';
import { useDateFormat } from '../../content/useDateFormat';
import { getEventBadges } from '../eventBadges';
import { formatEventTimes, getCategoryLabel } from '../eventLabels';
import { useEventAppearance } from '../useEventAppearance';
import { EventArtwork } from './EventArtwork';
import { EventProgress } from './EventProgress';
import { StarButton } from './StarButton';

/**
 * `onPress` receives the event; keep it stable, because the row is memoized. `caption` replaces the
 * stage and category, `isNext` adds the Next badge and `hasWeekday` prefixes the times.
 */
export const EventRow = memo(function EventRow({
  event,
  onPress,
  caption,
  isNext,
  hasWeekday,
  style,
}) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const isLargeText = useIsLargeText();
  const appearance = useEventAppearance(event);
  const { status, stageName, isStarred } = appearance;

  const badges = getEventBadges(t, { ...appearance, isNext });
  const times = formatEventTimes(dateFormat, event, hasWeekday);
  const details = caption ?? `${stageName} · ${getCategoryLabel(t, event.category)}`;
  const isInactive = status === 'ended' || status === 'cancelled';

  return (
    <Card style={[styles.card, style]}>
      <Touchable
        aria-label={[event.title, times, details, ...badges.map(badge => badge.label)].join(', ')}
        onPress={() => onPress(event)}
        style={styles.body}
      >
        {!isLargeText && (
          <EventArtwork event={event} style={[styles.artwork, isInactive && styles.dimmed]} />
        )}
        <View style={styles.texts}>
          <View style={styles.timeLine}>
            <AppText variant="detail" color="textSecondary">
              {times}
            </AppText>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
          <AppText
            variant="subheading"
            color={isInactive ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={status === 'cancelled' && styles.struckThrough}
          >
            {event.title}
          </AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
            {details}
          </AppText>
        </View>
      </Touchable>
      <StarButton event={event} isStarred={isStarred} style={styles.star} />
      {status === 'now' && <EventProgress event={event} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 11,
    paddingLeft: SPACING.md,
  },
  artwork: { width: 60, height: 60, borderRadius: RADII.button },
  dimmed: { opacity: 0.45 },
  texts: { flex: 1, gap: 1 },
  timeLine: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  struckThrough: { textDecorationLine: 'line-through' },
  star: { marginRight: SPACING.xs },
});

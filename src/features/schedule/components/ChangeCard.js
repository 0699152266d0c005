import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/metrics';
import { useDateFormat } from '../../content/useDateFormat';

const BADGE_STYLES = {
  moved: { tone: 'warning', icon: 'swap-horizontal' },
  cancelled: { tone: 'error', icon: 'cancel' },
  removed: { tone: 'error', icon: 'calendar-remove-outline' },
  restored: { tone: 'success', icon: 'check' },
};

function StateLine({ label, state, isPrevious = false }) {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useDateFormat();
  const isScheduled = state.status === 'scheduled';

  return (
    <View style={styles.line}>
      <AppText variant="detail" color="textSecondary" isCompact style={styles.lineLabel}>
        {label}
      </AppText>
      <AppText
        variant={isPrevious ? 'detail' : 'label'}
        color={isPrevious ? 'textSecondary' : 'text'}
        style={[styles.fill, isPrevious && isScheduled && styles.struckThrough]}
      >
        {isScheduled
          ? `${formatWeekdayTime(Date.parse(state.startsAt))} · ${state.stageName}`
          : t(`schedule.changes.statuses.${state.status}`)}
      </AppText>
    </View>
  );
}

/** One item of `findUnseenChanges`, with its old and new values. */
export function ChangeCard({ change, onPress }) {
  const { t } = useTranslation();
  const isRemoved = change.kind === 'removed';
  const Body = isRemoved ? View : Touchable;

  return (
    <Card>
      <Body accessible onPress={isRemoved ? undefined : onPress} style={styles.body}>
        <View style={styles.texts}>
          <View style={styles.line}>
            <Badge
              {...BADGE_STYLES[change.kind]}
              label={t(`schedule.changes.kinds.${change.kind}`)}
            />
          </View>
          <AppText variant="heading" numberOfLines={3}>
            {change.title}
          </AppText>
          <StateLine label={t('schedule.changes.was')} state={change.previousState} isPrevious />
          <StateLine label={t('schedule.changes.now')} state={change.currentState} />
        </View>
        {!isRemoved && <Icon name="chevron-right" size={22} color="textTertiary" />}
      </Body>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  texts: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  lineLabel: { width: 48 },
  fill: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});

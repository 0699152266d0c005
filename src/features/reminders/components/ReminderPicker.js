import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { SectionHeading } from '../../../components/SectionHeading';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToast } from '../../../components/Toast';
import { SPACING } from '../../../theme/metrics';
import { selectNowMs } from '../../content/clockSlice';
import { useDateFormat } from '../../content/useDateFormat';
import { chooseReminder } from '../chooseReminder';
import { getTriggerMs, isLeadTimeAvailable, LEAD_TIMES_MINUTES } from '../reminderRules';
import { remindersSwitched, selectAreRemindersEnabled, selectReminder } from '../remindersSlice';
import { PermissionBanner } from './PermissionBanner';

function Note({ icon, text }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="detail" color="textSecondary" style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

function ReminderStatus({ event, minutesBefore, nowMs }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatRelativeTime } = useDateFormat();
  const isEnabled = useSelector(selectAreRemindersEnabled);

  if (!isLeadTimeAvailable(event, LEAD_TIMES_MINUTES[0], nowMs)) {
    return <Note icon="run-fast" text={t('reminders.tooLate')} />;
  }
  if (minutesBefore === null || !isLeadTimeAvailable(event, minutesBefore, nowMs)) {
    return null;
  }
  if (!isEnabled) {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        text={t('reminders.suspended')}
        actionLabel={t('reminders.turnOn')}
        onPress={() => dispatch(remindersSwitched(true))}
      />
    );
  }
  const time = formatRelativeTime(getTriggerMs(event.startMs, minutesBefore), nowMs);
  return <Note icon="bell-ring-outline" text={t('reminders.setFor', { time })} />;
}

/** Chooses the reminder of `event`. Renders nothing once the event has begun or is cancelled. */
export function ReminderPicker({ event }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const nowMs = useSelector(selectNowMs);
  const minutesBefore = useSelector(
    state => selectReminder(state, event.id)?.minutesBefore ?? null,
  );
  const [lastResult, setLastResult] = useState(null);

  if (event.cancelled || event.startMs <= nowMs) {
    return null;
  }

  async function chooseLeadTime(minutes) {
    const result = await dispatch(chooseReminder(event.id, minutes));
    setLastResult(result);
    if (result === 'denied' || result === 'failed') {
      AccessibilityInfo.announceForAccessibility(t(`reminders.errors.${result}`));
    } else if (result === 'unavailable') {
      showToast(t('reminders.errors.unavailable'));
    }
  }

  const options = [
    { value: null, label: t('reminders.off') },
    ...LEAD_TIMES_MINUTES.map(minutes => ({
      value: minutes,
      label: t('dates.minutes', { minutes }),
      isDisabled: !isLeadTimeAvailable(event, minutes, nowMs),
    })),
  ];

  return (
    <>
      <SectionHeading title={t('reminders.heading')} />
      <SegmentedControl
        label={t('reminders.heading')}
        options={options}
        value={minutesBefore}
        onChange={chooseLeadTime}
      />
      {lastResult === 'failed' ? (
        <Banner tone="error" icon="alert-circle-outline" text={t('reminders.errors.failed')} />
      ) : (
        <ReminderStatus event={event} minutesBefore={minutesBefore} nowMs={nowMs} />
      )}
      {/* The key makes the banner read the permission again after the prompt. */}
      {(minutesBefore !== null || lastResult === 'denied') && <PermissionBanner key={lastResult} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noteText: { flex: 1 },
});

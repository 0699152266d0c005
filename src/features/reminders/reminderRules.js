import { MINUTE_MS } from '../../utils/durations';
import { toTimestamp } from '../../utils/timestamps';

export const LEAD_TIMES_MINUTES = [15, 30, 60];

/** Android's limit; that of iOS is 64. */
const MAX_PENDING_COUNT = 50;

export function getTriggerMs(startMs, minutesBefore) {
  return startMs - minutesBefore * MINUTE_MS;
}

export function isLeadTimeAvailable(event, minutesBefore, nowMs) {
  return !event.cancelled && getTriggerMs(event.startMs, minutesBefore) > nowMs;
}

export function createReminder(event, minutesBefore) {
  return {
    eventId: event.id,
    minutesBefore,
    notificationId: `reminder:${event.id}`,
    startsAt: toTimestamp(event.startMs),
    firedStarts: [],
  };
}

/** A notification that is still pending after its trigger time is late, not fired. */
function hasFired({ minutesBefore, notificationId, startsAt }, { nowMs, pendingIds }) {
  return (
    getTriggerMs(Date.parse(startsAt), minutesBefore) <= nowMs &&
    !pendingIds.includes(notificationId)
  );
}

/** Returns `{reminder, event, triggerMs, action}`. `reminder` is the same object if unchanged. */
function planReminder(reminder, event, phoneState) {
  const { nowMs } = phoneState;
  const startsAt = toTimestamp(event.startMs);
  const triggerMs = getTriggerMs(event.startMs, reminder.minutesBefore);
  const firedStarts = new Set(reminder.firedStarts);
  if (hasFired(reminder, phoneState)) {
    firedStarts.add(reminder.startsAt);
  }

  let action = 'none';
  if (!firedStarts.has(startsAt) && nowMs < event.startMs) {
    action = triggerMs > nowMs ? 'schedule' : 'display';
  }
  if (action === 'display') {
    firedStarts.add(startsAt);
  }

  const isUnchanged =
    startsAt === reminder.startsAt && firedStarts.size === reminder.firedStarts.length;
  return {
    reminder: isUnchanged ? reminder : { ...reminder, startsAt, firedStarts: [...firedStarts] },
    event,
    triggerMs,
    action,
  };
}

/**
 * Decides what the phone should hold for `reminders`, whose events must all be in `eventsById`.
 * `phoneState` is `{nowMs, pendingIds}`. `scheduled` and `due` hold `{reminder, event, triggerMs}`.
 */
export function planNotifications(reminders, eventsById, phoneState) {
  const plans = reminders.map(reminder =>
    planReminder(reminder, eventsById.get(reminder.eventId), phoneState),
  );

  return {
    changedReminders: plans
      .map(plan => plan.reminder)
      .filter((reminder, index) => reminder !== reminders[index]),
    movedReminders: reminders.filter(
      (reminder, index) => reminder.startsAt !== plans[index].reminder.startsAt,
    ),
    due: plans.filter(plan => plan.action === 'display'),
    scheduled: plans
      .filter(plan => plan.action === 'schedule')
      .sort((a, b) => a.triggerMs - b.triggerMs)
      .slice(0, MAX_PENDING_COUNT),
  };
}

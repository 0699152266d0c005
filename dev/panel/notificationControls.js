export function createNotificationControls({ appState, clock, notifications }) {
  // On a phone the attendee leaves the app to change a permission.
  const createSettingControl = (label, settings) => ({
    label,
    run() {
      appState.setIsActive(false);
      Object.assign(notifications, settings);
      appState.setIsActive(true);
    },
  });

  function advanceToNextReminder() {
    const [nextNotification] = notifications.getPending();
    if (!nextNotification) {
      throw new Error('No reminder is pending. Set one on an event first.');
    }
    clock.advance(nextNotification.triggerMs - clock.now());
  }

  return [
    { label: 'Skip to the next reminder', run: advanceToNextReminder },
    createSettingControl('Allow notifications', { isAllowed: true }),
    createSettingControl('Deny notifications', { isAllowed: false }),
    createSettingControl('Allow exact alarms', { canScheduleExactly: true }),
    createSettingControl('Deny exact alarms', { canScheduleExactly: false }),
  ];
}

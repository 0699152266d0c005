const openEvent = ({ press }) => press(/^The Late Deadlines,/);

const configureNotifications = ({ page }, settings) =>
  page.evaluate(values => Object.assign(window.services.notifications, values), settings);

async function setReminder(tools) {
  await openEvent(tools);
  await tools.press('30 min', 'radio');
}

export const REMINDER_SCENES = [
  { name: 'reminder-off', run: openEvent },
  { name: 'reminder-set', run: setReminder },
  { name: 'reminder-too-late', run: ({ press }) => press(/^Paper Satellites,/) },
  {
    name: 'reminder-denied',
    async run(tools) {
      await configureNotifications(tools, { promptAnswer: false });
      await setReminder(tools);
    },
  },
  {
    name: 'reminder-inexact',
    async run(tools) {
      await configureNotifications(tools, { canScheduleExactly: false });
      await setReminder(tools);
    },
  },
  {
    name: 'reminder-suspended',
    async run(tools) {
      const { openTab, press, t } = tools;
      await openTab('Info');
      await press(t('settings.title'));
      await press(t('settings.reminders.title'), 'switch');
      await press(t('common.back'));
      await openTab('Schedule');
      await setReminder(tools);
    },
  },
  {
    name: 'reminder-due',
    async run(tools) {
      await setReminder(tools);
      await tools.press(tools.t('common.back'));
      await tools.page.evaluate(() => window.services.clock.advance(30 * 60 * 1000));
    },
  },
];

async function openEvent({ page, press, t }) {
  await press(t('schedule.search.title'));
  await page.getByPlaceholder(t('schedule.search.placeholder')).fill('late deadlines');
  await press(/^The Late Deadlines,/);
}

async function setReminder(tools) {
  await openEvent(tools);
  await tools.press('30 min', 'radio');
  // Brings the message below the control into view on a small screen.
  await tools.page.mouse.wheel(0, 200);
}

const createPhoneSettingScene = (name, settings) => ({
  name,
  async run(tools) {
    await tools.page.evaluate(values => {
      Object.assign(window.services.notifications, values);
    }, settings);
    await setReminder(tools);
  },
});

export const REMINDER_SCENES = [
  { name: 'reminder-off', run: openEvent },
  { name: 'reminder-set', run: setReminder },
  { name: 'reminder-too-late', query: { now: '2027-05-21T21:05:00+02:00' }, run: openEvent },
  createPhoneSettingScene('reminder-denied', { isAllowed: false }),
  createPhoneSettingScene('reminder-inexact', { canScheduleExactly: false }),
  createPhoneSettingScene('reminder-failed', { scheduleError: new Error('Alarm refused') }),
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
      await tools.page.getByText(/20:45/).last().waitFor();
      await tools.page.evaluate(() => window.services.clock.advance(30 * 60 * 1000));
    },
  },
];

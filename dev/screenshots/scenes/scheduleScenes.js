export const SCHEDULE_SCENES = [
  { name: 'sync', beforeLoad: page => page.route('**/feed/manifest.json*', () => {}) },
  { name: 'schedule', run: ({ openTab }) => openTab('Schedule') },
  { name: 'schedule-offline', query: { offline: '' } },
  { name: 'event', run: ({ press }) => press(/^Paper Satellites,/) },
  { name: 'schedule-stages', run: ({ press, t }) => press(new RegExp(`^${t('schedule.stage')}$`)) },
];

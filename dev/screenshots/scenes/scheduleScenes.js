import { chainSteps } from '../chainSteps';

const LONG_TITLE = 'An evening of very long announcements with many guests, '
  .repeat(5)
  .slice(0, 276);

const editEvents = changesByTitle => ({
  events: events =>
    events
      .filter(event => changesByTitle[event.title] !== null)
      .map(event => ({ ...event, ...changesByTitle[event.title] })),
});

const LONG_TITLE_EDITS = editEvents({ 'Quiz Night': { title: LONG_TITLE, imagePath: null } });

const CHANGE_EDITS = editEvents({
  'Paper Satellites': {
    startsAt: '2027-05-21T20:20:00+02:00',
    endsAt: '2027-05-21T21:20:00+02:00',
  },
  'Mira Volt': { cancelled: true },
  'Quiz Night': null,
});

async function starEvents({ press, t }) {
  for (const title of ['Quiz Night', 'Neon Orchard', 'Mira Volt', 'Paper Satellites']) {
    await press(t('schedule.star', { title }));
  }
}

async function syncChanges({ editFeed, page }) {
  await editFeed(CHANGE_EDITS);
  await page.evaluate(() => window.services.clock.advance(5 * 60_000));
}

async function publishChanges(tools) {
  await starEvents(tools);
  await syncChanges(tools);
  await tools.page.getByText(tools.t('schedule.changes.banner', { count: 3 })).waitFor();
}

const searchFor =
  query =>
  async ({ page, press, t }) => {
    await press(t('schedule.search.title'));
    await page.getByRole('searchbox').fill(query);
  };

const pressLabel =
  (key, values) =>
  ({ press, t }) =>
    press(t(key, values));
const openEvent =
  title =>
  ({ press }) =>
    press(new RegExp(`^${title}`));
const showTimeline = pressLabel('schedule.showTimeline');
const showStarredOnly = pressLabel('schedule.starredOnly');

export const SCHEDULE_SCENES = [
  {
    name: 'sync',
    firstRole: 'heading',
    beforeLoad: page => page.route('**/feed/manifest.json*', () => {}),
  },
  { name: 'schedule', run: chainSteps(pressLabel('common.dismiss'), starEvents) },
  { name: 'schedule-offline', query: { offline: '' } },
  { name: 'schedule-night', query: { now: '2027-05-22T00:10:00+02:00' } },
  { name: 'schedule-long-title', feedEdits: LONG_TITLE_EDITS },
  { name: 'schedule-stages', run: ({ press, t }) => press(new RegExp(`^${t('schedule.stage')}$`)) },
  { name: 'schedule-starred', run: chainSteps(starEvents, showStarredOnly) },
  { name: 'schedule-no-stars', run: showStarredOnly },
  {
    name: 'schedule-no-matches',
    run: chainSteps(starEvents, showStarredOnly, ({ press }) => press(/ 23 /)),
  },
  { name: 'schedule-empty-day', feedEdits: { events: () => null } },
  {
    name: 'schedule-unpublished',
    feedEdits: {
      events: () => null,
      festival: festival => ({ ...festival, days: [], notice: null }),
    },
  },
  {
    name: 'schedule-save-failed',
    async run(tools) {
      await tools.page.evaluate(() => (window.services.storage.writeError = new Error('ENOSPC')));
      await tools.press(tools.t('schedule.star', { title: 'Quiz Night' }));
    },
  },
  {
    name: 'schedule-read-failed',
    async run({ page }) {
      await page.evaluate(() => {
        const { storage } = window.services;
        storage.writeError = new Error('EIO');
        storage.entries.set('persist:records', '{');
      });
      await page.waitForTimeout(500);
      await page.reload();
      await page.getByRole('tab').first().waitFor();
    },
  },
  {
    name: 'error',
    async run(tools) {
      await tools.page.evaluate(() => (window.services.clock.getUtcOffsetMs = null));
      await showTimeline(tools);
    },
  },
  {
    name: 'event-removed',
    run: chainSteps(
      pressLabel('schedule.star', { title: 'Quiz Night' }),
      openEvent('Quiz Night'),
      syncChanges,
    ),
  },
  { name: 'schedule-changed', run: publishChanges },
  {
    name: 'changes',
    run: chainSteps(publishChanges, pressLabel('schedule.changes.banner', { count: 3 })),
  },
  { name: 'timeline', run: chainSteps(pressLabel('common.dismiss'), starEvents, showTimeline) },
  { name: 'timeline-long-title', feedEdits: LONG_TITLE_EDITS, run: showTimeline },
  { name: 'schedule-notice', run: ({ press }) => press(/Extra trams/) },
  {
    name: 'event-scrolled',
    feedEdits: LONG_TITLE_EDITS,
    run: chainSteps(
      openEvent('An evening'),
      ({ page }) => page.getByText(/Six rounds/).hover(),
      ({ page }) => page.mouse.wheel(0, 600),
    ),
  },
  { name: 'search', run: searchFor('') },
  { name: 'search-results', run: searchFor('mi') },
  { name: 'search-no-results', run: searchFor('xylophone') },
  { name: 'event', run: chainSteps(searchFor('late deadlines'), openEvent('The Late Deadlines')) },
  { name: 'event-changed', run: chainSteps(publishChanges, openEvent('Paper Satellites')) },
  {
    name: 'event-cancelled',
    query: { offline: '' },
    run: chainSteps(searchFor('silent'), openEvent('Silent Cinema')),
  },
  { name: 'event-long-title', feedEdits: LONG_TITLE_EDITS, run: openEvent('An evening') },
];

import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../helpers/launchApp';
import { createFridayTimes } from '../helpers/testContent';
import { createEventRecord, createTestFeed, toFestivalTimestamp } from '../helpers/testFeed';

test('check 1: an offline first launch shows the seed and the Offline badge', async () => {
  await launchApp({ isConnected: false });

  expect(await screen.findByText('Neon Orchard')).toBeVisible();
  expect(screen.getByText('Offline · updated 09:30')).toBeVisible();
});

test('check 2: pulling to refresh shows the new time and Changed', async () => {
  const phone = await launchApp({ feed: createTestFeed({ version: 3 }) });
  const movedEvent = createEventRecord({
    start: '2027-05-21 22:00',
    end: '2027-05-21 23:00',
    changed: true,
  });

  phone.publish(createTestFeed({ version: 4, events: [movedEvent] }));
  await pullToRefresh();

  expect(await screen.findByText('22:00–23:00')).toBeVisible();
  expect(screen.getByText('Changed')).toBeVisible();
});

test('check 4: day 2 with the DJ filter lists only day-2 DJ events', async () => {
  const firstDay = { start: '2027-05-20 21:00', end: '2027-05-20 22:00' };
  const events = [
    createEventRecord({ title: 'Thursday DJ', category: 'dj', ...firstDay }),
    createEventRecord({ title: 'Friday DJ', category: 'dj' }),
    createEventRecord({ title: 'Friday Band' }),
  ];
  await launchApp({ feed: createTestFeed({ events }), now: '2027-05-20 18:00' });

  await pressButton('Friday 21 May');
  await pressButton('DJ');

  expect(await screen.findByText('Friday DJ')).toBeVisible();
  expect(screen.queryByText('Friday Band')).toBeNull();
  expect(screen.queryByText('Thursday DJ')).toBeNull();
});

test('the stage filter lists only the chosen stage', async () => {
  const events = [createEventRecord(), createEventRecord({ title: 'Mira Volt', stageId: 'tent' })];
  await launchApp({ feed: createTestFeed({ events }) });

  await pressButton('Stage');
  await pressControl('checkbox', 'Boiler Tent');
  await pressButton('Done');

  expect(await screen.findByText('Mira Volt')).toBeVisible();
  expect(screen.queryByText('Neon Orchard')).toBeNull();
});

test('a long list of stages can be searched', async () => {
  const stages = Array.from({ length: 12 }, (_, index) => ({
    id: `s${index}`,
    name: `Tent ${index}`,
  }));
  await launchApp({ feed: createTestFeed({ stages: [...stages, { id: 'main', name: 'Łąka' }] }) });
  await pressButton('Stage');

  fireEvent.changeText(await screen.findByLabelText('Find a stage'), 'laka');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Łąka');
});

const launchWithEvent = (eventOptions, phoneOptions) =>
  launchApp({
    feed: createTestFeed({ events: [createEventRecord(eventOptions)] }),
    ...phoneOptions,
  });

describe('rows', () => {
  test('Now turns to Ended as the minute changes', async () => {
    const phone = await launchWithEvent(createFridayTimes('20:00', '20:16'));
    await screen.findByText('Now');

    await advanceClock(phone, 60_000);

    expect(await screen.findByText('Ended')).toBeVisible();
  });

  test('a cancelled event is struck through', async () => {
    await launchWithEvent({ cancelled: true });

    expect(await screen.findByText('Neon Orchard')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  test('a cancelled event keeps its star', async () => {
    const phone = await launchApp();
    await pressButton('Star Neon Orchard');

    phone.publish(createTestFeed({ version: 2, events: [createEventRecord({ cancelled: true })] }));
    await pullToRefresh();

    await screen.findByText('Cancelled');
    expect(screen.getByRole('button', { name: 'Unstar Neon Orchard' })).toBeVisible();
  });

  test('an unknown category gets a generic label', async () => {
    await launchWithEvent({ category: 'circus' });

    expect(await screen.findByText('Main Stage · Event')).toBeVisible();
  });
});

describe('time', () => {
  const NIGHT_TIMES = { start: '2027-05-22 01:00', end: '2027-05-22 02:00' };

  test('at Saturday 00:10 the selected day is Friday', async () => {
    await launchApp({ now: '2027-05-22 00:10' });

    expect(await screen.findByRole('button', { name: 'Today, Friday 21 May' })).toBeSelected();
  });

  test('pressing the open Schedule tab returns to the current day', async () => {
    await launchApp();
    await pressButton('Sunday 23 May');

    await openTab('Schedule');

    expect(await screen.findByRole('button', { name: 'Today, Friday 21 May' })).toBeSelected();
  });

  test.each([
    [29, 'Sunday 23 May'],
    [30, 'Today, Friday 21 May'],
  ])('after %i minutes in the background the selected day is %s', async (minuteCount, dayName) => {
    const phone = await launchApp();
    await pressButton('Sunday 23 May');

    await act(async () => phone.services.appState.setIsActive(false));
    await advanceClock(phone, minuteCount * 60_000);
    await act(async () => phone.services.appState.setIsActive(true));

    expect(await screen.findByRole('button', { name: dayName })).toBeSelected();
  });

  test('returning from another tab keeps the chosen day', async () => {
    await launchApp();
    await pressButton('Sunday 23 May');
    await openTab('Info');

    await openTab('Schedule');

    expect(await screen.findByRole('button', { name: 'Sunday 23 May' })).toBeSelected();
  });

  test('the heading of an event after midnight names its calendar day', async () => {
    await launchWithEvent(NIGHT_TIMES);

    expect(await screen.findByRole('heading', { name: '01:00 · Saturday' })).toBeVisible();
  });

  test('the detail of an event after midnight names its calendar day', async () => {
    await launchWithEvent(NIGHT_TIMES);

    await pressButton(/^Neon Orchard,/);

    expect(await screen.findByText('Saturday 22 May')).toBeVisible();
  });

  test('a phone in New York shows festival time and says so', async () => {
    await launchWithEvent(createFridayTimes('20:00', '21:00'), { timeZone: 'America/New_York' });

    expect(await screen.findByRole('button', { name: /20:00–21:00.*Now/ })).toBeVisible();
    expect(screen.getByText('Times are festival time (Europe/Warsaw)')).toBeVisible();
  });
});

describe('empty states', () => {
  test('a day without events says so', async () => {
    await launchApp();

    await pressButton('Sunday 23 May');

    expect(await screen.findByText('No events this day')).toBeVisible();
  });

  test('Starred only without stars explains starring', async () => {
    await launchApp();

    await pressButton('Starred only');

    expect(await screen.findByText('Star events to see them here')).toBeVisible();
  });

  test('filters that match nothing can be cleared', async () => {
    await launchApp();
    await pressButton('DJ');

    await pressButton('Clear filters');

    expect(await screen.findByText('Neon Orchard')).toBeVisible();
  });

  test('a feed without days or events says that the line-up is not published', async () => {
    await launchApp({
      feed: createTestFeed({
        events: [],
        festival: { name: 'Test Days', timeZone: 'UTC', dayStartsAt: '06:00' },
      }),
    });

    expect(await screen.findByText('Line-up not published yet')).toBeVisible();
  });
});

describe('event detail', () => {
  test('it names the previous start from the feed', async () => {
    await launchWithEvent({
      changed: true,
      previousStartsAt: toFestivalTimestamp('2027-05-21 19:30'),
    });

    await pressButton(/^Neon Orchard,/);

    expect(await screen.findByText('Changed · was 19:30')).toBeVisible();
  });

  test('it says so when a sync removes the open event', async () => {
    const phone = await launchApp();
    await pressButton(/^Neon Orchard,/);

    phone.publish(createTestFeed({ version: 2, events: [] }));
    await advanceClock(phone, 5 * 60_000);

    expect(await screen.findByText('No longer in the programme')).toBeVisible();
  });

  test('going back keeps the day and the filter', async () => {
    await launchApp({ now: '2027-05-20 18:00' });
    await pressButton('Friday 21 May');
    await pressButton('Concert');
    await pressButton(/^Neon Orchard,/);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Friday 21 May' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Concert' })).toBeSelected();
  });
});

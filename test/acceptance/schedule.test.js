import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressControl, pullToRefresh } from '../helpers/launchApp';
import { createEventRecord, createTestFeed } from '../helpers/testFeed';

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

import { fireEvent, screen } from '@testing-library/react-native';
import * as appearanceModule from '../../src/features/schedule/useEventAppearance';
import {
  advanceClock,
  launchApp,
  pressButton,
  pullToRefresh,
  restartApp,
} from '../helpers/launchApp';
import { createFridayTimes } from '../helpers/testContent';
import { createEventRecord, createTestFeed } from '../helpers/testFeed';

const EVENTS = [
  createEventRecord({ title: 'Kite Club', ...createFridayTimes('20:16', '21:00') }),
  createEventRecord({
    title: 'Mira Volt',
    category: 'dj',
    stageId: 'tent',
    ...createFridayTimes('20:30', '21:30'),
  }),
  createEventRecord({ title: 'Białas', start: '2027-05-23 20:00', end: '2027-05-23 21:00' }),
];

const launchFestival = options =>
  launchApp({ feed: createTestFeed({ events: EVENTS }), ...options });

async function searchFor(query) {
  await pressButton('Search');
  fireEvent.changeText(await screen.findByLabelText('Artist, stage or keyword'), query);
}

afterEach(() => jest.restoreAllMocks());

describe('search', () => {
  test('it finds an event of another day without its accents', async () => {
    await launchFestival();

    await searchFor('bialas');

    expect(await screen.findByRole('button', { name: /^Białas, Sun 20:00–21:00/ })).toBeVisible();
  });

  test('it says when nothing matches', async () => {
    await launchFestival();

    await searchFor('<b>tuba');

    expect(await screen.findByText('Nothing found for “<b>tuba”')).toBeVisible();
  });
});

describe('timeline', () => {
  test('it shares the filters of the list', async () => {
    await launchFestival();
    await pressButton('DJ');

    await pressButton('Show timeline');

    expect(
      await screen.findByRole('button', { name: 'Mira Volt, 20:30–21:30, Boiler Tent' }),
    ).toBeVisible();
    expect(screen.queryByText('Kite Club')).toBeNull();
  });

  test('it highlights a starred event', async () => {
    await launchFestival();
    await pressButton('Star Mira Volt');

    await pressButton('Show timeline');

    expect(await screen.findByRole('button', { name: /^Mira Volt.*Starred/ })).toHaveStyle({
      backgroundColor: '#FFCC00',
    });
  });

  test('it draws the line at the current time', async () => {
    await launchFestival();

    await pressButton('Show timeline');

    expect(await screen.findByTestId('now-line')).toHaveStyle({ left: 62 });
  });

  test('it mounts a distant event only when scrolled near it', async () => {
    const events = [
      EVENTS[0],
      createEventRecord({ title: 'Yoga', ...createFridayTimes('08:00', '09:00') }),
    ];
    await launchApp({ feed: createTestFeed({ events }) });
    await pressButton('Show timeline');
    expect(screen.queryByText('Yoga')).toBeNull();

    fireEvent.scroll(screen.getByTestId('timeline-hours'), {
      nativeEvent: { contentOffset: { x: 0, y: 0 } },
    });

    expect(await screen.findByText('Yoga')).toBeVisible();
  });
});

describe('clashes', () => {
  beforeEach(async () => {
    await launchFestival();
    await pressButton('Star Kite Club');
    await pressButton('Star Mira Volt');
  });

  test('both rows are marked', async () => {
    expect(await screen.findAllByText('Clash')).toHaveLength(2);
  });

  test('the detail names the other event and the overlap', async () => {
    await pressButton(/^Kite Club,/);

    expect(await screen.findByText('Clashes with Mira Volt by 30 min')).toBeVisible();
  });
});

describe('what changed', () => {
  const BANNER_TEXT = '1 starred event has changed';

  async function changeStarredEvent(events) {
    const phone = await launchApp();
    await pressButton('Star Neon Orchard');
    phone.publish(createTestFeed({ version: 2, events }));
    await pullToRefresh();
    return phone;
  }

  test('the banner leads to the old and new values', async () => {
    await changeStarredEvent([
      createEventRecord({ stageId: 'tent', ...createFridayTimes('22:00', '23:00') }),
    ]);

    await pressButton(BANNER_TEXT);

    expect(await screen.findByText('Fri 21:00 · Main Stage')).toBeVisible();
    expect(screen.getByText('Fri 22:00 · Boiler Tent')).toBeVisible();
  });

  test('a removed event is named by its title', async () => {
    await changeStarredEvent([]);

    await pressButton(BANNER_TEXT);

    expect(await screen.findByText('Neon Orchard')).toBeVisible();
  });

  test('the banner stays across a restart', async () => {
    await restartApp(await changeStarredEvent([]));

    expect(await screen.findByText(BANNER_TEXT)).toBeVisible();
  });

  test('the banner goes once the changes were seen', async () => {
    await changeStarredEvent([]);
    await pressButton(BANNER_TEXT);

    await pressButton('Back');

    await screen.findByRole('button', { name: 'Search' });
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

describe('calendar export', () => {
  async function exportMiraVolt() {
    await pressButton('Star Mira Volt');
    await pressButton('Starred only');
    await pressButton('Add to calendar');
  }

  test('it shares the starred events as an .ics file', async () => {
    const { services } = await launchFestival();

    await exportMiraVolt();

    const [{ fileName, text }] = services.share.sharedItems;
    expect([fileName, ...text.match(/^SUMMARY.*/gm)]).toEqual([
      'stagehop.ics',
      'SUMMARY:Mira Volt',
    ]);
  });

  test('a failure is shown', async () => {
    const { services } = await launchFestival();
    jest.spyOn(services.share, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await exportMiraVolt();

    expect(
      await screen.findByText('Couldn’t share your calendar. Please try again.'),
    ).toBeVisible();
  });
});

describe('rendering', () => {
  /** Each row calls useEventAppearance once per render. */
  async function recordRowRenders() {
    await screen.findByText('Mira Volt');
    const spy = jest.spyOn(appearanceModule, 'useEventAppearance');
    return () => spy.mock.calls.map(([event]) => event.title);
  }

  test('a star tap re-renders one row', async () => {
    await launchFestival();
    const getRenderedTitles = await recordRowRenders();

    await pressButton('Star Mira Volt');

    expect(getRenderedTitles()).toEqual(['Mira Volt']);
  });

  test('a new minute re-renders only the row whose badge changes', async () => {
    const phone = await launchFestival();
    const getRenderedTitles = await recordRowRenders();

    await advanceClock(phone, 60_000);

    expect(getRenderedTitles()).toEqual(['Kite Club']);
  });

  test('a sync without a change re-renders no row', async () => {
    await launchFestival();
    const getRenderedTitles = await recordRowRenders();

    await pullToRefresh();

    expect(getRenderedTitles()).toEqual([]);
  });
});

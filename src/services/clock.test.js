import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createClock } from './clock';

const NOW_MS = Date.parse('2027-05-21T18:15:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each([
  ['the service', () => ({ ...createClock(), advance: jest.advanceTimersByTime })],
  ['its fake', () => createFakeClock({ nowMs: NOW_MS, timeZone: 'Europe/Warsaw' })],
])('%s', (_, create) => {
  test('calls a scheduled callback once, at its time', () => {
    const clock = create();
    const callTimes = [];
    clock.schedule(() => callTimes.push(clock.now()), 1000);

    clock.advance(5000);

    expect(callTimes).toEqual([NOW_MS + 1000]);
  });

  test('does not call a cancelled callback', () => {
    const clock = create();
    const callback = jest.fn();

    clock.schedule(callback, 1000)();
    clock.advance(5000);

    expect(callback).not.toHaveBeenCalled();
  });

  test('lets a waiting task run when it yields', async () => {
    const log = [];
    setTimeout(() => log.push('waiting task'), 0);

    create()
      .yieldToEventLoop()
      .then(() => log.push('resumed'));
    await jest.runAllTimersAsync();

    expect(log).toEqual(['waiting task', 'resumed']);
  });

  test('has a positive UTC offset east of Greenwich', () => {
    jest.useRealTimers();
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);

    expect(create().getUtcOffsetMs(NOW_MS)).toBe(7_200_000);
  });
});

import { HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import { fromWallClock, toWallClock } from '../../src/utils/zonedTime';

const TIME_ZONE = 'Europe/Warsaw';

export function createClockControls({ appState, clock }) {
  const { date, time } = toWallClock(clock.now(), TIME_ZONE);

  // On a phone the attendee leaves the app to change the time.
  function setClock(dateTime) {
    appState.setIsActive(false);
    clock.setTime(fromWallClock(...dateTime.split('T'), TIME_ZONE));
    appState.setIsActive(true);
  }

  return [
    {
      label: 'Set the clock',
      inputType: 'datetime-local',
      value: `${date}T${time}`,
      run: setClock,
    },
    { label: '+15 min', run: () => clock.advance(15 * MINUTE_MS) },
    { label: '+1 h', run: () => clock.advance(HOUR_MS) },
  ];
}

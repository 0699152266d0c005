import { clear } from 'idb-keyval';
import { toTimestamp } from '../../src/utils/timestamps';

const MOVED_TITLE = 'The Late Deadlines';
const CANCELLED_TITLE = 'Paper Satellites';

async function sendCommand(name, parameters) {
  const url = `/commands/${name}?${new URLSearchParams(parameters)}`;
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) {
    throw new Error(await response.text());
  }
}

export function createFeedControls({ network }) {
  // A browser has no pull-to-refresh, but the app also syncs when it regains the network.
  async function triggerSync() {
    if (await network.getIsConnected()) {
      network.setIsConnected(false);
      network.setIsConnected(true);
    }
  }

  const createCommandControl = (label, name, parameters) => ({
    label,
    run: () => sendCommand(name, parameters).then(triggerSync),
  });

  return [
    { label: 'Go offline', run: () => network.setIsConnected(false) },
    { label: 'Go online', run: () => network.setIsConnected(true) },
    { label: 'Sync now', run: triggerSync },
    createCommandControl(`Move ${MOVED_TITLE} by 1 h`, 'move-event', { title: MOVED_TITLE }),
    createCommandControl(`Cancel ${CANCELLED_TITLE}`, 'cancel-event', { title: CANCELLED_TITLE }),
    createCommandControl('Fail the feed', 'fail-feed'),
    createCommandControl('Repair the feed', 'repair-feed'),
  ];
}

export function createResetControls({ clock, network }) {
  async function restartApp() {
    const query = new URLSearchParams({ now: toTimestamp(clock.now()) });
    if (!(await network.getIsConnected())) {
      query.set('offline', '');
    }
    window.parent.location.assign(`/?${query}`);
  }

  async function resetPreview() {
    await Promise.all([sendCommand('reset'), clear()]);
    window.parent.location.assign('/');
  }

  return [
    { label: 'Restart the app', run: restartApp },
    { label: 'Reset everything', run: resetPreview },
  ];
}

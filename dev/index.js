import { AppRegistry } from 'react-native';
import { App } from '../App';
import { seed } from '../src/assets/seed';
import { parseTimestamp } from '../src/utils/timestamps';
import { createPersistentMap } from './createPersistentMap';
import { emulateTextScale } from './emulateTextScale';
import { createFakeServices } from './fakes/createFakeServices';
import { showDueNotifications } from './notificationBanner';
import { renderControlPanel } from './panel/renderControlPanel';

const DEFAULT_TIME = '2027-05-21T20:15:00+02:00';
const TICK_MS = 100;

async function startApp() {
  const query = new URLSearchParams(window.location.search);
  // An unescaped "+" in a query string arrives as a space.
  const time = query.get('now')?.replace(' ', '+') ?? DEFAULT_TIME;
  const nowMs = parseTimestamp(time);
  if (nowMs === null) {
    throw new Error(`Parameter "now" must be like ${DEFAULT_TIME}, received "${time}"`);
  }

  const services = createFakeServices({
    feedUrl: `${window.location.origin}/feed/`,
    seed,
    nowMs,
    locale: window.navigator.language,
    fileEntries: await createPersistentMap('files'),
    storageEntries: await createPersistentMap('storage'),
  });
  services.network.setIsConnected(!query.has('offline'));
  // A reload acts as a restart, after which a phone still has the permission.
  services.notifications.isAllowed = true;
  setInterval(() => services.clock.advance(TICK_MS), TICK_MS);
  showDueNotifications(services.notifications);
  // Browser tests and screenshots control the fakes through this global.
  window.services = services;

  if (query.has('textScale')) {
    emulateTextScale(Number(query.get('textScale')));
  }
  const panelElement = window.parent.document.getElementById('panel');
  if (panelElement) {
    renderControlPanel(panelElement, services);
  }

  AppRegistry.registerComponent('Stagehop', () => App);
  AppRegistry.runApplication('Stagehop', {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });
}

startApp().catch(error => {
  document.body.textContent = error.message;
});

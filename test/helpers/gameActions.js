import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from './launchApp';
import { createGameFeed } from './testGame';

/** Launches the app in airplane mode, on the Game tab. Takes the options of `createGameFeed`. */
export async function launchGame(feedOptions) {
  const phone = await launchApp({ feed: createGameFeed(feedOptions), isConnected: false });
  await openTab('Game');
  return phone;
}

export async function openScanner({ services }) {
  await pressButton('Scan');
  await waitFor(() => expect(services.camera.isRunning).toBe(true));
}

export async function emitFrames({ services }, payload, frameCount = 1) {
  await act(async () => {
    for (let index = 0; index < frameCount; index++) {
      services.camera.emitFrame(payload);
    }
  });
}

export function findPointsTotal(points) {
  return screen.findByLabelText(`${points} points to spend`);
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { emitFrames, findPointsTotal, launchGame, openScanner } from '../helpers/gameActions';
import { advanceClock, openTab, pressButton, pressControl, restartApp } from '../helpers/launchApp';
import { createStationRecord, getStationCode } from '../helpers/testGame';

const CODE_A = getStationCode('A');

async function launchScanner(feedOptions) {
  const phone = await launchGame(feedOptions);
  await openScanner(phone);
  return phone;
}

async function launchDeniedScanner() {
  const phone = await launchGame();
  phone.services.camera.isPromptAccepted = false;
  await pressButton('Scan');
  await screen.findByText('Camera access is off');
  return phone;
}

async function typeCode(text) {
  await pressButton('Enter code');
  fireEvent.changeText(await screen.findByLabelText('Station code'), text);
  await pressButton('Check code');
}

test('check 7: a valid scan offline succeeds and raises the total by 20', async () => {
  const phone = await launchScanner();

  await emitFrames(phone, CODE_A);

  expect(await screen.findByText('+20 points')).toBeVisible();
  await pressButton('Done');
  expect(await findPointsTotal(20)).toBeVisible();
});

test('check 8: a repeat scan shows Already scanned and leaves the total', async () => {
  const phone = await launchScanner();
  await emitFrames(phone, CODE_A);
  await pressButton('Scan another');

  await emitFrames(phone, CODE_A);

  expect(await screen.findByText('Already scanned')).toBeVisible();
  await pressButton('Done');
  expect(await findPointsTotal(20)).toBeVisible();
});

test.each([
  ['check 9: a forged code', 'FEST1:A:deadbeef'],
  ['a 4 KB payload', `FEST1:${'A'.repeat(4096)}:deadbeef`],
  ['a binary payload', '\u0000\u00ff\ud800\n\u001b'],
])('%s is not a festival code', async (description, payload) => {
  const phone = await launchScanner();

  await emitFrames(phone, payload);

  expect(await screen.findByText('Not a festival code')).toBeVisible();
});

test('a station outside its hours is not active, and says when it opens', async () => {
  const phone = await launchScanner({
    stations: [createStationRecord({ from: '2027-05-21 21:00' })],
  });

  await emitFrames(phone, CODE_A);

  expect(await screen.findByText('Station not active now')).toBeVisible();
  expect(screen.getByText('It opens at 21:00. Come back then.')).toBeVisible();
});

test('thirty frames of one code give one success, with confetti', async () => {
  const phone = await launchScanner();

  await emitFrames(phone, CODE_A, 15);
  await screen.findByText('+20 points');
  await emitFrames(phone, CODE_A, 15);

  expect(screen.getByText('+20 points')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(ConfettiCannon)).toHaveLength(1);
});

test('a code that stays in view after its result counts again only once it has left', async () => {
  const phone = await launchScanner();
  await emitFrames(phone, CODE_A, 2);
  await pressButton('Scan another');

  await emitFrames(phone, CODE_A);
  expect(screen.queryByText('Already scanned')).toBeNull();

  await advanceClock(phone, 1000);
  await emitFrames(phone, CODE_A);
  expect(await screen.findByText('Already scanned')).toBeVisible();
});

test('a scan that is not saved says so, and works on another try', async () => {
  const phone = await launchScanner();
  phone.services.storage.writeError = new Error('Disk full');
  await emitFrames(phone, CODE_A, 2);
  await screen.findByText('Scan not saved');

  phone.services.storage.writeError = null;
  await pressButton('Try again');
  await emitFrames(phone, CODE_A);

  expect(await screen.findByText('+20 points')).toBeVisible();
});

test('after a restart the station is listed as found', async () => {
  const phone = await launchScanner();
  await emitFrames(phone, CODE_A);
  await screen.findByText('+20 points');

  await restartApp(phone);
  await openTab('Game');

  expect(await screen.findByText('1 of 2 stations found')).toBeVisible();
  expect(screen.getByText('Found at 20:15')).toBeVisible();
});

test('the torch switch lights the torch', async () => {
  const { services } = await launchScanner();

  await pressControl('switch', 'Torch');

  await waitFor(() => expect(services.camera.isTorchOn).toBe(true));
});

test('the camera stops in the background', async () => {
  const { services } = await launchScanner();

  await act(async () => services.appState.setIsActive(false));

  expect(services.camera.isRunning).toBe(false);
});

test('a denied camera offers Open settings', async () => {
  const { services } = await launchDeniedScanner();

  await pressButton('Open settings');

  expect(services.linking.settingsOpenCount).toBe(1);
});

test('the camera starts, without another prompt, once it is allowed in settings', async () => {
  const { camera, appState } = (await launchDeniedScanner()).services;

  await act(async () => appState.setIsActive(false));
  camera.permission = 'granted';
  await act(async () => appState.setIsActive(true));

  expect(camera).toMatchObject({ isRunning: true, requestCount: 1 });
});

test('a camera that fails to start says so', async () => {
  const { services } = await launchGame();
  services.camera.setIsAvailable(false);

  await pressButton('Scan');

  expect(await screen.findByText('The camera didn’t start')).toBeVisible();
});

test('a code typed without the camera earns its points', async () => {
  await launchDeniedScanner();

  await typeCode(` ${CODE_A.replace('FEST1:A:', 'a ')} `);

  expect(await screen.findByText('+20 points')).toBeVisible();
});

test('a mistyped code stays in the field with its error', async () => {
  await launchScanner();

  await typeCode('A:1234');

  expect(await screen.findByText('Not a festival code')).toBeVisible();
  expect(screen.getByLabelText('Station code')).toHaveDisplayValue('A:1234');
});

test('before any scan the Game tab says to find stations on the map', async () => {
  await launchGame();

  expect(await screen.findByText('Find stations on the map')).toBeVisible();
});

test('a feed without stations says that the game is not published', async () => {
  await launchGame({ stations: null });

  expect(await screen.findByText('The game isn’t published yet')).toBeVisible();
});

test('with 500 stations the Game tab renders only the rows near the screen', async () => {
  const stations = Array.from({ length: 500 }, (_, index) =>
    createStationRecord({ id: `S${index}` }),
  );
  await launchGame({ stations });

  expect((await screen.findAllByText(/^Station S\d+$/)).length).toBeLessThan(40);
});

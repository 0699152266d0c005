import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { submitScannedCode } from '../../src/features/game/scanThunks';
import { findPointsTotal, launchGame } from '../helpers/gameActions';
import { advanceClock, getStore, pressButton } from '../helpers/launchApp';
import {
  createGameFeed,
  createPrizeRecord,
  getStationCode,
  TEST_PIN,
  WRONG_PIN,
} from '../helpers/testGame';

const CLAIM_CODE_PATTERN = /^[A-HJ-NP-Z2-9]{4} [A-HJ-NP-Z2-9]{4}$/;

const getButton = name => screen.getByRole('button', { name });

/** Opens Prizes with 50 points. */
async function launchPrizes(feedOptions) {
  const phone = await launchGame(feedOptions);
  for (const stationId of ['A', 'B']) {
    await act(() => getStore().dispatch(submitScannedCode(getStationCode(stationId))));
  }
  await pressButton('All prizes');
  return phone;
}

async function launchClaim() {
  const phone = await launchPrizes();
  await pressButton('Claim: Cup');
  await pressButton('Claim prize');
  await screen.findByText('Claim code');
  return phone;
}

async function enterPin(pin) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

function waitUntilModalCloses() {
  const isModalOpen = () => screen.UNSAFE_getAllByType(Modal).some(modal => modal.props.visible);
  return waitFor(() => expect(isModalOpen()).toBe(false));
}

async function returnToGame() {
  await pressButton('Back');
  await pressButton('Back');
}

test('check 10: a claim reserves 40 of 50 points, and cancelling returns them', async () => {
  await launchClaim();
  expect(screen.getByText(CLAIM_CODE_PATTERN)).toBeVisible();
  expect(screen.getByText('10 pts')).toBeVisible();
  await returnToGame();
  expect(await findPointsTotal(10)).toBeVisible();

  await pressButton('1 prize is ready to collect');
  await pressButton('Cancel claim');
  await pressButton('Yes, cancel it');
  await waitUntilModalCloses();
  await pressButton('Back');

  expect(await findPointsTotal(50)).toBeVisible();
});

test('check 11: three wrong PINs lock Confirm for 60 seconds, then the right one redeems', async () => {
  const phone = await launchClaim();
  await pressButton('Confirm handover');
  await enterPin(WRONG_PIN);
  await screen.findByText('Wrong PIN. 2 tries left.');
  await enterPin(WRONG_PIN);
  await screen.findByText('Wrong PIN. 1 try left.');
  await enterPin(WRONG_PIN);
  await waitUntilModalCloses();

  await advanceClock(phone, 59_000);
  expect(screen.getByText('Too many wrong PINs. Try again in 1 s.')).toBeVisible();
  expect(getButton('Confirm handover')).toBeDisabled();

  await advanceClock(phone, 1000);
  await pressButton('Confirm handover');
  await enterPin(TEST_PIN);
  expect(await screen.findByText('Collected at 20:16')).toBeVisible();
});

test('a redeemed claim has no actions', async () => {
  await launchClaim();

  await pressButton('Confirm handover');
  await enterPin(TEST_PIN);
  await waitUntilModalCloses();

  expect(screen.getAllByRole('button')).toEqual([getButton('Back')]);
});

test('a handover that is not saved stays pending and warns the staff', async () => {
  const { services } = await launchClaim();
  services.storage.writeError = new Error('Disk full');

  await pressButton('Confirm handover');
  await enterPin(TEST_PIN);

  expect(await screen.findByText(/Don’t hand over the prize yet/)).toBeVisible();
  expect(screen.queryByText(/^Collected/, { includeHiddenElements: true })).toBeNull();
});

test('a cancellation that is not saved says so', async () => {
  const { services } = await launchClaim();
  services.storage.writeError = new Error('Disk full');

  await pressButton('Cancel claim');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/This couldn’t be saved/)).toBeOnTheScreen();
});

test('a claim that is not saved says so', async () => {
  const { services } = await launchPrizes();
  services.storage.writeError = new Error('Disk full');

  await pressButton('Claim: Cup');
  await pressButton('Claim prize');

  expect(await screen.findByText(/This couldn’t be saved/)).toBeOnTheScreen();
});

test.each([
  [{ cost: 80 }, '30 more points needed'],
  [{ stock: 0 }, 'Out of stock'],
])('the prize %j has a disabled button and says "%s"', async (prizeFields, expectedReason) => {
  await launchPrizes({ prizes: [createPrizeRecord(prizeFields)] });

  expect(await screen.findByText(expectedReason)).toBeVisible();
  expect(getButton('Claim: Cup')).toBeDisabled();
});

test('the button of a prize with a pending claim opens that claim', async () => {
  await launchClaim();
  const code = screen.getByText(CLAIM_CODE_PATTERN).props.children;
  await pressButton('Back');

  await pressButton('Show code: Cup');

  expect(await screen.findByText(code)).toBeVisible();
});

test('Copy puts the code on the clipboard without its space', async () => {
  const { services } = await launchClaim();
  const code = screen.getByText(CLAIM_CODE_PATTERN).props.children;

  await pressButton('Copy');

  expect(services.clipboard.text).toBe(code.replace(' ', ''));
});

test('the Claim screen shows a running clock', async () => {
  const phone = await launchClaim();

  await advanceClock(phone, 2000);

  expect(screen.getByText('20:15:02')).toBeVisible();
});

test('the Claim screen shows the time of each scan', async () => {
  await launchClaim();

  expect(screen.getAllByText('Fri 20:15')).toHaveLength(2);
});

test('My claims lists a claim with its state', async () => {
  await launchClaim();
  await returnToGame();

  await pressButton('My claims');

  expect(
    await screen.findByRole('button', { name: 'Cup, Ready to collect, Claimed at 20:15' }),
  ).toBeVisible();
});

test('the prize ladder lists the prizes by cost', async () => {
  const prizes = [createPrizeRecord(), createPrizeRecord({ id: 'pin', name: 'Pin', cost: 10 })];

  await launchGame({ prizes });

  const names = await screen.findAllByText(/^(Cup|Pin)$/);
  expect(names.map(name => name.props.children)).toEqual(['Pin', 'Cup']);
});

test('Prizes shows the stock and when it was last updated', async () => {
  await launchPrizes();

  expect(await screen.findByText('5 left')).toBeVisible();
  expect(screen.getByText(/^Stock updated at 09:30/)).toBeVisible();
});

test('Prizes says when none are published', async () => {
  await launchPrizes({ prizes: [] });

  expect(await screen.findByText('Prizes aren’t published yet')).toBeVisible();
});

test('Claim shows the Offline badge', async () => {
  await launchClaim();

  expect(screen.getByText('Offline · updated 09:30')).toBeVisible();
});

test('an open claim says that it is gone once the next edition is synced', async () => {
  const phone = await launchClaim();

  phone.publish(createGameFeed({ festivalId: 'test-2028' }));
  await act(async () => phone.services.network.setIsConnected(true));

  expect(await screen.findByText('This claim isn’t here any more')).toBeVisible();
});

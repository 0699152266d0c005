import { DEMO_STAFF_PIN } from '../../demoStaffPin';
import { FORGED_STATION_CODE, SAMPLE_STATION_CODES } from '../../sampleStationCodes';
import { chainSteps } from '../chainSteps';

const STATION_NAMES = [
  'Library Steps',
  'Robotics Club Tent',
  'Hedge Maze',
  'Kayak Pier',
  'Old Oak',
];
const WALK_MS = 13 * 60_000;
const WRONG_PIN = '1111';
const LONG_NAME = 'Faculty of Electrical Engineering anniversary hoodie with a zip';

const pressKey =
  (key, prizeName) =>
  ({ press, t }) =>
    press(prizeName ? `${t(key)}: ${prizeName}` : new RegExp(`^${t(key)}$`));
const runInPage =
  (pageFunction, value) =>
  ({ page }) =>
    page.evaluate(pageFunction, value);
const waitUntilModalCloses = ({ page }) => page.getByRole('dialog').waitFor({ state: 'detached' });

const openGame = ({ openTab }) => openTab('Game');
const openScanner = chainSteps(openGame, pressKey('game.scan'));
const openPrizes = pressKey('game.ladder.allPrizes');
const goBack = pressKey('common.back');
const failWrites = runInPage(() => {
  window.services.storage.writeError = new Error('Disk full');
});

const scanCode = payload =>
  chainSteps(
    ({ page }) => page.waitForFunction(() => window.services.camera.isRunning),
    runInPage(code => window.services.camera.emitFrame(code), payload),
  );
const scanStation = name => scanCode(SAMPLE_STATION_CODES[name]);

const earnPoints = chainSteps(
  openScanner,
  ...STATION_NAMES.flatMap(name => [
    scanStation(name),
    pressKey('game.scanner.scanAnother'),
    runInPage(durationMs => window.services.clock.advance(durationMs), WALK_MS),
  ]),
);
const playGame = chainSteps(earnPoints, pressKey('common.close'));

const claimPrize = name =>
  chainSteps(
    pressKey('game.prizes.claim', name),
    pressKey('game.prizes.confirm'),
    waitUntilModalCloses,
  );
const openClaim = chainSteps(playGame, openPrizes, claimPrize('Tote bag'));
const openKeypad = pressKey('game.claim.confirmHandover');
const enterPin = pin =>
  chainSteps(
    ...[...pin].map(
      digit =>
        ({ press }) =>
          press(new RegExp(`^${digit}$`)),
    ),
  );
const redeemClaim = chainSteps(openKeypad, enterPin(DEMO_STAFF_PIN), waitUntilModalCloses);
const cancelClaim = chainSteps(
  pressKey('game.claim.cancel'),
  pressKey('game.claim.cancelConfirm'),
  waitUntilModalCloses,
);
const makeClaims = chainSteps(
  playGame,
  openPrizes,
  ...[claimPrize('Tote bag'), cancelClaim, goBack],
  ...[claimPrize('Stickers'), redeemClaim, goBack],
  ...[claimPrize('Cup'), goBack],
);

const scrollDown = async ({ page }) => {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 900);
};
const typeCode = ({ page }) => page.getByRole('textbox').fill('abc 12ab34cd');

const UNUSUAL_PRIZES = {
  prizes: ([first, second, ...rest]) => [
    { ...first, stock: 0 },
    { ...second, name: LONG_NAME, icon: 'no-such-icon' },
    ...rest,
  ],
};

const createScene = (name, steps, options) => ({
  name: `game-${name}`,
  query: { now: '2027-05-21T19:10:00+02:00' },
  run: chainSteps(...steps),
  ...options,
});

export const GAME_SCENES = [
  createScene('start', [openGame], { query: { offline: '' } }),
  createScene('progress', [makeClaims, goBack]),
  createScene('stations', [playGame, scrollDown]),
  createScene('long-text', [playGame], { feedEdits: UNUSUAL_PRIZES }),
  createScene('unpublished', [openGame], { feedEdits: { stations: () => null } }),
  createScene('scanner', [openScanner], { query: { offline: '' } }),
  createScene('scanner-success', [earnPoints, scanStation('Old Footbridge')]),
  createScene('scanner-repeat', [earnPoints, scanStation('Library Steps')]),
  createScene('scanner-forged', [openScanner, scanCode(FORGED_STATION_CODE)]),
  createScene('scanner-inactive', [openScanner, scanStation('Stargazer Hill')]),
  createScene('scanner-unsaved', [openScanner, failWrites, scanStation('Fountain')]),
  createScene('scanner-denied', [
    runInPage(() => (window.services.camera.isPromptAccepted = false)),
    openScanner,
  ]),
  createScene('scanner-failed', [
    runInPage(() => window.services.camera.setIsAvailable(false)),
    openScanner,
  ]),
  createScene('scanner-typed', [
    openScanner,
    pressKey('game.codeEntry.title'),
    typeCode,
    pressKey('game.codeEntry.submit'),
  ]),
  createScene('prizes', [makeClaims]),
  createScene('prizes-long-text', [playGame, openPrizes], { feedEdits: UNUSUAL_PRIZES }),
  createScene('prizes-unpublished', [openGame, openPrizes], { feedEdits: { prizes: () => null } }),
  createScene('prizes-confirm', [playGame, openPrizes, pressKey('game.prizes.claim', 'Tote bag')]),
  createScene('claim', [openClaim]),
  createScene('claim-scans', [openClaim, scrollDown]),
  createScene('claim-unsaved', [
    openClaim,
    failWrites,
    pressKey('game.claim.cancel'),
    pressKey('game.claim.cancelConfirm'),
  ]),
  createScene('claim-pin', [openClaim, openKeypad, enterPin('24')]),
  createScene('claim-wrong-pin', [openClaim, openKeypad, enterPin(WRONG_PIN)]),
  createScene('claim-locked', [openClaim, openKeypad, enterPin(WRONG_PIN.repeat(3))]),
  createScene('claim-redeemed', [openClaim, redeemClaim]),
  createScene('claim-cancelled', [openClaim, cancelClaim]),
  createScene('claims', [makeClaims, goBack, pressKey('game.claims.title')]),
  createScene('claims-empty', [openGame, pressKey('game.claims.title')]),
];

import { screen, within } from '@testing-library/react-native';
import { SAMPLE_STATION_CODES } from '../../dev/sampleStationCodes';
import { seed } from '../../src/assets/seed';
import { emitFrames, openScanner } from '../helpers/gameActions';
import { launchApp, openTab, pressButton } from '../helpers/launchApp';
import { layOutMap } from '../helpers/testMap';

const isHostElement = element => typeof element.type === 'string';

const isControl = ({ type, props }) =>
  type === 'TextInput' || (Boolean(props.onClick) && props.accessible);

function describeControl(element) {
  const { role, accessibilityRole, accessibilityLabel } = element.props;
  const texts = within(element).queryAllByText(/\p{L}|\d/u, { includeHiddenElements: true });
  return {
    role: role ?? accessibilityRole ?? (element.type === 'TextInput' ? 'textbox' : undefined),
    name: element.props['aria-label'] ?? accessibilityLabel ?? texts[0]?.props.children,
  };
}

function listControls() {
  return screen.UNSAFE_root.findAll(element => isHostElement(element) && isControl(element)).map(
    describeControl,
  );
}

async function openMap() {
  await openTab('Map');
  await layOutMap();
}

async function scanStation(phone) {
  await openTab('Game');
  await openScanner(phone);
  await emitFrames(phone, SAMPLE_STATION_CODES['Old Footbridge']);
  await screen.findByText('+30 points');
}

async function claimPrize(phone) {
  await scanStation(phone);
  await pressButton('Done');
  await pressButton('All prizes');
  await pressButton(/^Claim.*Stickers/);
  await pressButton('Claim prize');
  await screen.findByText('Your claim');
}

const openInfo = () => openTab('Info');
const openGame = () => openTab('Game');

// A string or pattern is the name of a button to press.
test.each([
  ['Schedule', ['Stage']],
  ['the timeline', ['Show timeline']],
  ['Search', ['Search']],
  ['Event detail', [/^Paper Satellites,/]],
  ['Map', [openMap]],
  ['the place list', [openMap, 'Search places']],
  ['Scanner', [openGame, openScanner, 'Enter code']],
  ['a scan result', [scanStation]],
  ['Prizes and Claim', [claimPrize, 'Confirm handover']],
  ['My claims', [claimPrize, 'Back', 'Back', 'My claims']],
  ['an info section', [openInfo, /^FAQ/]],
  ['Settings', [openInfo, 'Settings', /^Clear my data/]],
])('every control of %s has a role and a name', async (_, steps) => {
  const phone = await launchApp({ seed, isConnected: false });
  for (const step of steps) {
    await (typeof step === 'function' ? step(phone) : pressButton(step));
  }

  const controls = listControls();

  expect(controls.length).toBeGreaterThan(4);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
});

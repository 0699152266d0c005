import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
}));

const NO_CONNECTION = { type: 'none', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: false };
const UNKNOWN = { type: 'unknown', isConnected: false, isInternetReachable: null };

test("the library's own reachability requests are off", () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['no connection', NO_CONNECTION, false],
  ['Wi-Fi of unproven reachability', WIFI, true],
  ['the unknown state at launch', UNKNOWN, true],
])('for %s, getIsConnected follows the type', async (_, state, expected) => {
  NetInfo.fetch.mockResolvedValue(state);

  expect(await createNetwork().getIsConnected()).toBe(expected);
});

test('the listener gets each report as a boolean', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [NO_CONNECTION, WIFI].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("subscribe returns the library's function that unsubscribes", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNetwork().subscribe(jest.fn())).toBe(unsubscribe);
});

import { AppState } from 'react-native';
import { createAppState } from './appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
])('in state "%s", getIsActive is %s', (state, expected) => {
  AppState.currentState = state;

  expect(createAppState().getIsActive()).toBe(expected);
});

test('the listener gets the foreground and the background, but not "inactive"', () => {
  const listener = jest.fn();
  createAppState().subscribe(listener);
  const [eventName, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(eventName).toBe('change');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('unsubscribing removes the subscription', () => {
  const unsubscribe = createAppState().subscribe(jest.fn());

  unsubscribe();

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
});

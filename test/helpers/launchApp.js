import { act, configure, fireEvent, screen, render, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Provider } from 'react-redux';
import { App } from '../../App';
import { TAB_ROLE } from '../../src/navigation/TabBar';
import { createTestPhone, saveRecords } from './testPhone';

configure({ asyncUtilTimeout: 20_000 });

export function getStore() {
  return screen.UNSAFE_getByType(Provider).props.store;
}

/** Renders the whole App without waiting for it. */
export function renderApp(services) {
  // The app runs against a real HTTP server, so its updates arrive outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={services} />);
}

export async function waitForTabs() {
  await screen.findByTestId('tab-bar', { includeHiddenElements: true });
}

/** Takes the options of `createTestPhone` and resolves to that phone once the tabs show. */
export async function launchApp(options) {
  const phone = await createTestPhone(options);
  renderApp(phone.services);
  await waitForTabs();
  return phone;
}

/** Lets pending writes finish, then starts a new App on the same phone. */
export async function restartApp({ services }) {
  await saveRecords(getStore());
  screen.unmount();
  renderApp(services);
  await waitForTabs();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = name => pressControl('button', name);
export const openTab = name => pressControl(TAB_ROLE, name);
export const findSelectedTab = name => screen.findByRole(TAB_ROLE, { name, selected: true });

/** Pulls the schedule down and resolves when that sync has finished. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

export async function advanceClock({ services }, durationMs) {
  await act(async () => services.clock.advance(durationMs));
}

export function waitUntilTextIsGone(text) {
  // Compares a count, because Jest takes seconds to format an element for each failed attempt.
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

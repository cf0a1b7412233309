import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createTestServices } from './createTestServices';
import { createCatalog } from './storedDataFactories';
import { storeBuilds } from '../dev/storeBuilds';
import { App } from '../src/App';
import { DOUBLE_TAP_TIMEOUT_MS } from '../src/infrastructure/theme';

// Ends a double tap, the search debounce and every transition, but not a toast.
const SETTLE_DURATION_MS = DOUBLE_TAP_TIMEOUT_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function mountApp(services) {
  await render(<App services={services} />);
  await advanceTime();
  return services;
}

/**
 * Launches the whole app with a real store, and returns its services.
 * `parts` replaces the bundled catalog, `builds` are stored before the launch, and other options replace services.
 */
export async function renderApp({ parts, builds = [], ...serviceOverrides } = {}) {
  const services = createTestServices({
    ...(parts && { catalogSnapshot: createCatalog({ parts }) }),
    ...serviceOverrides,
  });
  if (builds.length > 0) {
    await storeBuilds(services, builds);
  }
  return mountApp(services);
}

/** Quits the app without notice and launches it on the same storage. */
export async function relaunchApp(services) {
  await screen.unmount();
  return mountApp(services);
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Taps `element`, and within the double tap's timeout whatever `getSecondElement` finds at the same point. */
export async function doubleTap(element, getSecondElement = () => element) {
  await fireEvent.press(element);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS / 2);
  await fireEvent.press(getSecondElement());
  await advanceTime();
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

// A tab's role differs between iOS and Android, so it is found by its label.
export async function openTab(title) {
  await fireEvent.press(screen.getByLabelText(title));
  await advanceTime();
}

/** Opens the editor from the Builds tab. */
export async function openBuild(name) {
  await openTab(/^(Builds|構成)$/);
  await fireEvent.press(screen.getByText(name));
  await advanceTime();
}

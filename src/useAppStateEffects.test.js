import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { useAppStateEffects } from './useAppStateEffects';
import { createStore } from '../redux/createStore';
import { completeLaunch, launchApp } from '../redux/launchApp';
import { languageChanged } from '../redux/settings/settingsSlice';
import { createTestServices } from '../test/createTestServices';
import { flushPromises } from '../test/launchTestStore';

let services;
let store;

async function changeAppState(appState) {
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange(appState);
  await flushPromises();
}

beforeEach(async () => {
  services = createTestServices({ clock: { getNow: () => new Date('2027-01-15T00:00:00Z') } });
  store = createStore(services);
  await store.dispatch(launchApp());
  await store.dispatch(completeLaunch());
  await flushPromises();
  services.catalogClient.fetchCatalogChanges.mockClear();
  await renderHook(() => useAppStateEffects({ isEnabled: true }), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
});

test.each([
  ['active', '2027-01-16T00:00:01Z', 1],
  ['active', '2027-01-15T23:00:00Z', 0],
  ['background', '2027-01-16T00:00:01Z', 0],
])('a change to %s at %s starts %i syncs', async (appState, now, expectedCallCount) => {
  services.clock.getNow = () => new Date(now);

  await changeAppState(appState);

  expect(services.catalogClient.fetchCatalogChanges).toHaveBeenCalledTimes(expectedCallCount);
});

test.each(['active', 'background'])('a change to %s retries a failed write', async (appState) => {
  services.storage.failWrites();
  store.dispatch(languageChanged('ja'));
  await flushPromises();
  services.storage.failWrites(false);

  await changeAppState(appState);

  expect(services.storage.values.get('settings')).toContain('ja');
});

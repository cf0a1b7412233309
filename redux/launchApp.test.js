import { selectIsLaunched } from './launchApp';
import { createMemoryStorage } from '../test/createMemoryStorage';
import { launchTestStore } from '../test/launchTestStore';
import { selectLanguage } from './settings/selectors';
import { languageChanged } from './settings/settingsSlice';

function createFixedClock(timestamp) {
  return { getNow: () => new Date(timestamp) };
}

describe('sync at launch', () => {
  test('runs at the first launch', async () => {
    const { services } = await launchTestStore();

    expect(services.catalogClient.fetchCatalogChanges).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['does not run exactly 24 h after syncedAt', '2027-01-16T00:00:00Z', 0],
    ['runs more than 24 h after syncedAt', '2027-01-16T00:00:01Z', 1],
    ['runs when syncedAt is in the future', '2027-01-14T23:59:59Z', 1],
  ])('%s', async (_, now, expectedCallCount) => {
    const store = await launchTestStore({ clock: createFixedClock('2027-01-15T00:00:00Z') });

    const { services } = await store.relaunch({ clock: createFixedClock(now) });

    expect(services.catalogClient.fetchCatalogChanges).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('does not delay the launch', async () => {
    const store = await launchTestStore({ catalogClient: { fetchCatalogChanges: () => new Promise(() => {}) } });

    expect(store.select(selectIsLaunched)).toBe(true);
  });
});

describe('language', () => {
  test.each([
    ['ja', 'ja'],
    ['fr', 'en'],
    [null, 'en'],
  ])('follows the device language %p as %p', async (languageCode, expectedLanguage) => {
    const store = await launchTestStore({ device: { languageCode } });

    expect(store.select(selectLanguage)).toBe(expectedLanguage);
  });

  test('is the chosen one after a relaunch', async () => {
    const store = await launchTestStore();

    store.dispatch(languageChanged('ja'));

    expect((await store.relaunch()).select(selectLanguage)).toBe('ja');
  });

  test('follows the device when the stored settings are invalid', async () => {
    const storage = createMemoryStorage({ settings: '{"language":"xx"}' });

    const store = await launchTestStore({ storage, device: { languageCode: 'ja' } });

    expect(store.select(selectLanguage)).toBe('ja');
  });
});

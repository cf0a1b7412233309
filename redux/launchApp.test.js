import { selectBuildItems } from './builds/selectors';
import { selectAllParts, selectIsCatalogComplete, selectIsSyncPending } from './catalog/selectors';
import { createStore } from './createStore';
import { completeLaunch, launchApp, selectIsLaunched } from './launchApp';
import { updateCatalog } from './updateCatalog';
import { createMemoryStorage } from '../test/createMemoryStorage';
import { createTestServices } from '../test/createTestServices';
import { launchTestStore } from '../test/launchTestStore';
import { createCpu, createGpu } from '../test/partFactories';
import { createCatalog, createSavedBuild, createStorageWithBuilds } from '../test/storedDataFactories';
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

describe('before the unpriced parts are loaded', () => {
  const pricedPart = createCpu();
  const unpricedPart = createGpu({ priceJpy: null, priceDate: null });
  const build = createSavedBuild({ parts: [unpricedPart] });
  let services;
  let store;

  beforeEach(async () => {
    const catalogSnapshot = createCatalog({ parts: [pricedPart], deferredChunks: [() => [unpricedPart]] });
    const { storage } = await launchTestStore({ catalogSnapshot, storage: createStorageWithBuilds([build]) });
    services = createTestServices({ catalogSnapshot, storage });
    store = createStore(services);
    await store.dispatch(launchApp());
  });

  test('the catalog holds the priced parts and is marked incomplete', () => {
    expect(selectAllParts(store.getState())).toEqual([pricedPart]);
    expect(selectIsCatalogComplete(store.getState())).toBe(false);
  });

  test('a build shows its unpriced part, not as discontinued', () => {
    expect(selectBuildItems(store.getState(), build.id)).toMatchObject([{ part: unpricedPart, isDiscontinued: false }]);
  });

  test('a requested sync waits', async () => {
    await store.dispatch(updateCatalog());

    expect(selectIsSyncPending(store.getState())).toBe(true);
    expect(services.catalogClient.fetchCatalogChanges).not.toHaveBeenCalled();
  });

  test('a requested sync starts once they are loaded, although none is due', async () => {
    await store.dispatch(updateCatalog());

    await store.dispatch(completeLaunch());

    expect(services.catalogClient.fetchCatalogChanges).toHaveBeenCalledTimes(1);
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

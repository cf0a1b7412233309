import { selectAllParts, selectCatalog } from './selectors';
import { OFFLINE_CATALOG_CLIENT } from '../../test/catalogFixtures';
import { createMemoryStorage } from '../../test/createMemoryStorage';
import { createTestServices } from '../../test/createTestServices';
import { launchTestStore } from '../../test/launchTestStore';
import { createCpu, createGpu } from '../../test/partFactories';
import { createCatalog } from '../../test/storedDataFactories';
import { createStore } from '../createStore';
import { launchApp } from '../launchApp';

const UNPRICED = { priceJpy: null, priceDate: null };

const cpu = createCpu();
const unpricedCpu = createCpu(UNPRICED);
const gpu = createGpu({ updatedAt: '2027-01-12T00:00:00Z' });
const unpricedGpu = createGpu(UNPRICED);
const catalogSnapshot = createCatalog({ parts: [cpu], deferredChunks: [() => [unpricedCpu]] });
const snapshotState = { version: 1, revision: 'revision-1', parts: [cpu, unpricedCpu], syncedAt: null };

let store;

beforeEach(async () => {
  store = await launchTestStore({ catalogSnapshot });
});

async function readCatalogAfterOfflineRelaunch(overrides) {
  return (await store.relaunch({ catalogClient: OFFLINE_CATALOG_CLIENT, ...overrides })).select(selectCatalog);
}

function findKey(listName) {
  return [...store.storage.values.keys()].find((key) => key.includes(listName));
}

describe('the first list after a relaunch', () => {
  async function readInitialParts() {
    const { dispatch, getState } = createStore(createTestServices({ catalogSnapshot, storage: store.storage }));
    await dispatch(launchApp());
    return selectAllParts(getState());
  }

  test('has the synced priced parts and no unpriced ones', async () => {
    await store.receiveCatalogChanges({ parts: [gpu, unpricedGpu] });

    expect(await readInitialParts()).toEqual([cpu, gpu]);
  });

  test('has no price that the server withdrew', async () => {
    await store.receiveCatalogChanges({ parts: [{ ...cpu, ...UNPRICED }] });

    expect(await readInitialParts()).toEqual([{ ...cpu, ...UNPRICED }]);
  });

  test('has no removed part', async () => {
    await store.receiveCatalogChanges({ removedIds: [cpu.id] });

    expect(await readInitialParts()).toEqual([]);
  });
});

describe('after a sync', () => {
  beforeEach(() => store.receiveCatalogChanges({ parts: [gpu, unpricedGpu], removedIds: [unpricedCpu.id] }));

  test('a relaunch restores the catalog', async () => {
    expect(await readCatalogAfterOfflineRelaunch()).toMatchObject({
      version: 2,
      revision: 'revision-2',
      parts: [cpu, gpu, unpricedGpu],
      removedIds: [unpricedCpu.id],
      cursor: gpu.updatedAt,
      syncedAt: store.select(selectCatalog).syncedAt,
      isComplete: true,
    });
  });

  test('an app with another snapshot ignores the cache, even when its version is lower', async () => {
    const otherSnapshot = createCatalog({ revision: 'other', parts: [cpu] });

    const catalog = await readCatalogAfterOfflineRelaunch({ catalogSnapshot: otherSnapshot });

    expect(catalog).toMatchObject({ revision: 'other', parts: [cpu], syncedAt: null });
  });

  test('another version of the app ignores the cache, so that it fetches skipped parts again', async () => {
    const catalog = await readCatalogAfterOfflineRelaunch({ device: { languageCode: 'en', appVersion: '9.0.0' } });

    expect(catalog).toMatchObject(snapshotState);
  });

  test.each([
    ['has no manifest', (storage) => storage.values.delete('catalog/manifest')],
    ['lacks a chunk', (storage) => storage.values.delete(findKey('initialParts'))],
    ['has a truncated chunk', (storage) => storage.values.set(findKey('deferredParts'), '[{"id":')],
    ['has an invalid part', (storage) => storage.values.set(findKey('initialParts'), '[{"category":"gpu"}]')],
    ['cannot be read', (storage) => storage.failReads((key) => key === findKey('deferredParts'))],
  ])('falls back to the whole snapshot when the cache %s', async (_, corruptCache) => {
    corruptCache(store.storage);

    expect(await readCatalogAfterOfflineRelaunch()).toMatchObject(snapshotState);
  });

  test('a failed read of the manifest does not delete the cache', async () => {
    store.storage.failReads((key) => key === 'catalog/manifest');
    await readCatalogAfterOfflineRelaunch();
    store.storage.failReads(false);

    expect(await readCatalogAfterOfflineRelaunch()).toMatchObject({ revision: 'revision-2' });
  });
});

test('a cache in the format of version 1.0 is ignored and deleted', async () => {
  const storage = createMemoryStorage({
    'catalog/metadata': JSON.stringify({ version: 9, cursor: null, removedIds: [], syncedAt: gpu.updatedAt }),
    'catalog/parts/gpu': JSON.stringify([gpu]),
    settings: '{"language":"ja"}',
  });

  expect(await readCatalogAfterOfflineRelaunch({ storage })).toMatchObject(snapshotState);
  expect([...storage.values.keys()]).toEqual(['settings']);
});

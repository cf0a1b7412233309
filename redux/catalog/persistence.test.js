import { selectAllParts, selectCatalog } from './selectors';
import { launchTestStore } from '../../test/launchTestStore';
import { createCpu, createGpu } from '../../test/partFactories';
import { createCatalog } from '../../test/storedDataFactories';

const GPU_KEY = 'catalog/parts/gpu';

const cpu = createCpu();
const gpu = createGpu({ updatedAt: '2027-01-12T00:00:00Z' });
const snapshotState = { version: 1, parts: [cpu], cursor: cpu.updatedAt, syncedAt: null };

let store;

beforeEach(async () => {
  store = await launchTestStore({ catalogSnapshot: createCatalog({ parts: [cpu] }) });
  await store.receiveCatalogChanges({ version: 2, parts: [gpu], removedIds: ['removed'] });
});

async function readCatalogAfterOfflineRelaunch(overrides) {
  const catalogClient = { fetchCatalogChanges: jest.fn().mockRejectedValue({ kind: 'network' }) };
  return (await store.relaunch({ catalogClient, ...overrides })).select(selectCatalog);
}

test('a relaunch restores the synced catalog', async () => {
  expect(await readCatalogAfterOfflineRelaunch()).toMatchObject({
    version: 2,
    parts: [cpu, gpu],
    removedIds: ['removed'],
    cursor: gpu.updatedAt,
    syncedAt: store.select(selectCatalog).syncedAt,
  });
});

test('a newer snapshot replaces the cache', async () => {
  const catalogSnapshot = createCatalog({ version: 3, parts: [cpu] });

  expect(await readCatalogAfterOfflineRelaunch({ catalogSnapshot })).toMatchObject({ ...snapshotState, version: 3 });
});

test.each([
  ['has no metadata', (storage) => storage.values.delete('catalog/metadata')],
  ['lacks a category', (storage) => storage.values.delete(GPU_KEY)],
  ['has a truncated category', (storage) => storage.values.set(GPU_KEY, '[{"id":')],
  ['has an invalid part', (storage) => storage.values.set(GPU_KEY, '[{"category":"gpu"}]')],
  ['cannot be read', (storage) => storage.failReads((key) => key === GPU_KEY)],
])('falls back to the snapshot when the cache %s', async (_, corruptCache) => {
  corruptCache(store.storage);

  expect(await readCatalogAfterOfflineRelaunch()).toMatchObject(snapshotState);
});

describe('when a cache write fails partway', () => {
  const repricedParts = [cpu, gpu].map((part) => ({ ...part, priceJpy: 1 }));

  beforeEach(async () => {
    store.storage.failWrites((key) => key === GPU_KEY);
    await store.receiveCatalogChanges({ version: 3, parts: repricedParts });
  });

  test('the state has the new parts', () => {
    expect(store.select(selectAllParts)).toEqual(repricedParts);
  });

  test('a relaunch uses the snapshot instead of mixing two versions', async () => {
    expect(await readCatalogAfterOfflineRelaunch()).toMatchObject(snapshotState);
  });

  test('the next sync completes the cache even without changes', async () => {
    store.storage.failWrites(false);

    await store.receiveCatalogChanges({ version: 3 });

    expect(await readCatalogAfterOfflineRelaunch()).toMatchObject({ version: 3, parts: repricedParts });
  });
});

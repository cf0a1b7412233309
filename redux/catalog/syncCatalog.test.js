import { selectAllParts, selectCatalog, selectIsSyncNoticeVisible, selectSync } from './selectors';
import { syncCatalog } from './syncCatalog';
import { launchTestStore } from '../../test/launchTestStore';
import { createCpu, createGpu } from '../../test/partFactories';
import { createCatalog } from '../../test/storedDataFactories';

const cpu = createCpu({ updatedAt: '2027-01-05T00:00:00Z' });
const gpu = createGpu({ updatedAt: '2027-01-02T00:00:00Z' });

let store;
let fetchCatalogChanges;

beforeEach(async () => {
  store = await launchTestStore({ catalogSnapshot: createCatalog({ version: 5, parts: [cpu, gpu] }) });
  fetchCatalogChanges = store.services.catalogClient.fetchCatalogChanges.mockClear();
});

describe('updatedAfter', () => {
  test("starts as the snapshot's newest updatedAt", async () => {
    await store.dispatch(syncCatalog());

    expect(fetchCatalogChanges.mock.calls).toEqual([['2027-01-05T00:00:00Z']]);
  });

  test('advances to the newest received instant, whatever its offset', async () => {
    const parts = ['2027-01-08T08:00:00+09:00', '2027-01-08T01:00:00Z'].map((updatedAt) => createCpu({ updatedAt }));
    await store.receiveCatalogChanges({ parts });

    await store.dispatch(syncCatalog());

    expect(fetchCatalogChanges).toHaveBeenLastCalledWith('2027-01-08T01:00:00Z');
  });

  test('does not move back when the newest part is removed', async () => {
    await store.receiveCatalogChanges({ removedIds: [cpu.id] });

    await store.dispatch(syncCatalog());

    expect(fetchCatalogChanges).toHaveBeenLastCalledWith(cpu.updatedAt);
  });
});

test('adds, updates and removes parts', async () => {
  const parts = [{ ...cpu, priceJpy: 1 }, createCpu()];

  await store.receiveCatalogChanges({ parts, removedIds: [gpu.id] });

  expect(store.select(selectAllParts)).toEqual(parts);
});

test('accumulates removedIds', async () => {
  await store.receiveCatalogChanges({ removedIds: [cpu.id] });
  await store.receiveCatalogChanges({ removedIds: [gpu.id] });

  expect(store.select(selectCatalog).removedIds).toEqual([cpu.id, gpu.id]);
});

test('does not count a repeated removal as a change', async () => {
  await store.receiveCatalogChanges({ removedIds: [cpu.id] });

  await store.receiveCatalogChanges({ parts: [createCpu()], removedIds: [cpu.id, gpu.id] });

  expect(store.select(selectSync)).toEqual({ status: 'succeeded', changedPartCount: 2 });
});

test("a response with the app's own version changes only syncedAt", async () => {
  const { syncedAt, ...previousCatalog } = store.select(selectCatalog);

  await store.receiveCatalogChanges({ version: 5, parts: [createCpu()], removedIds: [gpu.id] });

  expect(store.select(selectCatalog)).toEqual({ ...previousCatalog, syncedAt: expect.not.stringContaining(syncedAt) });
});

test('a response with a lower version is a failure', async () => {
  await store.receiveCatalogChanges({ version: 4, removedIds: [gpu.id] });

  expect(store.select(selectSync)).toEqual({ status: 'failed', failureKind: 'olderVersion' });
  expect(store.select(selectAllParts)).toEqual([cpu, gpu]);
});

test('a failed request keeps syncedAt', async () => {
  const { syncedAt } = store.select(selectCatalog);
  fetchCatalogChanges.mockRejectedValue({ kind: 'timeout' });

  await store.dispatch(syncCatalog());

  expect(store.select(selectCatalog).syncedAt).toBe(syncedAt);
});

test('an app without a server address shows no notice', async () => {
  fetchCatalogChanges.mockRejectedValue({ kind: 'notConfigured' });

  await store.dispatch(syncCatalog());

  expect(store.select(selectIsSyncNoticeVisible)).toBe(false);
});

test('runs one sync at a time', async () => {
  await Promise.all([store.dispatch(syncCatalog()), store.dispatch(syncCatalog())]);

  expect(fetchCatalogChanges).toHaveBeenCalledTimes(1);
});

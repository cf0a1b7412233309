import times from 'lodash/times';

import { syncNoticeDismissed } from './catalogSlice';
import { selectAllParts, selectCatalog, selectIsSyncNoticeVisible, selectSync } from './selectors';
import { syncCatalog } from './syncCatalog';
import { OFFLINE_CATALOG_CLIENT } from '../../test/catalogFixtures';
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

function getStoredText() {
  return [...store.storage.values.values()].join();
}

test('sends the revision of the last response', async () => {
  await store.receiveCatalogChanges({ revision: 'received' });

  await store.dispatch(syncCatalog());

  expect(fetchCatalogChanges.mock.lastCall[0].revision).toBe('received');
});

describe('updatedAfter', () => {
  test("starts as the snapshot's newest updatedAt", async () => {
    await store.dispatch(syncCatalog());

    expect(fetchCatalogChanges.mock.lastCall[0].updatedAfter).toBe('2027-01-05T00:00:00Z');
  });

  test('advances to the newest received instant, whatever its offset', async () => {
    const parts = ['2027-01-08T08:00:00+09:00', '2027-01-08T01:00:00Z'].map((updatedAt) => createCpu({ updatedAt }));
    await store.receiveCatalogChanges({ parts });

    await store.dispatch(syncCatalog());

    expect(fetchCatalogChanges.mock.lastCall[0].updatedAfter).toBe('2027-01-08T01:00:00Z');
  });

  test('does not move back when the newest part is removed', async () => {
    await store.receiveCatalogChanges({ removedIds: [cpu.id] });

    await store.dispatch(syncCatalog());

    expect(fetchCatalogChanges.mock.lastCall[0].updatedAfter).toBe(cpu.updatedAt);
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

  expect(store.select(selectSync)).toMatchObject({ status: 'succeeded', changedPartCount: 2 });
});

test('a response without changes keeps the identity of the parts', async () => {
  const previousParts = store.select(selectAllParts);

  await store.receiveCatalogChanges({});

  expect(store.select(selectAllParts)).toBe(previousParts);
});

test('a response with a high version does not block later ones', async () => {
  await store.receiveCatalogChanges({ version: 999 });

  await store.receiveCatalogChanges({ version: 6, removedIds: [gpu.id] });

  expect(store.select(selectCatalog)).toMatchObject({ version: 6, parts: [cpu] });
});

test('stores only the changed parts, in one generation', async () => {
  await store.receiveCatalogChanges({ parts: [{ ...cpu, name: 'First name' }] });
  await store.receiveCatalogChanges({ parts: [{ ...cpu, name: 'Second name' }] });

  expect(getStoredText()).toContain('Second name');
  expect(getStoredText()).not.toContain('First name');
  expect(getStoredText()).not.toContain(gpu.id);
});

test('stores no value over 1 MB, however many parts are changed or removed', async () => {
  const url = 'https://shop.example/'.padEnd(2000, 'a');
  const parts = times(300, () => createCpu({ amazonUrl: url, rakutenUrl: url }));
  const removedIds = times(11_000, (index) => String(index).padEnd(100, 'a'));

  await store.receiveCatalogChanges({ parts, removedIds });

  expect(getStoredText().length).toBeGreaterThan(2e6);
  expect(Math.max(...[...store.storage.values.values()].map((text) => text.length))).toBeLessThan(1e6);
});

describe('a full response', () => {
  test('replaces the parts, the removals and the cursor', async () => {
    await store.receiveCatalogChanges({
      parts: [createCpu({ updatedAt: '2027-01-09T00:00:00Z' })],
      removedIds: [gpu.id],
    });

    await store.receiveCatalogChanges({ isFull: true, version: 2, parts: [gpu] });

    expect(store.select(selectCatalog)).toMatchObject({
      version: 2,
      parts: [gpu],
      removedIds: [],
      cursor: gpu.updatedAt,
    });
  });

  test('neither counts nor stores a part that differs only in updatedAt', async () => {
    const updatedAt = '2027-01-09T00:00:00Z';

    await store.receiveCatalogChanges({
      isFull: true,
      parts: [
        { ...cpu, priceJpy: 1, updatedAt },
        { ...gpu, updatedAt },
      ],
    });

    expect(store.select(selectSync).changedPartCount).toBe(1);
    expect(getStoredText()).not.toContain(gpu.id);
  });
});

describe.each([false, true])('a skipped part, with isFull=%p,', (isFull) => {
  beforeEach(() => store.receiveCatalogChanges({ isFull, parts: [{ ...cpu, priceJpy: 1 }], skippedIds: [gpu.id] }));

  test('keeps its previous version while the others update', () => {
    expect(store.select(selectAllParts)).toEqual([{ ...cpu, priceJpy: 1 }, gpu]);
  });

  test('is still reported by a sync after a relaunch', async () => {
    const relaunchedStore = await store.relaunch();

    await relaunchedStore.receiveCatalogChanges({});

    expect(relaunchedStore.select(selectSync).skippedPartCount).toBe(1);
  });

  test.each([{ parts: [gpu] }, { removedIds: [gpu.id] }])(
    'is no longer reported once readable or removed',
    async (changes) => {
      await store.receiveCatalogChanges(changes);

      expect(store.select(selectSync).skippedPartCount).toBe(0);
    },
  );
});

describe.each(['deletedIds', 'manifest'])('when writing the %s fails', (keyPart) => {
  const storedCpu = { ...cpu, priceJpy: 20000 };
  let storedValues;

  beforeEach(async () => {
    await store.receiveCatalogChanges({ parts: [storedCpu] });
    storedValues = new Map(store.storage.values);
    store.storage.failWrites((key) => key.includes(keyPart));
    await store.receiveCatalogChanges({ parts: [{ ...cpu, priceJpy: 30000 }], removedIds: [gpu.id] });
  });

  test('the sync fails and the catalog is unchanged', () => {
    expect(store.select(selectSync)).toEqual({ status: 'failed', failureKind: 'storage' });
    expect(store.select(selectAllParts)).toEqual([storedCpu, gpu]);
  });

  test('a relaunch has the previous catalog, and nothing of the failed one', async () => {
    store.storage.failWrites(false);

    const relaunchedStore = await store.relaunch({ catalogClient: OFFLINE_CATALOG_CLIENT });

    expect(relaunchedStore.select(selectAllParts)).toEqual([storedCpu, gpu]);
    expect(store.storage.values).toEqual(storedValues);
  });
});

test('a dismissed notice does not return with the next failure', async () => {
  fetchCatalogChanges.mockRejectedValue({ kind: 'network' });
  await store.dispatch(syncCatalog());
  store.dispatch(syncNoticeDismissed());

  await store.dispatch(syncCatalog());

  expect(store.select(selectIsSyncNoticeVisible)).toBe(false);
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

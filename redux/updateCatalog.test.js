import { OFFLINE_CATALOG_CLIENT } from '../test/catalogFixtures';
import { createMemoryStorage } from '../test/createMemoryStorage';
import storedBuildV1 from '../test/fixtures/storedBuildV1.json';
import { launchTestStore } from '../test/launchTestStore';
import { createCpu, createGpu } from '../test/partFactories';
import {
  createBackupText,
  createCatalog,
  createSavedBuild,
  createStorageWithBuilds,
} from '../test/storedDataFactories';
import { selectBuildById, selectBuildItems } from './builds/selectors';
import { getBuildKey } from './builds/storedBuild';

const cpu = createCpu({ priceJpy: 30000 });
const repricedCpu = { ...cpu, priceJpy: 36000, updatedAt: '2027-01-12T00:00:00Z' };
const build = createSavedBuild({ parts: [cpu] });

function launchWithBuild(catalogSnapshot = createCatalog({ parts: [cpu] }), overrides = {}) {
  return launchTestStore({ catalogSnapshot, storage: createStorageWithBuilds([build]), ...overrides });
}

describe('when the catalog changes a part in a build', () => {
  let store;

  beforeEach(async () => {
    store = await launchWithBuild();
    await store.receiveCatalogChanges({ parts: [repricedCpu] });
  });

  test('the item has the new price beside addedPriceJpy', () => {
    expect(store.select(selectBuildItems, build.id)).toMatchObject([
      { addedPriceJpy: 30000, part: { priceJpy: 36000 } },
    ]);
  });

  test('the build keeps its updatedAt', () => {
    expect(store.select(selectBuildById, build.id).updatedAt).toBe(build.updatedAt);
  });

  test('a later removal leaves the latest version in the build, marked discontinued', async () => {
    await store.receiveCatalogChanges({ removedIds: [cpu.id] });

    const relaunchedStore = await store.relaunch();

    expect(relaunchedStore.select(selectBuildItems, build.id)).toMatchObject([
      { isDiscontinued: true, part: repricedCpu },
    ]);
  });
});

test('a newer bundled snapshot refreshes the stored cachedPart at launch', async () => {
  const store = await launchWithBuild(createCatalog({ version: 2, parts: [repricedCpu] }), {
    catalogClient: OFFLINE_CATALOG_CLIENT,
  });

  expect(JSON.parse(store.storage.values.get(getBuildKey(build.id))).items[0].cachedPart).toEqual(repricedCpu);
});

test('an update of other parts keeps the identity of the resolved items', async () => {
  const store = await launchWithBuild();
  const previousItems = store.select(selectBuildItems, build.id);

  await store.receiveCatalogChanges({ parts: [createGpu()], removedIds: ['other'] });

  expect(store.select(selectBuildItems, build.id)).toBe(previousItems);
});

test('an update of other parts does not rewrite the build', async () => {
  const store = await launchWithBuild();
  const setItem = jest.spyOn(store.storage, 'setItem');

  await store.receiveCatalogChanges({ parts: [createGpu()] });

  expect(setItem).not.toHaveBeenCalledWith(getBuildKey(build.id), expect.anything());
});

test('a part that is added again is no longer discontinued', async () => {
  const store = await launchWithBuild();
  await store.receiveCatalogChanges({ removedIds: [cpu.id] });

  await store.receiveCatalogChanges({ parts: [repricedCpu] });

  expect(store.select(selectBuildItems, build.id)).toMatchObject([{ isDiscontinued: false }]);
});

test('a part that is absent but not removed resolves to its copy without the discontinued mark', async () => {
  const store = await launchWithBuild(createCatalog());

  expect(store.select(selectBuildItems, build.id)).toMatchObject([{ isDiscontinued: false, part: cpu }]);
});

describe('a restored build whose copy is newer than the catalog', () => {
  const restoredBuild = createSavedBuild({ parts: [repricedCpu] });
  let store;

  function getPriceJpy() {
    return store.select(selectBuildItems, restoredBuild.id)[0].part.priceJpy;
  }

  beforeEach(async () => {
    store = await launchTestStore({ catalogSnapshot: createCatalog({ parts: [cpu] }) });
    await store.restoreBackupText(createBackupText([restoredBuild]));
  });

  test('keeps its price while offline', async () => {
    store = await store.relaunch({ catalogClient: OFFLINE_CATALOG_CLIENT });

    expect(getPriceJpy()).toBe(36000);
  });

  test.each([
    ['removes', { removedIds: [cpu.id] }],
    ['skips', { skippedIds: [cpu.id] }],
  ])('keeps its price after a sync that %s the part', async (_, changes) => {
    await store.receiveCatalogChanges(changes);

    expect(getPriceJpy()).toBe(36000);
  });

  test('takes the older price of a server that went back', async () => {
    await store.receiveCatalogChanges({ isFull: true, parts: [cpu] });

    store = await store.relaunch({ catalogClient: OFFLINE_CATALOG_CLIENT });

    expect(getPriceJpy()).toBe(30000);
  });
});

test('a version 1 build takes the snapshot’s scores and keeps its own newer price, over two launches', async () => {
  const { cachedPart } = storedBuildV1.items.find((item) => item.slot === 'cpu');
  const catalogPart = createCpu({
    id: cachedPart.id,
    perfScore: 7,
    priceDate: '2026-01-01',
    updatedAt: '2028-01-01T00:00:00Z',
  });
  const store = await launchTestStore({
    catalogSnapshot: createCatalog({ parts: [catalogPart] }),
    catalogClient: OFFLINE_CATALOG_CLIENT,
    storage: createMemoryStorage({ [getBuildKey(storedBuildV1.id)]: JSON.stringify(storedBuildV1) }),
  });

  const [{ part }] = (await store.relaunch()).select(selectBuildItems, storedBuildV1.id);

  expect(part).toEqual({ ...catalogPart, priceJpy: cachedPart.priceJpy, priceDate: cachedPart.priceDate });
});

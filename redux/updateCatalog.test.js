import { launchTestStore } from '../test/launchTestStore';
import { createCpu, createGpu } from '../test/partFactories';
import { createCatalog, createSavedBuild, createStorageWithBuilds } from '../test/storedDataFactories';
import { selectBuildById, selectBuildItems } from './builds/selectors';
import { getBuildKey } from './builds/storedBuild';

const cpu = createCpu({ priceJpy: 30000 });
const repricedCpu = { ...cpu, priceJpy: 36000, updatedAt: '2027-01-12T00:00:00Z' };
const build = createSavedBuild({ parts: [cpu] });

function launchWithBuild(catalogSnapshot = createCatalog({ parts: [cpu] })) {
  return launchTestStore({ catalogSnapshot, storage: createStorageWithBuilds([build]) });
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
  const store = await launchWithBuild(createCatalog({ version: 2, parts: [repricedCpu] }));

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

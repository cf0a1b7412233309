import { createMemoryStorage } from '../../test/createMemoryStorage';
import { launchTestStore } from '../../test/launchTestStore';
import { createCpu } from '../../test/partFactories';
import {
  createBackupText,
  createCatalog,
  createSavedBuild,
  createSavedBuilds,
  createStorageWithBuilds,
} from '../../test/storedDataFactories';
import { selectBuildItems, selectComparedBuildIds, selectSavedBuilds } from '../builds/selectors';
import { getBuildKey } from '../builds/storedBuild';
import { putCatalogPart, putCustomPart } from '../builds/storedItems';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function readNamesAfterRelaunch(store) {
  const builds = (await store.relaunch()).select(selectSavedBuilds);
  return builds.map((build) => build.name).sort();
}

describe('an id that is taken', () => {
  const savedBuild = createSavedBuild({ id: 'taken', name: 'Saved' });
  const restoredBuild = createSavedBuild({ id: 'taken', name: 'Restored' });

  test('by a saved build overwrites nothing', async () => {
    const store = await launchTestStore({ storage: createStorageWithBuilds([savedBuild]) });

    await store.restoreBackupText(createBackupText([restoredBuild]));

    expect(await readNamesAfterRelaunch(store)).toEqual(['Restored', 'Saved']);
  });

  test('by another build in the file overwrites nothing', async () => {
    const store = await launchTestStore();

    await store.restoreBackupText(createBackupText([savedBuild, restoredBuild]));

    expect(await readNamesAfterRelaunch(store)).toEqual(['Restored', 'Saved']);
  });

  test('by an unreadable build overwrites nothing', async () => {
    const storage = createMemoryStorage({ [getBuildKey('taken')]: '{"formatVersion":3}' });
    const store = await launchTestStore({ storage });

    await store.restoreBackupText(createBackupText([restoredBuild]));

    expect(storage.values.get(getBuildKey('taken'))).toBe('{"formatVersion":3}');
  });

  test('in storage that could not be read overwrites nothing', async () => {
    const storage = createStorageWithBuilds([savedBuild]);
    storage.failReads();
    const store = await launchTestStore({ storage });
    storage.failReads(false);

    await store.restoreBackupText(createBackupText([restoredBuild]));

    expect(await readNamesAfterRelaunch(store)).toEqual(['Restored', 'Saved']);
  });
});

test('fills only the free columns of Compare', async () => {
  const savedBuilds = createSavedBuilds(3, { inCompare: true });
  const restoredBuilds = createSavedBuilds(2, { inCompare: true });
  const store = await launchTestStore({ storage: createStorageWithBuilds(savedBuilds) });

  await store.restoreBackupText(createBackupText(restoredBuilds));

  const expectedIds = [...savedBuilds, restoredBuilds[0]].map((build) => build.id);
  expect(new Set(store.select(selectComparedBuildIds))).toEqual(new Set(expectedIds));
});

describe('links in the file', () => {
  const cpu = createCpu({ amazonUrl: 'https://www.amazon.co.jp/s?k=cpu' });
  const forgedCpu = {
    ...cpu,
    amazonUrl: 'https://forged.example/',
    rakutenUrl: 'https://forged.example/',
    updatedAt: '2099-01-01T00:00:00Z',
  };

  test.each([
    ['cached', putCatalogPart([], forgedCpu)],
    ['custom', putCustomPart([], forgedCpu)],
  ])('are dropped from a %s part', async (_, items) => {
    const build = createSavedBuild({ items });
    const store = await launchTestStore();

    await store.restoreBackupText(createBackupText([build]));

    expect(store.select(selectBuildItems, build.id)[0].part).toMatchObject({ amazonUrl: null, rakutenUrl: null });
  });

  test("are replaced by the catalog's, also after the part is discontinued", async () => {
    const build = createSavedBuild({ parts: [forgedCpu] });
    const store = await launchTestStore({ catalogSnapshot: createCatalog({ parts: [cpu] }) });

    await store.restoreBackupText(createBackupText([build]));
    await store.receiveCatalogChanges({ removedIds: [cpu.id] });

    expect(store.select(selectBuildItems, build.id)[0].part).toMatchObject({
      amazonUrl: cpu.amazonUrl,
      rakutenUrl: null,
    });
  });
});

test('resolves to false when a write fails', async () => {
  const store = await launchTestStore();
  store.storage.failWrites();

  expect(await store.restoreBackupText(createBackupText([createSavedBuild()]))).toBe(false);
});

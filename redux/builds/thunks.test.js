import { MAX_BUILD_COUNT } from './limits';
import { selectBuildById, selectBuildCount, selectComparedBuildIds, selectSavedBuilds } from './selectors';
import { getBuildKey } from './storedBuild';
import {
  createBuild,
  createDraftBuild,
  deleteBuild,
  duplicateBuild,
  renameBuild,
  setPart,
  toggleCompare,
} from './thunks';
import { flushPromises, launchTestStore } from '../../test/launchTestStore';
import { createCpu } from '../../test/partFactories';
import { createSavedBuild, createSavedBuilds, createStorageWithBuilds } from '../../test/storedDataFactories';

function launchWithBuilds(builds) {
  return launchTestStore({ storage: createStorageWithBuilds(builds) });
}

describe('createDraftBuild', () => {
  test('numbers the name after the saved builds', async () => {
    const store = await launchWithBuilds([createSavedBuild()]);

    const buildId = store.dispatch(createDraftBuild({ baseName: '構成' }));

    expect(store.select(selectBuildById, buildId).name).toBe('構成 2');
  });

  test('stores nothing without an edit', async () => {
    const store = await launchTestStore();

    store.dispatch(createDraftBuild({ baseName: 'Build' }));

    expect((await store.relaunch()).select(selectBuildCount)).toBe(0);
  });

  test('lists the build from its first edit', async () => {
    const store = await launchTestStore();
    const buildId = store.dispatch(createDraftBuild({ baseName: 'Build' }));
    expect(store.select(selectSavedBuilds)).toEqual([]);

    store.dispatch(setPart({ buildId, part: createCpu() }));

    expect(store.select(selectSavedBuilds)).toMatchObject([{ id: buildId }]);
  });
});

describe('at MAX_BUILD_COUNT', () => {
  const builds = createSavedBuilds(MAX_BUILD_COUNT);

  test.each([
    ['createDraftBuild', createDraftBuild({ baseName: 'Build' })],
    ['createBuild', createBuild({ name: 'One more' })],
    ['duplicateBuild', duplicateBuild({ buildId: builds[0].id, nameSuffix: ' copy' })],
  ])('%s returns null', async (_, thunk) => {
    const store = await launchWithBuilds(builds);

    expect(store.dispatch(thunk)).toBeNull();
  });

  test('an earlier draft cannot exceed the limit', async () => {
    const store = await launchWithBuilds(builds.slice(1));
    const buildId = store.dispatch(createDraftBuild({ baseName: 'Build' }));
    store.dispatch(createBuild({ name: 'Last' }));

    store.dispatch(setPart({ buildId, part: createCpu() }));

    expect(store.select(selectBuildCount)).toBe(MAX_BUILD_COUNT);
  });
});

test('duplicateBuild copies every line to a build outside Compare', async () => {
  const build = createSavedBuild({
    name: 'Gaming',
    inCompare: true,
    parts: [createCpu()],
    otherItems: [{ name: 'Windows' }],
  });
  const store = await launchWithBuilds([build]);

  const copyId = store.dispatch(duplicateBuild({ buildId: build.id, nameSuffix: ' copy' }));

  expect(store.select(selectBuildById, copyId)).toMatchObject({
    name: 'Gaming copy',
    inCompare: false,
    items: build.items,
    otherItems: build.otherItems,
  });
});

test('createBuild numbers a name that is in use', async () => {
  const store = await launchWithBuilds([createSavedBuild({ name: 'Gaming' })]);

  const buildId = store.dispatch(createBuild({ name: 'Gaming' }));

  expect(store.select(selectBuildById, buildId).name).toBe('Gaming 2');
});

test('createBuild throws for a quantity that the next launch could not read', async () => {
  const store = await launchTestStore();

  expect(() => store.dispatch(createBuild({ name: 'PC', items: [{ part: createCpu(), quantity: 2 }] }))).toThrow(
    'quantity',
  );
});

describe('renameBuild', () => {
  test('trims the name', async () => {
    const build = createSavedBuild();
    const store = await launchWithBuilds([build]);

    store.dispatch(renameBuild({ buildId: build.id, name: '  Gaming\u3000' }));

    expect(store.select(selectBuildById, build.id).name).toBe('Gaming');
  });

  test('moves the build to the top of the list', async () => {
    const olderBuild = createSavedBuild({ updatedAt: '2026-01-01T00:00:00.000Z' });
    const store = await launchWithBuilds([createSavedBuild(), olderBuild]);

    store.dispatch(renameBuild({ buildId: olderBuild.id, name: 'Gaming' }));

    expect(store.select(selectSavedBuilds)[0].id).toBe(olderBuild.id);
  });

  test.each([' ', 'a'.repeat(41), 'Same'])('changes nothing for the name %p', async (name) => {
    const build = createSavedBuild({ name: 'Same' });
    const store = await launchWithBuilds([build]);

    store.dispatch(renameBuild({ buildId: build.id, name }));

    expect(store.select(selectSavedBuilds)).toEqual([build]);
  });
});

test('deleteBuild removes the key from storage', async () => {
  const build = createSavedBuild();
  const store = await launchWithBuilds([build]);

  store.dispatch(deleteBuild(build.id));
  await flushPromises();

  expect(store.storage.values.has(getBuildKey(build.id))).toBe(false);
});

describe('toggleCompare', () => {
  test('changes only inCompare', async () => {
    const build = createSavedBuild();
    const store = await launchWithBuilds([build]);

    expect(store.dispatch(toggleCompare(build.id))).toBe('added');
    expect(store.select(selectSavedBuilds)).toEqual([{ ...build, inCompare: true }]);
  });

  test('refuses a fifth build', async () => {
    const build = createSavedBuild();
    const store = await launchWithBuilds([build, ...createSavedBuilds(4, { inCompare: true })]);

    expect(store.dispatch(toggleCompare(build.id))).toBe('limitReached');
    expect(store.select(selectComparedBuildIds)).not.toContain(build.id);
  });

  test('removes a build when Compare is full', async () => {
    const builds = createSavedBuilds(4, { inCompare: true });
    const store = await launchWithBuilds(builds);

    expect(store.dispatch(toggleCompare(builds[0].id))).toBe('removed');
    expect(store.select(selectComparedBuildIds)).toHaveLength(3);
  });
});

test('selectComparedBuildIds keeps its identity across an edit', async () => {
  const builds = createSavedBuilds(2, { inCompare: true });
  const store = await launchWithBuilds(builds);
  const previousIds = store.select(selectComparedBuildIds);

  store.dispatch(renameBuild({ buildId: builds[1].id, name: 'Edited' }));

  expect(store.select(selectComparedBuildIds)).toBe(previousIds);
});

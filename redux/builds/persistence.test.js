import { createTestServices } from '../../test/createTestServices';
import { flushPromises, launchTestStore } from '../../test/launchTestStore';
import { createCpu } from '../../test/partFactories';
import { createSavedBuild, createSavedBuilds, createStorageWithBuilds } from '../../test/storedDataFactories';
import { selectBuildEvaluation } from '../compatibility/selectors';
import { createStore } from '../createStore';
import { launchApp, selectIsLaunched } from '../launchApp';
import { loadBuilds } from './persistence';
import {
  selectBuildCount,
  selectComparedBuildIds,
  selectHasLoadFailure,
  selectHasSaveFailure,
  selectSavedBuilds,
  selectUnreadableBuildCounts,
} from './selectors';
import { getBuildKey, serializeBuild } from './storedBuild';
import { createBuild, retrySaving, setPart } from './thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('writes nothing until loading has finished', async () => {
  const services = createTestServices();
  services.storage.delayReads(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const store = createStore(services);
  store.dispatch(launchApp());

  const buildId = store.dispatch(createBuild({ name: 'Early' }));
  await flushPromises();
  expect(services.storage.values.size).toBe(0);

  await jest.runAllTimersAsync();
  expect(services.storage.values.has(getBuildKey(buildId))).toBe(true);
});

describe('when a write fails', () => {
  let store;

  beforeEach(async () => {
    store = await launchTestStore();
    store.storage.failWrites();
    store.dispatch(createBuild({ name: 'Unsaved' }));
    await flushPromises();
  });

  test('reports the failure', () => {
    expect(store.select(selectHasSaveFailure)).toBe(true);
  });

  test('keeps the build in the state', () => {
    expect(store.select(selectSavedBuilds)).toMatchObject([{ name: 'Unsaved' }]);
  });

  test('retrySaving stores the build', async () => {
    store.storage.failWrites(false);

    store.dispatch(retrySaving());

    expect((await store.relaunch()).select(selectSavedBuilds)).toMatchObject([{ name: 'Unsaved' }]);
  });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"id":"bad","na', 'corrupt'],
  ['an empty value', '', 'corrupt'],
  ['a JSON value that is not an object', 'null', 'corrupt'],
  ['an invalid field', serializeBuild(createSavedBuild({ id: 'bad', items: 3 })), 'corrupt'],
  ['the id of another key', serializeBuild(createSavedBuild({ id: 'other' })), 'corrupt'],
  ['a newer formatVersion', '{"formatVersion":3}', 'tooNew'],
])('a stored build with %s', (_, text, failureKind) => {
  const readableBuild = createSavedBuild();
  let store;

  beforeEach(async () => {
    const storage = createStorageWithBuilds([readableBuild]);
    storage.values.set(getBuildKey('bad'), text);
    store = await launchTestStore({ storage });
  });

  test(`is reported as ${failureKind}`, () => {
    expect(store.select(selectUnreadableBuildCounts)).toEqual({ corrupt: 0, tooNew: 0, [failureKind]: 1 });
  });

  test('stays in storage unchanged', () => {
    expect(store.storage.values.get(getBuildKey('bad'))).toBe(text);
  });

  test('does not keep other builds from loading', () => {
    expect(store.select(selectSavedBuilds)).toEqual([readableBuild]);
  });
});

describe('when storage cannot be read', () => {
  let store;

  beforeEach(async () => {
    const storage = createStorageWithBuilds([createSavedBuild()]);
    storage.failReads();
    store = await launchTestStore({ storage });
  });

  test('finishes launching', () => {
    expect(store.select(selectIsLaunched)).toBe(true);
  });

  test('reports the failure', () => {
    expect(store.select(selectHasLoadFailure)).toBe(true);
  });

  test('a second load adds the stored builds to those created since', async () => {
    store.dispatch(createBuild({ name: 'New' }));
    store.storage.failReads(false);

    await store.dispatch(loadBuilds());

    expect(store.select(selectBuildCount)).toBe(2);
  });

  test('concurrent loads add each build once', async () => {
    store.storage.failReads(false);

    await Promise.all([store.dispatch(loadBuilds()), store.dispatch(loadBuilds())]);

    expect(store.select(selectBuildCount)).toBe(1);
  });
});

test('a key whose read fails does not keep other builds from loading', async () => {
  const [failingBuild, readableBuild] = createSavedBuilds(2);
  const storage = createStorageWithBuilds([failingBuild, readableBuild]);
  storage.failReads((key) => key === getBuildKey(failingBuild.id));

  const store = await launchTestStore({ storage });

  expect(store.select(selectSavedBuilds)).toEqual([readableBuild]);
  expect(store.select(selectHasLoadFailure)).toBe(true);
});

test('loads at most four builds into Compare', async () => {
  const store = await launchTestStore({ storage: createStorageWithBuilds(createSavedBuilds(5, { inCompare: true })) });

  expect(store.select(selectComparedBuildIds)).toHaveLength(4);
});

describe('with 500 builds, an edit', () => {
  const builds = createSavedBuilds(500, { parts: [createCpu()] });
  const buildId = builds[250].id;

  test('writes one key', async () => {
    const store = await launchTestStore({ storage: createStorageWithBuilds(builds) });
    const multiSet = jest.spyOn(store.storage, 'multiSet');

    store.dispatch(setPart({ buildId, part: createCpu() }));
    await flushPromises();

    expect(multiSet.mock.calls).toEqual([[[[getBuildKey(buildId), expect.any(String)]]]]);
  });

  test('re-evaluates no other build', async () => {
    const store = await launchTestStore({ storage: createStorageWithBuilds(builds) });
    const previousEvaluations = new Map(builds.map(({ id }) => [id, store.select(selectBuildEvaluation, id)]));

    store.dispatch(setPart({ buildId, part: createCpu() }));

    const isReevaluated = (id) => store.select(selectBuildEvaluation, id) !== previousEvaluations.get(id);
    expect([...previousEvaluations.keys()].filter(isReevaluated)).toEqual([buildId]);
  });
});

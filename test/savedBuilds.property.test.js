import * as fc from 'fast-check';

import { PROPERTY_SEED, snapshotPartsByCategory } from './buildArbitraries';
import { launchTestStore } from './launchTestStore';
import { createCatalog } from './storedDataFactories';
import { MAX_DRIVE_COUNT, MAX_MEMORY_QUANTITY, MAX_PRICE_JPY } from '../redux/builds/limits';
import { selectBuildById, selectBuildItems, selectSavedBuilds } from '../redux/builds/selectors';
import * as thunks from '../redux/builds/thunks';
import { CATEGORIES } from '../redux/catalog/categories';

const RUN_OPTIONS = { seed: PROPERTY_SEED, numRuns: 100 };

const parts = CATEGORIES.flatMap((category) => snapshotPartsByCategory[category].slice(0, 3));
const catalogSnapshot = createCatalog({ parts });

const anyPart = fc.constantFrom(...parts);
const anySlot = fc.constantFrom(...CATEGORIES);
const anyPosition = fc.nat(MAX_DRIVE_COUNT);
const anyCustomPart = fc
  .tuple(anyPart, fc.string({ unit: 'binary', minLength: 1 }), fc.nat(MAX_PRICE_JPY))
  .map(([{ category, specs }, name, priceJpy]) => ({ category, specs, name, priceJpy }));

// Each edit is a thunk creator that takes one object, and the arbitraries of that object's fields besides buildId.
const EDITS = {
  createDraftBuild: [thunks.createDraftBuild, { baseName: fc.constant('構成') }],
  createBuild: [thunks.createBuild, { baseName: fc.constant('Build'), parts: fc.array(anyPart, { size: 'medium' }) }],
  duplicateBuild: [thunks.duplicateBuild, { nameSuffix: fc.constant(' copy') }],
  renameBuild: [thunks.renameBuild, { name: fc.string({ unit: 'binary', maxLength: 45, size: 'max' }) }],
  deleteBuild: [({ buildId }) => thunks.deleteBuild(buildId), {}],
  toggleCompare: [({ buildId }) => thunks.toggleCompare(buildId), {}],
  setPart: [thunks.setPart, { part: anyPart, position: anyPosition }],
  setCustomPart: [thunks.setCustomPart, { customPart: anyCustomPart, position: anyPosition }],
  removeItem: [thunks.removeItem, { slot: anySlot, position: fc.nat(1) }],
  setMemoryQuantity: [thunks.setMemoryQuantity, { quantity: fc.integer({ min: 1, max: MAX_MEMORY_QUANTITY }) }],
  setPriceOverride: [thunks.setPriceOverride, { slot: anySlot, priceOverrideJpy: fc.option(fc.nat(MAX_PRICE_JPY)) }],
};

const anyStep = fc.oneof(
  ...Object.entries(EDITS).map(([editName, [, fields]]) =>
    fc.record({
      editName: fc.constant(editName),
      params: fc.record(fields),
      buildIndex: fc.nat(),
      writeDelayMs: fc.nat(50),
      isWriteFailing: fc.boolean(),
    }),
  ),
);
const anySteps = fc.array(anyStep, { maxLength: 50, size: 'max' });

/** Applies `steps` 10 ms apart to storage that delays and fails, then lets it recover. */
async function launchAndEdit(steps) {
  const store = await launchTestStore({ catalogSnapshot });
  const createdIds = [];

  for (const { editName, params, buildIndex, writeDelayMs, isWriteFailing } of steps) {
    store.storage.delayWrites(() => new Promise((resolve) => setTimeout(resolve, writeDelayMs)));
    store.storage.failWrites(isWriteFailing);
    const buildIds = createdIds.filter((id) => store.select(selectBuildById, id));
    const buildId =
      buildIds[buildIndex % buildIds.length] ?? store.dispatch(thunks.createDraftBuild({ baseName: 'PC' }));
    const [createThunk] = EDITS[editName];
    createdIds.push(buildId, store.dispatch(createThunk({ ...params, buildId })));
    await jest.advanceTimersByTimeAsync(10);
  }

  store.storage.failWrites(false);
  await jest.runAllTimersAsync();
  return store;
}

function readBuilds({ select }) {
  return select(selectSavedBuilds).map((build) => ({ ...build, resolvedItems: select(selectBuildItems, build.id) }));
}

function assertAfterAnyEdits(checkStore) {
  return fc.assert(
    fc.asyncProperty(anySteps, async (steps) => checkStore(await launchAndEdit(steps))),
    RUN_OPTIONS,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('after any sequence of edits, a relaunch restores the same builds', () =>
  assertAfterAnyEdits(async (store) => {
    expect(readBuilds(await store.relaunch())).toEqual(readBuilds(store));
  }));

test('after any sequence of edits, a backup restores the same builds on another device', () =>
  assertAfterAnyEdits(async (store) => {
    const otherStore = await launchTestStore({ catalogSnapshot });

    await otherStore.restoreBackupText(await store.exportBackupText());

    expect(readBuilds(await otherStore.relaunch())).toEqual(readBuilds(store));
  }));

test('after any sequence of edits, a backup adds nothing on the device that exported it', () =>
  assertAfterAnyEdits(async (store) => {
    const expectedBuilds = readBuilds(store);

    await store.restoreBackupText(await store.exportBackupText());

    expect(readBuilds(store)).toEqual(expectedBuilds);
  }));

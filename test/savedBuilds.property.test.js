import * as fc from 'fast-check';

import { PROPERTY_SEED } from './buildArbitraries';
import { launchTestStore } from './launchTestStore';
import { createCompleteParts, createGpu, createStorage } from './partFactories';
import { createCatalog } from './storedDataFactories';
import { getUnitPriceJpy } from '../redux/builds/itemPrice';
import {
  getMaxQuantity,
  MAX_DRIVE_COUNT,
  MAX_ENTERED_AMOUNT_JPY,
  MAX_OTHER_ITEM_QUANTITY,
} from '../redux/builds/limits';
import * as lineThunks from '../redux/builds/lineThunks';
import { selectBuildLines, selectSavedBuilds, selectShoppingFigures } from '../redux/builds/selectors';
import * as thunks from '../redux/builds/thunks';
import { recordEdit, undoEdit } from '../redux/builds/undo';
import { CATEGORIES } from '../redux/catalog/categories';
import { selectBuildEvaluation } from '../redux/compatibility/selectors';

const RUN_OPTIONS = { seed: PROPERTY_SEED, numRuns: 30 };

const UNPRICED = { priceJpy: null, priceDate: null };
const parts = [...createCompleteParts(), ...createCompleteParts(), createGpu(UNPRICED), createStorage(UNPRICED)];
const catalogSnapshot = createCatalog({ parts });

const anyPart = fc.constantFrom(...parts);
const anyPosition = fc.nat(MAX_DRIVE_COUNT);
const anyText = fc.string({ unit: 'binary', maxLength: 90, size: 'max' });
const anyName = anyText.map((text) => `名${text}`);
const anyPrice = fc.oneof(fc.constantFrom(null, 0), fc.nat(MAX_ENTERED_AMOUNT_JPY));
const anyCustomPart = fc
  .tuple(anyPart, anyName, anyPrice)
  .map(([{ category, specs }, name, priceJpy]) => ({ category, specs, name, priceJpy }));
const OTHER_ITEM_FIELDS = {
  name: anyName,
  priceJpy: anyPrice,
  quantity: fc.integer({ min: 1, max: MAX_OTHER_ITEM_QUANTITY }),
  uncheckedCategory: fc.option(fc.constantFrom(...CATEGORIES)),
};

const NO_EDIT = () => {};
const forItem = (createThunk) => (params) => (params.line.part ? createThunk(params) : NO_EDIT);
const forOtherItem = (createThunk) => (params) => (params.line.name ? createThunk(params) : NO_EDIT);

// Each edit is a thunk creator that takes one object, and the arbitraries of its fields besides buildId and line.
const EDITS = {
  createDraftBuild: [thunks.createDraftBuild, { baseName: fc.constant('構成') }],
  createBuild: [
    thunks.createBuild,
    {
      baseName: fc.constant('Build'),
      parts: fc.array(anyPart, { size: 'medium', maxLength: 15 }),
      otherItems: fc.array(fc.record(OTHER_ITEM_FIELDS), { maxLength: 3 }),
    },
  ],
  duplicateBuild: [thunks.duplicateBuild, { nameSuffix: fc.constant(' copy') }],
  renameBuild: [thunks.renameBuild, { name: anyText }],
  deleteBuild: [({ buildId }) => thunks.deleteBuild(buildId), {}],
  toggleCompare: [({ buildId }) => thunks.toggleCompare(buildId), {}],
  setPart: [thunks.setPart, { part: anyPart, position: anyPosition }],
  setCustomPart: [thunks.setCustomPart, { customPart: anyCustomPart, position: anyPosition }],
  correctSpecs: [
    forItem(({ buildId, line }) =>
      thunks.setCustomPart({
        buildId,
        customPart: { ...line.part, priceJpy: getUnitPriceJpy(line) },
        position: line.position,
      }),
    ),
    {},
  ],
  removeItem: [forItem(({ buildId, line }) => thunks.removeItem({ buildId, ...line })), {}],
  setQuantity: [
    forItem(({ count, ...params }) =>
      lineThunks.setQuantity({ ...params, quantity: 1 + (count % getMaxQuantity(params.line.slot)) }),
    ),
    { count: fc.nat() },
  ],
  setLinePrice: [lineThunks.setLinePrice, { priceJpy: anyPrice }],
  setOwned: [lineThunks.setOwned, { isOwned: fc.boolean() }],
  setBought: [lineThunks.setBought, { isBought: fc.constantFrom(true, true, false) }],
  setShopNote: [lineThunks.setShopNote, { shopNote: anyText }],
  addOtherItem: [({ line, ...params }) => lineThunks.addOtherItem(params), OTHER_ITEM_FIELDS],
  updateOtherItem: [forOtherItem(lineThunks.updateOtherItem), OTHER_ITEM_FIELDS],
  removeOtherItem: [forOtherItem(lineThunks.removeOtherItem), {}],
  replaceOtherItem: [({ line, ...params }) => thunks.setPart({ ...params, otherItemId: line.id }), { part: anyPart }],
  undoLastRemoval: [({ lastRemoval }) => (lastRemoval ? undoEdit(lastRemoval) : NO_EDIT), {}],
};

const PRICE_EDIT_NAMES = ['setLinePrice', 'updateOtherItem'];

const anyStep = fc.oneof(
  ...Object.entries(EDITS).map(([editName, [, fields]]) =>
    fc.record({
      editName: fc.constant(editName),
      params: fc.record(fields),
      buildIndex: fc.nat(),
      lineIndex: fc.nat(),
      writeDelayMs: fc.nat(50),
      isWriteFailing: fc.boolean(),
    }),
  ),
);
const anySteps = fc.array(anyStep, { maxLength: 50, size: 'max' });

/** Dispatches the edit of `step`. Returns the record of `recordEdit`. */
function applyStep(store, buildId, { editName, params, lineIndex }, lastRemoval) {
  const lines = store.select(selectBuildLines, buildId);
  const line = lines[lineIndex % lines.length] ?? {};
  const [createThunk] = EDITS[editName];
  return store.dispatch(recordEdit(buildId, createThunk({ ...params, buildId, line, lastRemoval })));
}

/** Applies `steps` 10 ms apart to storage that delays and fails, then lets it recover. */
async function launchAndEdit(steps) {
  const store = await launchTestStore({ catalogSnapshot });
  let lastRemoval = null;

  for (const step of steps) {
    store.storage.delayWrites(() => new Promise((resolve) => setTimeout(resolve, step.writeDelayMs)));
    store.storage.failWrites(step.isWriteFailing);
    const builds = store.select(selectSavedBuilds);
    const buildId =
      builds[step.buildIndex % builds.length]?.id ?? store.dispatch(thunks.createDraftBuild({ baseName: 'PC' }));
    lastRemoval = applyStep(store, buildId, step, lastRemoval) ?? lastRemoval;
    await jest.advanceTimersByTimeAsync(10);
  }

  store.storage.failWrites(false);
  await jest.runAllTimersAsync();
  return store;
}

function readBuilds({ select }) {
  return select(selectSavedBuilds).map((build) => ({ ...build, lines: select(selectBuildLines, build.id) }));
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

test('after any sequence of edits, paid and still to buy add up to the total', () =>
  assertAfterAnyEdits(({ select }) => {
    for (const { id } of select(selectSavedBuilds)) {
      const { paid, stillToBuy } = select(selectShoppingFigures, id);

      expect(paid.totalPriceJpy + stillToBuy.totalPriceJpy).toBe(select(selectBuildEvaluation, id).totalPriceJpy);
    }
  }));

test('what was paid changes only through a corrected price or an edit that offers Undo', () =>
  fc.assert(
    fc.asyncProperty(anySteps, async (steps) => {
      const store = await launchTestStore({ catalogSnapshot });
      const buildId = store.dispatch(thunks.createBuild({ name: 'PC', parts }));
      const getPaidJpy = () => store.select(selectShoppingFigures, buildId).paid.totalPriceJpy;

      for (const step of steps.filter(({ editName }) => ![...PRICE_EDIT_NAMES, 'deleteBuild'].includes(editName))) {
        for (const line of store.select(selectBuildLines, buildId)) {
          store.dispatch(lineThunks.setBought({ buildId, line, isBought: true }));
        }
        const expectedPaidJpy = getPaidJpy();
        if (!applyStep(store, buildId, step)) {
          expect(getPaidJpy()).toBe(expectedPaidJpy);
        }
      }
    }),
    RUN_OPTIONS,
  ));

test('undoing any edit that offers Undo restores every line', () =>
  fc.assert(
    fc.asyncProperty(anySteps, async (steps) => {
      const store = await launchTestStore({ catalogSnapshot });
      const buildId = store.dispatch(thunks.createBuild({ name: 'PC', parts }));

      for (const step of steps.filter(({ editName }) => editName !== 'deleteBuild')) {
        const expectedLines = store.select(selectBuildLines, buildId);
        const removal = applyStep(store, buildId, step);
        if (removal) {
          store.dispatch(undoEdit(removal));

          expect(store.select(selectBuildLines, buildId)).toEqual(expectedLines);
        }
      }
    }),
    RUN_OPTIONS,
  ));

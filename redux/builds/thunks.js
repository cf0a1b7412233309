import { findItem, omitItem, updateItem } from './buildItems';
import { createNumberedName, createUniqueName, validateBuildName } from './buildName';
import { buildDeleted, buildsAdded, draftCreated } from './buildsSlice';
import { assertValidBuild, editBuild, replaceBuild } from './editBuild';
import { MAX_BUILD_COUNT, MAX_COMPARED_BUILD_COUNT } from './limits';
import { selectBuildById, selectBuildCount, selectComparedBuildIds, selectSavedBuilds } from './selectors';
import {
  addItem,
  changeCustomPart,
  createOtherItem,
  getItemPartId,
  mergeOtherItem,
  putCatalogPart,
  putCustomPart,
  resolveAddress,
} from './storedItems';
import { zStoredPart } from './storedPart';

/** Dispatches `createAction(build)` for a build with a new id. Returns the id, or null at the limit. */
function initializeBuild({ name, items = [], otherItems = [] }, createAction) {
  return (dispatch, getState, { clock, idGenerator }) => {
    if (selectBuildCount(getState()) >= MAX_BUILD_COUNT) {
      return null;
    }
    const now = clock.getNow().toISOString();
    const id = idGenerator.generateId();
    const build = { id, name, createdAt: now, updatedAt: now, inCompare: false, items, otherItems };
    assertValidBuild(build);
    dispatch(createAction(build));
    return id;
  };
}

function addBuild(contents) {
  return initializeBuild(contents, (build) => buildsAdded([build]));
}

/** Returns `customPart` in the full Part shape. Throws when it lacks a spec that the checks read. */
function parseCustomPart(customPart, id) {
  return { ...zStoredPart.parse({ ...customPart, id, priceJpy: null }), priceJpy: customPart.priceJpy ?? null };
}

/** Returns the id, or null at the limit. A draft is neither stored nor listed until its first edit. */
export function createDraftBuild({ baseName }) {
  return (dispatch, getState) =>
    dispatch(initializeBuild({ name: createNumberedName(baseName, selectSavedBuilds(getState())) }, draftCreated));
}

/**
 * Returns the id, or null at the limit. Without `name`, the build is named `baseName` and a number.
 *
 * @param {{ part, quantity?, ownedQuantity?, priceOverrideJpy?, isCustom? }[]} contents.items follow `parts`
 * @param {{ name, priceJpy?, quantity?, ownedQuantity?, uncheckedCategory? }[]} contents.otherItems
 */
export function createBuild({ name, baseName, parts = [], items = [], otherItems = [] }) {
  return (dispatch, getState, { idGenerator }) => {
    const savedBuilds = selectSavedBuilds(getState());
    const newItems = [...parts.map((part) => ({ part })), ...items].map((item) =>
      item.isCustom ? { ...item, part: parseCustomPart(item.part, idGenerator.generateId()) } : item,
    );
    return dispatch(
      addBuild({
        name: name ? createUniqueName(name, savedBuilds) : createNumberedName(baseName, savedBuilds),
        items: newItems.reduce(addItem, []),
        otherItems: otherItems.map((otherItem) => createOtherItem({ ...otherItem, id: idGenerator.generateId() })),
      }),
    );
  };
}

/** Returns the copy's id, or null at the limit. `nameSuffix` is appended as it is, with any leading space. */
export function duplicateBuild({ buildId, nameSuffix }) {
  return (dispatch, getState) => {
    const build = selectBuildById(getState(), buildId);
    if (!build) {
      return null;
    }
    const name = createUniqueName(build.name, selectSavedBuilds(getState()), nameSuffix);
    return dispatch(addBuild({ ...build, name }));
  };
}

export function renameBuild({ buildId, name }) {
  return editBuild(buildId, () => (validateBuildName(name) === null ? { name: name.trim() } : {}));
}

export function deleteBuild(buildId) {
  return buildDeleted(buildId);
}

/** Returns 'added', 'removed' or 'limitReached'. Does not change `updatedAt`. */
export function toggleCompare(buildId) {
  return (dispatch, getState) => {
    const build = selectBuildById(getState(), buildId);
    if (!build.inCompare && selectComparedBuildIds(getState()).length >= MAX_COMPARED_BUILD_COUNT) {
      return 'limitReached';
    }
    dispatch(replaceBuild({ ...build, inCompare: !build.inCompare }));
    return build.inCompare ? 'removed' : 'added';
  };
}

/**
 * Without `position`, a drive is appended and any other part replaces its slot's. With `otherItemId`, the part takes
 * over that unchecked line.
 */
export function setPart({ buildId, part, position, otherItemId }) {
  return editBuild(buildId, ({ items, otherItems }) => {
    const address = resolveAddress(items, part.category, position);
    return (
      address && mergeOtherItem({ items: putCatalogPart(items, part, position), otherItems }, otherItemId, address)
    );
  });
}

/** As `setPart`. A `customPart.id` of the part at the address edits that item, which keeps its marks and note. */
export function setCustomPart({ buildId, customPart, position, otherItemId }) {
  return editBuild(buildId, ({ items, otherItems }, { idGenerator }) => {
    const address = resolveAddress(items, customPart.category, position);
    if (!address) {
      return {};
    }
    const previousItem = findItem(items, address);
    const isEdit = previousItem && getItemPartId(previousItem) === customPart.id;
    const part = parseCustomPart(
      customPart,
      isEdit && previousItem.customPart ? customPart.id : idGenerator.generateId(),
    );

    const contents = isEdit
      ? { items }
      : mergeOtherItem({ items: putCustomPart(items, part, position), otherItems }, otherItemId, address);
    // Applied last, so that `part.priceJpy` overrides the price of a merged other item.
    return { ...contents, items: updateItem(contents.items, address, (item) => changeCustomPart(item, part)) };
  });
}

export function addParts({ buildId, parts }) {
  return editBuild(buildId, ({ items }) => ({
    items: parts.reduce((nextItems, part) => putCatalogPart(nextItems, part), items),
  }));
}

export function removeItem({ buildId, slot, position = 0 }) {
  return editBuild(buildId, ({ items }) => ({ items: omitItem(items, { slot, position }) }));
}

/** Attempts every pending write now. Resolves to whether all of them succeeded. */
export function retrySaving() {
  return (dispatch, getState, { writeQueue }) => writeQueue.flushWrites();
}

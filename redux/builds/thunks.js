import isEqual from 'lodash/isEqual';

import { omitItem } from './buildItems';
import { createNumberedName, fitBuildName, validateBuildName } from './buildName';
import { buildDeleted, buildsAdded, buildsChanged, draftCreated } from './buildsSlice';
import { MAX_BUILD_COUNT, MAX_COMPARED_BUILD_COUNT } from './limits';
import { saveBuild } from './saveBuild';
import {
  selectBuildById,
  selectBuildCount,
  selectComparedBuildIds,
  selectIsDraft,
  selectSavedBuilds,
} from './selectors';
import { zPriceOverride, zQuantity } from './storedBuild';
import { patchItem, putCatalogPart, putCustomPart } from './storedItems';
import { zStoredPart } from './storedPart';

// Values are parsed with the stored format's schemas, so a caller's mistake throws here instead of storing a build
// that the next launch cannot read.

/** Returns a build with a new id, or null at the limit. */
function initializeBuild({ name, items }) {
  return (dispatch, getState, { clock, idGenerator }) => {
    if (selectBuildCount(getState()) >= MAX_BUILD_COUNT) {
      return null;
    }
    const now = clock.getNow().toISOString();
    return { id: idGenerator.generateId(), name, createdAt: now, updatedAt: now, inCompare: false, items };
  };
}

function addBuild({ name, items }) {
  return (dispatch) => {
    const build = dispatch(initializeBuild({ name, items }));
    if (!build) {
      return null;
    }
    dispatch(buildsAdded([build]));
    dispatch(saveBuild(build.id));
    return build.id;
  };
}

function replaceBuild(build) {
  return (dispatch, getState) => {
    dispatch(selectIsDraft(getState(), build.id) ? buildsAdded([build]) : buildsChanged([build]));
    dispatch(saveBuild(build.id));
  };
}

/** An edit that changes nothing is dropped: it neither saves a draft nor advances `updatedAt`. */
function editBuild(buildId, applyEdit) {
  return (dispatch, getState, { clock }) => {
    const build = selectBuildById(getState(), buildId);
    const editedBuild = build && applyEdit(build);
    if (!isEqual(editedBuild, build)) {
      dispatch(replaceBuild({ ...editedBuild, updatedAt: clock.getNow().toISOString() }));
    }
  };
}

function editItems(buildId, applyEdit) {
  return editBuild(buildId, (build) => ({ ...build, items: applyEdit(build.items) }));
}

/** Returns the id, or null at the limit. A draft is neither stored nor listed until its first edit. */
export function createDraftBuild({ baseName }) {
  return (dispatch, getState) => {
    const name = createNumberedName(baseName, selectSavedBuilds(getState()));
    const build = dispatch(initializeBuild({ name, items: [] }));
    if (!build) {
      return null;
    }
    dispatch(draftCreated(build));
    return build.id;
  };
}

/** Returns the id, or null at the limit. Without `name`, the build is named `baseName` and a number. */
export function createBuild({ name, baseName, parts = [] }) {
  return (dispatch, getState) =>
    dispatch(
      addBuild({
        name: name ? fitBuildName(name) : createNumberedName(baseName, selectSavedBuilds(getState())),
        items: parts.reduce((items, part) => putCatalogPart(items, part), []),
      }),
    );
}

/** Returns the copy's id, or null at the limit. `nameSuffix` is appended as it is, with any leading space. */
export function duplicateBuild({ buildId, nameSuffix }) {
  return (dispatch, getState) => {
    const build = selectBuildById(getState(), buildId);
    return build ? dispatch(addBuild({ name: fitBuildName(build.name, nameSuffix), items: build.items })) : null;
  };
}

export function renameBuild({ buildId, name }) {
  return editBuild(buildId, (build) => (validateBuildName(name) === null ? { ...build, name: name.trim() } : build));
}

export function deleteBuild(buildId) {
  return (dispatch, getState) => {
    const isDraft = selectIsDraft(getState(), buildId);
    dispatch(buildDeleted(buildId));
    if (!isDraft) {
      dispatch(saveBuild(buildId));
    }
  };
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

/** Without `position`, a drive is appended and any other part replaces its slot's. */
export function setPart({ buildId, part, position }) {
  return editItems(buildId, (items) => putCatalogPart(items, part, position));
}

export function setCustomPart({ buildId, customPart, position }) {
  return (dispatch, getState, { idGenerator }) => {
    const part = zStoredPart.parse({ ...customPart, id: customPart.id ?? idGenerator.generateId() });
    dispatch(editItems(buildId, (items) => putCustomPart(items, part, position)));
  };
}

export function removeItem({ buildId, slot, position = 0 }) {
  return editItems(buildId, (items) => omitItem(items, { slot, position }));
}

export function setMemoryQuantity({ buildId, quantity }) {
  const changes = { quantity: zQuantity.parse(quantity) };
  return editItems(buildId, (items) => patchItem(items, { slot: 'memory', position: 0 }, changes));
}

export function setPriceOverride({ buildId, slot, position = 0, priceOverrideJpy }) {
  const changes = { priceOverrideJpy: zPriceOverride.parse(priceOverrideJpy) };
  return editItems(buildId, (items) => patchItem(items, { slot, position }, changes));
}

export function retrySaving() {
  return (dispatch, getState, { writeQueue }) => writeQueue.flush();
}

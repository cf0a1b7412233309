import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';

import { buildsChanged } from './buildsSlice';
import { getCatalogPart, getCurrentPart } from './currentPart';
import { selectSavedBuildsById } from './selectors';
import { selectPartsById, selectSkippedIds } from '../catalog/selectors';

const REFRESH_BATCH_SIZE = 20;

function replaceInBuilds(buildIds, selectPart) {
  return (dispatch, getState) => {
    const state = getState();
    const isStale = (item) => Boolean(item.cachedPart) && !isEqual(item.cachedPart, selectPart(state, item));
    const replacePart = (item) => (isStale(item) ? { ...item, cachedPart: selectPart(state, item) } : item);
    const builds = buildIds
      .map((buildId) => selectSavedBuildsById(state).get(buildId))
      .filter((build) => build?.items.some(isStale))
      .map((build) => ({ ...build, items: build.items.map(replacePart) }));

    if (builds.length > 0) {
      dispatch(buildsChanged(builds));
    }
  };
}

/** Sets every `cachedPart` to `selectPart(state, item)`. This is not an edit: a build's `updatedAt` stays. */
function replaceCachedParts(selectPart) {
  return async (dispatch, getState, { scheduler }) => {
    // Screens are still reacting to the change of the catalog.
    await scheduler.yieldToEventLoop();
    const batches = chunk([...selectSavedBuildsById(getState()).keys()], REFRESH_BATCH_SIZE);
    await scheduler.mapInTimeSlices(batches, (buildIds) => dispatch(replaceInBuilds(buildIds, selectPart)));
  };
}

function selectCurrentPart(state, item) {
  return getCurrentPart(item, selectPartsById(state));
}

function selectServerPart(state, item) {
  const isSkipped = selectSkippedIds(state).has(item.partId);
  return (!isSkipped && getCatalogPart(item, selectPartsById(state))) || selectCurrentPart(state, item);
}

/** Replaces each `cachedPart` of which the catalog has a newer version. */
export function refreshCachedParts() {
  return replaceCachedParts(selectCurrentPart);
}

/** Replaces newer copies too. Just after a sync the catalog equals the server, so such a copy has been withdrawn. */
export function resetCachedParts() {
  return replaceCachedParts(selectServerPart);
}

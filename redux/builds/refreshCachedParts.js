import chunk from 'lodash/chunk';

import { buildsChanged } from './buildsSlice';
import { getCurrentPart } from './currentPart';
import { saveBuild } from './saveBuild';
import { selectSavedBuildsById } from './selectors';
import { selectPartsById } from '../catalog/selectors';

const REFRESH_BATCH_SIZE = 50;

function isCachedPartStale(item, partsById) {
  return Boolean(item.cachedPart) && item.cachedPart.updatedAt !== getCurrentPart(item, partsById).updatedAt;
}

function refreshBuilds(buildIds) {
  return (dispatch, getState) => {
    const buildsById = selectSavedBuildsById(getState());
    const partsById = selectPartsById(getState());
    const refreshItem = (item) => (item.cachedPart ? { ...item, cachedPart: getCurrentPart(item, partsById) } : item);
    const builds = buildIds
      .map((buildId) => buildsById.get(buildId))
      .filter((build) => build?.items.some((item) => isCachedPartStale(item, partsById)))
      .map((build) => ({ ...build, items: build.items.map(refreshItem) }));

    if (builds.length > 0) {
      dispatch(buildsChanged(builds));
      builds.forEach((build) => dispatch(saveBuild(build.id)));
    }
  };
}

/** Replaces each `cachedPart` that the catalog has changed. This is not an edit: `updatedAt` stays. */
export function refreshCachedParts() {
  return async (dispatch, getState, { scheduler }) => {
    const batches = chunk([...selectSavedBuildsById(getState()).keys()], REFRESH_BATCH_SIZE);
    await scheduler.mapInTimeSlices(batches, (buildIds) => dispatch(refreshBuilds(buildIds)));
  };
}

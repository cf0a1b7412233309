import chunk from 'lodash/chunk';

import { buildsAdded } from '../builds/buildsSlice';
import { refreshCachedParts } from '../builds/refreshCachedParts';
import { selectHasLoadFailure, selectSavedBuilds, selectUnreadableBuilds } from '../builds/selectors';
import { getBuildKey } from '../builds/storedBuild';

// Each batch is serialized within one time slice.
const RESTORE_BATCH_SIZE = 50;

function assignUnusedIds(builds, state, idGenerator) {
  const usedKeys = new Set([
    ...selectSavedBuilds(state).map((build) => getBuildKey(build.id)),
    ...selectUnreadableBuilds(state).map(({ key }) => key),
  ]);
  // After a failed read, storage may hold any id.
  const areAllKeysKnown = !selectHasLoadFailure(state);

  return builds.map((build) => {
    const id = areAllKeysKnown && !usedKeys.has(getBuildKey(build.id)) ? build.id : idGenerator.generateId();
    usedKeys.add(getBuildKey(id));
    return { ...build, id };
  });
}

/** Adds the `newBuilds` of `planRestore` without overwriting any stored build. Resolves to whether all were stored. */
export function restoreBuilds(newBuilds) {
  return async (dispatch, getState, { idGenerator, scheduler, writeQueue }) => {
    const builds = assignUnusedIds(newBuilds, getState(), idGenerator);
    await scheduler.mapInTimeSlices(chunk(builds, RESTORE_BATCH_SIZE), (batch) => dispatch(buildsAdded(batch)));
    await dispatch(refreshCachedParts());
    return writeQueue.flushWrites();
  };
}

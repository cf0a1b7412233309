import { buildsAdded } from '../builds/buildsSlice';
import { saveBuild } from '../builds/saveBuild';
import { selectHasLoadFailure, selectSavedBuilds, selectUnreadableBuilds } from '../builds/selectors';
import { getBuildKey } from '../builds/storedBuild';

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
    dispatch(buildsAdded(builds));
    await scheduler.mapInTimeSlices(builds, (build) => dispatch(saveBuild(build.id)));
    return writeQueue.flush();
  };
}

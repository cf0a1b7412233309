import { selectSavedBuildsById } from './selectors';
import { getBuildKey, serializeBuild } from './storedBuild';

/** Writes the build as the state holds it now, or removes its key when the state no longer holds it. */
export function saveBuild(buildId) {
  return (dispatch, getState, { writeQueue }) => {
    const build = selectSavedBuildsById(getState()).get(buildId);
    writeQueue.enqueueWrites([[getBuildKey(buildId), build ? serializeBuild(build) : null]]);
  };
}

import isEqual from 'lodash/isEqual';

import { buildsAdded, buildsChanged } from './buildsSlice';
import { selectBuildById, selectIsDraft } from './selectors';
import { zBuild } from './storedBuild';

/** Throws for a build that the next launch could not read, so that a caller's mistake is never stored. */
export function assertValidBuild(build) {
  zBuild.parse(build);
}

/** Puts `build` in the state under its id. A draft becomes a saved build. */
export function replaceBuild(build) {
  return (dispatch, getState) => {
    assertValidBuild(build);
    dispatch(selectIsDraft(getState(), build.id) ? buildsAdded([build]) : buildsChanged([build]));
  };
}

/**
 * `getChanges(build, services)` returns the fields to replace. An edit that changes nothing is dropped: it neither
 * saves a draft nor advances `updatedAt`.
 */
export function editBuild(buildId, getChanges) {
  return (dispatch, getState, services) => {
    const build = selectBuildById(getState(), buildId);
    const editedBuild = build && { ...build, ...getChanges(build, services) };
    if (!isEqual(editedBuild, build)) {
      dispatch(replaceBuild({ ...editedBuild, updatedAt: services.clock.getNow().toISOString() }));
    }
  };
}

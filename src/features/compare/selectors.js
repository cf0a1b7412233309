import { createSelector } from '@reduxjs/toolkit';

import {
  selectBuildById,
  selectBuildItems,
  selectComparedBuildIds,
  selectOtherItems,
} from '../../../redux/builds/selectors';
import { selectBuildEvaluation } from '../../../redux/compatibility/selectors';

/** `(state, buildId)`. Returns what Compare shows of a build, with the same identity until that changes. */
export const selectEvaluatedBuild = createSelector(
  [
    (state, buildId) => buildId,
    (state, buildId) => selectBuildById(state, buildId)?.name,
    selectBuildItems,
    selectOtherItems,
    selectBuildEvaluation,
  ],
  (id, name, items, otherItems, evaluation) => ({ id, name, items, otherItems, evaluation }),
);

/** Returns a new array on every call, so compare its results with `shallowEqual`. */
export function selectComparedBuilds(state) {
  return selectComparedBuildIds(state).map((buildId) => selectEvaluatedBuild(state, buildId));
}

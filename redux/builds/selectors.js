import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { resolveItems, resolveOtherItems } from './resolveItems';
import { getShoppingFigures } from './shoppingFigures';
import { selectPartsById, selectRemovedIds } from '../catalog/selectors';

const NO_ITEMS = [];

function selectUnsortedBuilds(state) {
  return state.builds.saved;
}

function compareByRecency(a, b) {
  const isNewer = a.updatedAt === b.updatedAt ? a.id > b.id : a.updatedAt > b.updatedAt;
  return isNewer ? -1 : 1;
}

/** Most recently updated first, without the draft. */
export const selectSavedBuilds = createSelector([selectUnsortedBuilds], (builds) => [...builds].sort(compareByRecency));

export const selectSavedBuildsById = createSelector(
  [selectUnsortedBuilds],
  (builds) => new Map(builds.map((build) => [build.id, build])),
);

export function selectBuildCount(state) {
  return state.builds.saved.length;
}

export function selectIsDraft(state, buildId) {
  return state.builds.draft !== null && state.builds.draft.id === buildId;
}

export function selectBuildById(state, buildId) {
  return selectIsDraft(state, buildId) ? state.builds.draft : selectSavedBuildsById(state).get(buildId);
}

/** Returns the items with their current parts, in slot order. The array keeps its identity until one changes. */
export function selectBuildItems(state, buildId) {
  const items = selectBuildById(state, buildId)?.items ?? NO_ITEMS;
  return resolveItems(items, selectPartsById(state), selectRemovedIds(state));
}

export function selectOtherItems(state, buildId) {
  return resolveOtherItems(selectBuildById(state, buildId)?.otherItems ?? NO_ITEMS);
}

/** The items, then the other items. */
export const selectBuildLines = createSelector([selectBuildItems, selectOtherItems], (items, otherItems) => [
  ...items,
  ...otherItems,
]);

export const selectShoppingFigures = createSelector([selectBuildLines], getShoppingFigures);

/** Oldest build first, so that an edit moves no column of Compare. */
export const selectComparedBuildIds = createSelector(
  [selectUnsortedBuilds],
  (builds) => {
    const comparedBuilds = builds.filter((build) => build.inCompare);
    return sortBy(comparedBuilds, ['createdAt', 'id']).map((build) => build.id);
  },
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export function selectHasSaveFailure(state) {
  return state.storage.hasSaveFailure;
}

export function selectHasLoadFailure(state) {
  return state.builds.hasLoadFailure;
}

export function selectUnreadableBuilds(state) {
  return state.builds.unreadable;
}

export const selectUnreadableBuildCounts = createSelector([selectUnreadableBuilds], (unreadableBuilds) => {
  const { corrupt = 0, tooNew = 0 } = countBy(unreadableBuilds, 'failureKind');
  return { corrupt, tooNew };
});

export function selectIsUnreadableNoticeDismissed(state) {
  return state.builds.isUnreadableNoticeDismissed;
}

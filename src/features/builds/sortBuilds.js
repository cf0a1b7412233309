import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { countUnpricedItems, getTotalPriceJpy } from '../../../redux/builds/itemPrice';
import { resolveItems, resolveOtherItems } from '../../../redux/builds/resolveItems';
import { selectSavedBuilds } from '../../../redux/builds/selectors';
import { selectPartsById, selectRemovedIds } from '../../../redux/catalog/selectors';
import { selectBuildSortOrder } from '../../../redux/settings/selectors';
import { getNameSortKey } from '../../infrastructure/nameSortKey';

function getTotals(build, partsById, removedIds) {
  const lines = [...resolveItems(build.items, partsById, removedIds), ...resolveOtherItems(build.otherItems)];
  return { hasUnpricedLine: countUnpricedItems(lines) > 0, totalPriceJpy: getTotalPriceJpy(lines) };
}

// The date order needs no entry, since selectSavedBuilds is in that order.
const SORTS = {
  price: {
    getKey: weakMapMemoize(getTotals),
    compareKeys: (a, b) => Number(a.hasUnpricedLine) - Number(b.hasUnpricedLine) || a.totalPriceJpy - b.totalPriceJpy,
  },
  name: {
    getKey: weakMapMemoize((build) => getNameSortKey(build.name)),
    compareKeys: (a, b) => Number(a > b) - Number(a < b),
  },
};

/** Builds that tie stay in date order, most recently updated first. */
export const selectSortedBuildIds = createSelector(
  [selectSavedBuilds, selectBuildSortOrder, selectPartsById, selectRemovedIds],
  (builds, sortOrder, partsById, removedIds) => {
    const sort = SORTS[sortOrder];
    if (!sort) {
      return builds.map((build) => build.id);
    }
    const entries = builds.map((build) => ({ id: build.id, key: sort.getKey(build, partsById, removedIds) }));
    return entries.sort((a, b) => sort.compareKeys(a.key, b.key)).map(({ id }) => id);
  },
);

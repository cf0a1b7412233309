import { weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { countUnpricedItems, getTotalPriceJpy } from '../../../redux/builds/itemPrice';
import { selectBuildLines, selectSavedBuilds } from '../../../redux/builds/selectors';
import { selectBuildSortOrder } from '../../../redux/settings/selectors';
import { getNameSortKey } from '../../infrastructure/nameSortKey';

const getBuildNameSortKey = weakMapMemoize((build) => getNameSortKey(build.name));
const getTotals = weakMapMemoize((lines) => ({
  hasUnpricedItems: countUnpricedItems(lines) > 0,
  totalPriceJpy: getTotalPriceJpy(lines),
}));

/** Builds that tie stay in date order, most recently updated first. An incomplete total sorts after the complete ones. */
export function selectSortedBuildIds(state) {
  const getBuildTotals = (build) => getTotals(selectBuildLines(state, build.id));
  const sortKeys = {
    price: [(build) => getBuildTotals(build).hasUnpricedItems, (build) => getBuildTotals(build).totalPriceJpy],
    name: [getBuildNameSortKey],
  }[selectBuildSortOrder(state)];
  const builds = selectSavedBuilds(state);

  return (sortKeys ? sortBy(builds, sortKeys) : builds).map((build) => build.id);
}

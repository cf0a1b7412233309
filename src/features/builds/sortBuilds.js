import { weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { getTotalPriceJpy } from '../../../redux/builds/itemPrice';
import { selectBuildItems, selectSavedBuilds } from '../../../redux/builds/selectors';
import { getNameSortKey } from '../../infrastructure/nameSortKey';

export const SORT_ORDERS = ['date', 'price', 'name'];

const getBuildNameSortKey = weakMapMemoize((build) => getNameSortKey(build.name));

/** Builds that tie stay in date order, most recently updated first. */
export function selectSortedBuildIds(state, sortOrder) {
  const getSortKey = {
    price: (build) => getTotalPriceJpy(selectBuildItems(state, build.id)),
    name: getBuildNameSortKey,
  }[sortOrder];
  const builds = selectSavedBuilds(state);

  return (getSortKey ? sortBy(builds, getSortKey) : builds).map((build) => build.id);
}

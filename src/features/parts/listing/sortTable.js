import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import { hasReferencePrice } from '../../../../redux/builds/itemPrice';
import { getNameSortKey } from '../../../infrastructure/nameSortKey';

export const DEFAULT_SORT_NAME = 'bestMatch';

const COMMON_SORT_NAMES = [DEFAULT_SORT_NAME, 'priceAscending', 'priceDescending', 'name'];
const EXTRA_SORT_NAMES_BY_CATEGORY = {
  cpu: ['gaming', 'multiCore', 'performancePerYen'],
  gpu: ['performance', 'performancePerYen'],
};

function getPerfScore(part) {
  return part.perfScore;
}

function getMultiCoreScore(part) {
  return part.specs.multiCoreScore;
}

function getScorePerYen(part) {
  return part.perfScore !== null && hasReferencePrice(part) ? part.perfScore / part.priceJpy : null;
}

/** `getValue` returns null for an unknown value. `getScore` returns the score that the rows show in this order. */
const NUMERIC_SORTS = {
  priceAscending: { getValue: (part) => part.priceJpy, isAscending: true },
  priceDescending: { getValue: (part) => part.priceJpy },
  performance: { getValue: getPerfScore, getScore: getPerfScore },
  gaming: { getValue: getPerfScore, getScore: getPerfScore },
  multiCore: { getValue: getMultiCoreScore, getScore: getMultiCoreScore },
  performancePerYen: { getValue: getScorePerYen, getScore: getPerfScore },
};

/** @param {string | null} category null for all categories */
export function getSortNames(category) {
  return [...COMMON_SORT_NAMES, ...(EXTRA_SORT_NAMES_BY_CATEGORY[category] ?? [])];
}

/** Returns the score that `sortName` is based on, or null if it uses none or `part` has none. */
export function getSortScore(part, sortName) {
  return NUMERIC_SORTS[sortName]?.getScore?.(part) ?? null;
}

function compareKeys(first, second) {
  return first.key < second.key ? -1 : Number(first.key > second.key);
}

/** A whole catalog takes several frames, so `scheduler` computes the keys, then sorts one initial at a time. */
export async function getPartsInNameOrder(parts, scheduler) {
  const entries = await scheduler.mapInTimeSlices(parts, (part) => ({ part, key: getNameSortKey(part.name) }));
  const entriesByInitial = groupBy(entries, ({ key }) => key[0]);
  const sortedGroups = await scheduler.mapInTimeSlices(Object.keys(entriesByInitial).sort(), (initial) =>
    entriesByInitial[initial].sort(compareKeys).map(({ part }) => part),
  );
  return sortedGroups.flat();
}

function sortByNumber(parts, { getValue, isAscending }) {
  const [knownParts, unknownParts] = partition(parts, (part) => getValue(part) !== null);
  const direction = isAscending ? 1 : -1;
  return knownParts.sort((first, second) => direction * (getValue(first) - getValue(second))).concat(unknownParts);
}

/**
 * Sorts priced parts before unpriced ones, and an unknown value last within each. Ties keep their order.
 * For best match and name, `parts` must already be in that order.
 */
export function sortParts(parts, sortName) {
  if (sortName === DEFAULT_SORT_NAME) {
    return parts;
  }
  const sortedParts = sortName in NUMERIC_SORTS ? sortByNumber(parts, NUMERIC_SORTS[sortName]) : parts;
  const [pricedParts, unpricedParts] = partition(sortedParts, hasReferencePrice);
  return pricedParts.concat(unpricedParts);
}

import partition from 'lodash/partition';

import { hasReferencePrice } from '../../../../redux/builds/itemPrice';
import { getNameSortKey } from '../../../infrastructure/nameSortKey';

export const DEFAULT_SORT_NAME = 'bestMatch';

const ASCENDING = 1;
const DESCENDING = -1;

const COMMON_SORT_NAMES = [DEFAULT_SORT_NAME, 'priceAscending', 'priceDescending', 'name'];
export const SCORE_SORT_NAMES = ['performance', 'performancePerYen'];
const EXTRA_SORT_NAMES_BY_CATEGORY = { cpu: SCORE_SORT_NAMES, gpu: SCORE_SORT_NAMES };

/** Sorts by `getValue(part)`, with the parts whose value is null last. Ties keep their order. */
function sortByNumber(parts, getValue, direction) {
  const [knownParts, unknownParts] = partition(parts, (part) => getValue(part) !== null);
  return knownParts.sort((first, second) => direction * (getValue(first) - getValue(second))).concat(unknownParts);
}

const nameKeysByPart = new WeakMap();

/** Returns the cached, unique key that orders `part` by name. */
export function getPartNameKey(part) {
  let nameKey = nameKeysByPart.get(part);
  if (!nameKey) {
    nameKey = [getNameSortKey(part.name), part.id].join('\0');
    nameKeysByPart.set(part, nameKey);
  }
  return nameKey;
}

function sortByName(parts) {
  const partsByKey = new Map();
  parts.forEach((part) => partsByKey.set(getPartNameKey(part), part));
  return [...partsByKey.keys()].sort().map((nameKey) => partsByKey.get(nameKey));
}

function getScorePerYen(part) {
  return part.perfScore !== null && hasReferencePrice(part) ? part.perfScore / part.priceJpy : null;
}

const SORT_FUNCTIONS = {
  [DEFAULT_SORT_NAME]: (parts) => parts,
  priceAscending: (parts) => sortByNumber(parts, (part) => part.priceJpy, ASCENDING),
  priceDescending: (parts) => sortByNumber(parts, (part) => part.priceJpy, DESCENDING),
  name: sortByName,
  performance: (parts) => sortByNumber(parts, (part) => part.perfScore, DESCENDING),
  performancePerYen: (parts) => sortByNumber(parts, getScorePerYen, DESCENDING),
};

/** @param {string | null} category null for all categories */
export function getSortNames(category) {
  return [...COMMON_SORT_NAMES, ...(EXTRA_SORT_NAMES_BY_CATEGORY[category] ?? [])];
}

export function sortParts(parts, sortName) {
  return SORT_FUNCTIONS[sortName](parts);
}

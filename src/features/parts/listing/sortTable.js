import { getNameSortKey } from '../../../infrastructure/nameSortKey';

export const DEFAULT_SORT_NAME = 'bestMatch';

const COMMON_SORT_NAMES = [DEFAULT_SORT_NAME, 'priceAscending', 'priceDescending', 'name'];
export const SCORE_SORT_NAMES = ['performance', 'performancePerYen'];
const EXTRA_SORT_NAMES_BY_CATEGORY = { cpu: SCORE_SORT_NAMES, gpu: SCORE_SORT_NAMES };

// In both sorts a key identifies its part, which lets the engine sort the keys without calling a comparator.

function sortByInteger(parts, getKey) {
  const { length } = parts;
  const packedKeys = new Float64Array(parts.map((part, index) => getKey(part) * length + index)).sort();
  return parts.map((_, rank) => parts[packedKeys[rank] - Math.floor(packedKeys[rank] / length) * length]);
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

function getScorePerBillionYen({ perfScore, priceJpy }) {
  return Math.round(((perfScore ?? 0) * 1e9) / priceJpy);
}

const SORT_FUNCTIONS = {
  [DEFAULT_SORT_NAME]: (parts) => parts,
  priceAscending: (parts) => sortByInteger(parts, (part) => part.priceJpy),
  priceDescending: (parts) => sortByInteger(parts, (part) => -part.priceJpy),
  name: sortByName,
  performance: (parts) => sortByInteger(parts, (part) => -(part.perfScore ?? 0)),
  performancePerYen: (parts) => sortByInteger(parts, (part) => -getScorePerBillionYen(part)),
};

/** @param {string | null} category null for all categories */
export function getSortNames(category) {
  return [...COMMON_SORT_NAMES, ...(EXTRA_SORT_NAMES_BY_CATEGORY[category] ?? [])];
}

export function sortParts(parts, sortName) {
  return SORT_FUNCTIONS[sortName](parts);
}

export const DEFAULT_SORT_NAME = 'bestMatch';

const COMMON_SORT_NAMES = [DEFAULT_SORT_NAME, 'priceAscending', 'priceDescending', 'name'];
const SCORED_SORT_NAMES = [...COMMON_SORT_NAMES, 'performance', 'performancePerYen'];
const SORT_NAMES_BY_CATEGORY = { cpu: SCORED_SORT_NAMES, gpu: SCORED_SORT_NAMES };

// Both sorts pack each part's index into its key, which lets the engine sort without calling a comparator.

function sortByInteger(parts, getKey) {
  const { length } = parts;
  const packedKeys = new Float64Array(parts.map((part, index) => getKey(part) * length + index)).sort();
  return parts.map((_, rank) => parts[packedKeys[rank] - Math.floor(packedKeys[rank] / length) * length]);
}

function sortByName(parts) {
  const packedKeys = parts.map((part, index) => `${part.name.toLowerCase()}\0${index}`).sort();
  return packedKeys.map((packedKey) => parts[packedKey.slice(packedKey.lastIndexOf('\0') + 1)]);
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
  return SORT_NAMES_BY_CATEGORY[category] ?? COMMON_SORT_NAMES;
}

export function sortParts(parts, sortName) {
  return SORT_FUNCTIONS[sortName](parts);
}

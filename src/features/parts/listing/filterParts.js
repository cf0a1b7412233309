import pick from 'lodash/pick';
import xor from 'lodash/xor';

import { hasReferencePrice } from '../../../../redux/builds/itemPrice';

/** `selectedValues` maps a filter's name to its chosen values. A null price leaves that end of the range open. */
export const EMPTY_CRITERIA = { minPriceJpy: null, maxPriceJpy: null, selectedValues: {} };

export function hasPriceRange({ minPriceJpy, maxPriceJpy }) {
  return minPriceJpy !== null || maxPriceJpy !== null;
}

/** Returns the criteria that mean the same in every category: price and color. */
export function getCrossCategoryCriteria(criteria) {
  return { ...criteria, selectedValues: pick(criteria.selectedValues, 'color') };
}

/** @param {string | null} category null for all categories */
export function filterByCategory(parts, category) {
  return category === null ? parts : parts.filter((part) => part.category === category);
}

function filterByPrice(parts, { minPriceJpy, maxPriceJpy }) {
  return parts
    .filter(hasReferencePrice)
    .filter(({ priceJpy }) => priceJpy >= (minPriceJpy ?? 0) && priceJpy <= (maxPriceJpy ?? Infinity));
}

function filterByValues(parts, { getValue }, values = []) {
  if (values.length === 0) {
    return parts;
  }
  const isSelected = (value) => values.includes(value);
  return parts.filter((part) => {
    const value = getValue(part);
    return Array.isArray(value) ? value.some(isSelected) : isSelected(value);
  });
}

/** Returns the parts in the price range that have, for every filter with a selection, one of its selected values. */
export function filterParts(parts, filters, criteria) {
  return filters.reduce(
    (remainingParts, filter) => filterByValues(remainingParts, filter, criteria.selectedValues[filter.name]),
    hasPriceRange(criteria) ? filterByPrice(parts, criteria) : parts,
  );
}

export function toggleFilterValue(criteria, filterName, value) {
  const { selectedValues } = criteria;
  return { ...criteria, selectedValues: { ...selectedValues, [filterName]: xor(selectedValues[filterName], [value]) } };
}

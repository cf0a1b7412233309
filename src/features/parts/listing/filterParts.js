import without from 'lodash/without';
import xor from 'lodash/xor';

import { hasReferencePrice } from '../../../../redux/builds/itemPrice';

/** `selectedValues` maps a filter's name to its chosen values. A null price leaves that end of the range open. */
export const EMPTY_CRITERIA = { minPriceJpy: null, maxPriceJpy: null, selectedValues: {} };

export function hasPriceRange({ minPriceJpy, maxPriceJpy }) {
  return minPriceJpy !== null || maxPriceJpy !== null;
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
  return parts.filter((part) => {
    const value = getValue(part);
    return Array.isArray(value) ? value.some((element) => values.includes(element)) : values.includes(value);
  });
}

/** Returns the parts in the price range that have, for every filter with a selection, one of its selected values. */
export function filterParts(parts, filters, criteria) {
  return filters.reduce(
    (remainingParts, filter) => filterByValues(remainingParts, filter, criteria.selectedValues[filter.name]),
    hasPriceRange(criteria) ? filterByPrice(parts, criteria) : parts,
  );
}

function countValues(parts, { getValue }) {
  const counters = new Map();
  function countValue(value) {
    const counter = counters.get(value);
    if (counter) {
      counter.count += 1;
    } else if (Array.isArray(value)) {
      value.forEach(countValue);
    } else if (value !== null) {
      counters.set(value, { count: 1 });
    }
  }
  parts.map(getValue).forEach(countValue);
  return counters;
}

function getOptions(parts, filter, otherFilters, criteria) {
  const selectedValues = criteria.selectedValues[filter.name] ?? [];
  const counters = countValues(filterParts(parts, otherFilters, criteria), filter);
  const knownValues = [...new Set(parts.map(filter.getValue))].flat().filter((value) => value !== null);

  return [...new Set([...knownValues, ...selectedValues])].sort(filter.compareValues).map((value) => ({
    value,
    count: counters.get(value)?.count ?? 0,
    isSelected: selectedValues.includes(value),
  }));
}

/**
 * Returns each filter that `parts` have a value for, with its options. An option's `count` is the number of parts that
 * have its value and pass every other filter. Options stay listed at 0, so that the sheet does not shift.
 */
export function getFacets(parts, filters, criteria) {
  return filters
    .map((filter) => ({ filter, options: getOptions(parts, filter, without(filters, filter), criteria) }))
    .filter(({ options }) => options.length > 0);
}

export function toggleFilterValue(criteria, filterName, value) {
  const { selectedValues } = criteria;
  return { ...criteria, selectedValues: { ...selectedValues, [filterName]: xor(selectedValues[filterName], [value]) } };
}

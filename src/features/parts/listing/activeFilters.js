import { hasPriceRange, toggleFilterValue } from './filterParts';

function getPriceRangeText(t, { minPriceJpy, maxPriceJpy }) {
  if (minPriceJpy === null) {
    return t('parts.filters.price.upTo', { maxPriceJpy });
  }
  return t(maxPriceJpy === null ? 'parts.filters.price.from' : 'parts.filters.price.between', {
    minPriceJpy,
    maxPriceJpy,
  });
}

/** Returns a title for the price range and each selected value, with the criteria that remain without it. */
export function getActiveFilters(t, filters, criteria) {
  const valueFilters = filters.flatMap(({ name, labelKey, formatValue }) =>
    (criteria.selectedValues[name] ?? []).map((value) => ({
      title: t('parts.filters.active', { label: t(labelKey), value: formatValue(t, value) }),
      remainingCriteria: toggleFilterValue(criteria, name, value),
    })),
  );
  if (!hasPriceRange(criteria)) {
    return valueFilters;
  }
  const remainingCriteria = { ...criteria, minPriceJpy: null, maxPriceJpy: null };
  return [{ title: getPriceRangeText(t, criteria), remainingCriteria }, ...valueFilters];
}

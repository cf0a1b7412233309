import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import without from 'lodash/without';

import { filterParts } from './filterParts';
import { hasReferencePrice } from '../../../../redux/builds/itemPrice';

const MAX_UNSPLIT_OPTION_COUNT = 14;
const COMMON_OPTION_COUNT = 10;

function countValues(parts, { getValue }) {
  const counts = new Map();
  for (const part of parts) {
    const value = getValue(part);
    if (Array.isArray(value)) {
      value.forEach((element) => counts.set(element, (counts.get(element) ?? 0) + 1));
    } else if (value !== null) {
      counts.set(value, (counts.get(value) ?? 0) + 1);
    }
  }
  return counts;
}

// Priced parts are what shops sell today. By all parts, the common graphics chips would be those of years ago.
function splitOptions(options, filter, matchingParts) {
  if (options.length <= MAX_UNSPLIT_OPTION_COUNT) {
    return [options, []];
  }
  const pricedCounts = countValues(matchingParts.filter(hasReferencePrice), filter);
  const rankedOptions = orderBy(options, [({ value }) => pricedCounts.get(value) ?? 0, 'count'], ['desc', 'desc']);
  const commonOptions = rankedOptions.slice(0, COMMON_OPTION_COUNT);
  return partition(options, (option) => commonOptions.includes(option));
}

/**
 * Returns each filter that `parts` have a value for, with its `commonOptions` and `otherOptions`. An option's `count` is
 * the number of parts that have its value and pass every other filter. Options stay listed at 0, so that the sheet does
 * not shift.
 */
export function getFacets(parts, filters, criteria) {
  const listedParts = filterParts(parts, filters, criteria);

  function getFacet(filter) {
    const otherFilters = without(filters, filter);
    const selectedValues = criteria.selectedValues[filter.name] ?? [];
    const matchingParts = selectedValues.length > 0 ? filterParts(parts, otherFilters, criteria) : listedParts;
    const totalCounts = countValues(parts, filter);
    const counts = matchingParts === parts ? totalCounts : countValues(matchingParts, filter);

    const options = sortBy(union([...totalCounts.keys()], selectedValues), filter.getSortKey).map((value) => ({
      value,
      count: counts.get(value) ?? 0,
      isSelected: selectedValues.includes(value),
    }));
    const [commonOptions, otherOptions] = splitOptions(options, filter, matchingParts);
    return { filter, commonOptions, otherOptions };
  }

  return filters.map(getFacet).filter(({ commonOptions }) => commonOptions.length > 0);
}

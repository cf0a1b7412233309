import { weakMapMemoize } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';

import { filterByPreferences, isWhite } from './preferences';
import { SLOT_CRITERIA } from './slotCriteria';
import { hasReferencePrice } from '../../../../redux/builds/itemPrice';
import { CATEGORIES } from '../../../../redux/catalog/categories';

const sortPricedParts = weakMapMemoize((parts) =>
  parts.filter(hasReferencePrice).sort((a, b) => a.priceJpy - b.priceJpy),
);

/** Returns the parts that may be bought, by slot and cheapest first. */
export function getOfferedParts(partsByCategory, preferences) {
  return Object.fromEntries(
    CATEGORIES.map((slot) => [
      slot,
      filterByPreferences(sortPricedParts(partsByCategory[slot] ?? []), slot, preferences),
    ]),
  );
}

/** Returns, by slot, lists of the parts that meet `tier`. Each list is tried before the next. */
export function getCandidateLists(offeredParts, tier, preferences) {
  return mapValues(SLOT_CRITERIA, ({ isRequired, isPreferred }, slot) => {
    const parts = offeredParts[slot].filter((part) => isRequired(part, tier));
    const listsByColor = preferences.isWhite ? partition(parts, isWhite) : [parts];
    return listsByColor.flatMap((list) => partition(list, (part) => isPreferred(part, tier, preferences)));
  });
}

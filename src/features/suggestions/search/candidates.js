import { weakMapMemoize } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';

import { hasItem } from './draft';
import { createPurchaseCheck } from './itemCheck';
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

/** Omits the parts that do not go with the kept ones, so that the search does not refuse them again for every pair. */
export function omitUnsuitableParts(offeredParts, keptDraft) {
  return mapValues(offeredParts, (parts, slot) => {
    if (hasItem(keptDraft, slot)) {
      return [];
    }
    return keptDraft.items.length > 0 && slot in SLOT_CRITERIA
      ? parts.filter(createPurchaseCheck(keptDraft, slot))
      : parts;
  });
}

/** Returns, by slot, lists of the parts that meet `tier`. Each list is tried before the next. */
export function getCandidateLists(offeredParts, tier, preferences) {
  return mapValues(SLOT_CRITERIA, ({ isRequired, isPreferred }, slot) => {
    const parts = offeredParts[slot].filter((part) => isRequired(part, tier));
    const listsByColor = preferences.isWhite ? partition(parts, isWhite) : [parts];
    return listsByColor.flatMap((list) => partition(list, (part) => isPreferred(part, tier, preferences)));
  });
}

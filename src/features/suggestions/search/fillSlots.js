import find from 'lodash/find';
import findLast from 'lodash/findLast';
import sortedIndexBy from 'lodash/sortedIndexBy';

import { addNewPart, createDraft, hasItem } from './draft';
import { canKeepItem, createPurchaseCheck } from './itemCheck';
import { getMinPriceJpy, getCpuPeakPowerW, SLOT_CRITERIA } from './slotCriteria';
import { MAX_BUNDLED_COOLER_CPU_PEAK_W } from './suggestionRules';

// `search` is `{ workload, preferences, tier, candidateLists, reusableItems }`. An upgrade lists in `reusableItems` the
// user's items that stay if they suit the new parts.

const acceptAny = () => true;

/** Returns the cheapest acceptable part from `minPriceJpy` upward, or else the costliest one below. */
function findNearestPart(sortedParts, minPriceJpy, isAcceptable) {
  const startIndex = sortedIndexBy(sortedParts, { priceJpy: minPriceJpy }, (part) => part.priceJpy);
  return find(sortedParts, isAcceptable, startIndex) ?? findLast(sortedParts.slice(0, startIndex), isAcceptable);
}

/** Returns `draft` with a new part in `slot`, or null if none is acceptable. */
export function buyPart(draft, slot, search, isEligible = acceptAny) {
  const buildTests = SLOT_CRITERIA[slot].createBuildTests?.(draft.partsBySlot) ?? [acceptAny];
  const isCompatible = createPurchaseCheck(draft, slot);
  const minPriceJpy = getMinPriceJpy(slot, draft.partsBySlot, search.tier);

  for (const suitsBuild of buildTests) {
    const isAcceptable = (part) => isEligible(part) && suitsBuild(part) && isCompatible(part);
    for (const parts of search.candidateLists[slot]) {
      const part = findNearestPart(parts, minPriceJpy, isAcceptable);
      if (part) {
        return addNewPart(draft, part);
      }
    }
  }
  return null;
}

/** Returns `draft` with the user's own item in `slot`, or null if there is none or it does not suit. */
export function reuseItem(draft, slot, { reusableItems }) {
  const item = reusableItems.find((reusableItem) => reusableItem.slot === slot);
  return item && canKeepItem(draft, item, reusableItems) ? createDraft([...draft.items, item]) : null;
}

function canUseBundledCooler({ cpu }, { tier, preferences }) {
  return (
    tier.allowsBundledCooler &&
    !preferences.isWhite &&
    cpu.specs.includesCooler &&
    getCpuPeakPowerW(cpu) <= MAX_BUNDLED_COOLER_CPU_PEAK_W
  );
}

/** Returns `draft` with each of `slots` filled, in that order and at the least cost, or null if one cannot be. */
export function fillSlots(initialDraft, slots, search) {
  let draft = initialDraft;
  for (const slot of slots) {
    if (draft && !hasItem(draft, slot)) {
      const needsNoCooler = slot === 'cooler' && canUseBundledCooler(draft.partsBySlot, search);
      draft = reuseItem(draft, slot, search) ?? (needsNoCooler ? draft : buyPart(draft, slot, search));
    }
  }
  return draft;
}

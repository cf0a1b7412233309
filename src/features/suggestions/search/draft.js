import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { getTotalPriceJpy, isOwned } from '../../../../redux/builds/itemPrice';
import { getBuildParts, putPart } from '../../../../redux/compatibility/buildParts';

// A draft is a build during the search. Its kept items are "Already own", so its total is what remains to buy.

export function createDraft(items) {
  const newItems = items.filter((item) => !isOwned(item));
  return {
    items,
    partsBySlot: getBuildParts(items),
    newSlots: newItems.map((item) => item.slot),
    totalPriceJpy: getTotalPriceJpy(newItems),
  };
}

export function createNewItem(part) {
  return { slot: part.category, position: 0, part, quantity: 1 };
}

export function createKeptItem({ slot, position, part, quantity, isCustom }) {
  return { slot, position, part, quantity, isCustom, priceOverrideJpy: 0 };
}

/** A part that `keptParts` lists several times becomes one item of that quantity, unless it is a drive. */
export function createKeptItems(keptParts) {
  return Object.entries(groupBy(keptParts, 'category')).flatMap(([slot, parts]) =>
    slot === 'storage'
      ? parts.map((part, position) => createKeptItem({ slot, position, part, quantity: 1 }))
      : createKeptItem({ slot, position: 0, part: parts[0], quantity: parts.length }),
  );
}

/** Sums the known reference prices, which indicate the class of a PC whoever pays them. */
export function sumReferencePrices(parts) {
  return sumBy(parts, (part) => part?.priceJpy ?? 0);
}

export function addNewPart({ items, partsBySlot, newSlots, totalPriceJpy }, part) {
  const item = createNewItem(part);
  return {
    items: [...items, item],
    partsBySlot: putPart(partsBySlot, item, part),
    newSlots: [...newSlots, item.slot],
    totalPriceJpy: totalPriceJpy + part.priceJpy,
  };
}

export function omitSlots({ items }, slots) {
  return createDraft(items.filter((item) => !slots.includes(item.slot)));
}

export function hasItem({ items }, slot) {
  return items.some((item) => item.slot === slot);
}

export function isKept(draft, slot) {
  return !draft.newSlots.includes(slot) && hasItem(draft, slot);
}

export function getNewItems({ items, newSlots }) {
  return items.filter((item) => newSlots.includes(item.slot));
}

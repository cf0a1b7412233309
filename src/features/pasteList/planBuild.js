import sortBy from 'lodash/sortBy';

import { getNextPosition } from '../../../redux/builds/buildItems';
import { getUnitPriceJpy } from '../../../redux/builds/itemPrice';
import { getMaxItemCount, getMaxQuantity, MAX_OTHER_ITEM_COUNT } from '../../../redux/builds/limits';
import { CATEGORIES } from '../../../redux/catalog/categories';

/** Returns the line's part category, or null when nothing says that it is a PC part. */
export function getLineCategory({ part, category, candidates }) {
  const likelyCategory = part?.category ?? category ?? candidates[0]?.category;
  return CATEGORIES.includes(likelyCategory) ? likelyCategory : null;
}

/** Adds one unit of the line's part to `items`, and returns whether its slot had room. */
function addUnit(items, { part, priceJpy, isCustom = false }, isOwned) {
  const slot = part.category;
  const slotItems = items.filter((item) => item.slot === slot);
  const sameItem = slotItems.find((item) => item.part === part && item.priceOverrideJpy === priceJpy);

  if (sameItem && sameItem.quantity < getMaxQuantity(slot)) {
    sameItem.quantity += 1;
    sameItem.ownedQuantity += Number(isOwned);
    return true;
  }
  if (slotItems.length < getMaxItemCount(slot)) {
    items.push({
      slot,
      position: getNextPosition(items, slot),
      part,
      quantity: 1,
      ownedQuantity: Number(isOwned),
      priceOverrideJpy: priceJpy,
      isCustom,
    });
    return true;
  }
  return false;
}

/** Adds to `items` as many units as fit. The line's `otherItem` holds the rest. */
function placeLine(items, line) {
  const { name, part, quantity, ownedQuantity = 0, priceJpy, isLeftOut } = line;
  if (isLeftOut) {
    return { ...line, outcome: 'leftOut' };
  }
  if (!part) {
    const uncheckedCategory = getLineCategory(line);
    const otherItem = { name, priceJpy, quantity, ownedQuantity, uncheckedCategory };
    return { ...line, outcome: uncheckedCategory ? 'open' : 'otherItem', otherItem };
  }

  let placedQuantity = 0;
  while (placedQuantity < quantity && addUnit(items, line, placedQuantity < ownedQuantity)) {
    placedQuantity += 1;
  }
  if (placedQuantity === quantity) {
    return { ...line, outcome: 'matched' };
  }
  const otherItem = {
    name: part.name,
    priceJpy: getUnitPriceJpy({ part, priceOverrideJpy: priceJpy }),
    quantity: quantity - placedQuantity,
    ownedQuantity: Math.max(ownedQuantity - placedQuantity, 0),
    uncheckedCategory: part.category,
  };
  return { ...line, outcome: 'slotFull', otherItem };
}

/**
 * Distributes `lines`, which are entries of `parsePartList` after the user's choices, over a build's slots and other
 * items. Each returned line has an `outcome`, and `isOverLimit` if the build has no room for its other item.
 */
export function planBuild(lines) {
  const items = [];
  const placedLines = lines.map((line) => placeLine(items, line));
  const otherLines = placedLines.filter((line) => line.otherItem);
  // Unchecked parts take the room first, because the verdict must count them.
  const overLimitLines = sortBy(otherLines, (line) => !line.otherItem.uncheckedCategory).slice(MAX_OTHER_ITEM_COUNT);

  return {
    items,
    otherItems: otherLines.filter((line) => !overLimitLines.includes(line)).map((line) => line.otherItem),
    lines: placedLines.map((line) => ({ ...line, isOverLimit: overLimitLines.includes(line) })),
    overLimitCount: overLimitLines.length,
  };
}

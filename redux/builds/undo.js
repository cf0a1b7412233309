import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import range from 'lodash/range';

import { countSlotItems, findItem, insertItem, omitItem } from './buildItems';
import { editBuild } from './editBuild';
import { getMaxItemCount, MAX_DRIVE_COUNT, MAX_OTHER_ITEM_COUNT } from './limits';
import { selectBuildById } from './selectors';
import { getItemPartId } from './storedItems';
import { CATEGORIES } from '../catalog/categories';

function hasSamePart(item, otherItem) {
  return Boolean(item && otherItem) && getItemPartId(item) === getItemPartId(otherItem);
}

/** Returns `{ removedItem?, addedItem? }` at the first position of `slot` that differs, or null. */
function findSlotChange(previousItems, nextItems, slot) {
  const getContents = (items, position) => omit(findItem(items, { slot, position }), 'position');
  const position = range(MAX_DRIVE_COUNT).find(
    (index) => !isEqual(getContents(previousItems, index), getContents(nextItems, index)),
  );
  if (position === undefined) {
    return null;
  }
  const countDifference = countSlotItems(nextItems, slot) - countSlotItems(previousItems, slot);
  return {
    removedItem: countDifference <= 0 ? findItem(previousItems, { slot, position }) : undefined,
    addedItem: countDifference >= 0 ? findItem(nextItems, { slot, position }) : undefined,
  };
}

/**
 * Dispatches `thunk`, which edits at most one item a slot. Returns null when the edit removed or replaced no line, or
 * else the record that `undoEdit` takes, with the `name` of the first such line and whether it `isReplaced`.
 */
export function recordEdit(buildId, thunk) {
  return (dispatch, getState) => {
    const previousBuild = selectBuildById(getState(), buildId);
    dispatch(thunk);
    const nextBuild = selectBuildById(getState(), buildId);
    if (!previousBuild || !nextBuild) {
      return null;
    }

    const slotChanges = CATEGORIES.flatMap((slot) => findSlotChange(previousBuild.items, nextBuild.items, slot) ?? []);
    const removedOtherItems = previousBuild.otherItems
      .map((otherItem, index) => ({ otherItem, index }))
      .filter(({ otherItem }) => !nextBuild.otherItems.some(({ id }) => id === otherItem.id));
    const lostItem = slotChanges.find(
      ({ removedItem, addedItem }) => removedItem && !hasSamePart(removedItem, addedItem),
    )?.removedItem;
    const lostLine = lostItem ? (lostItem.cachedPart ?? lostItem.customPart) : removedOtherItems[0]?.otherItem;
    if (!lostLine) {
      return null;
    }
    const isReplaced = slotChanges.some(({ addedItem }) => addedItem);
    return { buildId, name: lostLine.name, isReplaced, slotChanges, removedOtherItems };
  };
}

function revertSlotChange(items, { removedItem, addedItem }) {
  const isAddedItemPresent = addedItem && hasSamePart(findItem(items, addedItem), addedItem);
  const remainingItems = isAddedItemPresent ? omitItem(items, addedItem) : items;
  return removedItem ? insertItem(remainingItems, removedItem) : remainingItems;
}

function insertOtherItem(otherItems, { otherItem, index }) {
  return [...otherItems.slice(0, index), otherItem, ...otherItems.slice(index)];
}

/**
 * Reverts a recorded edit and keeps every later one. Returns false, and changes nothing, when the build is gone or
 * later edits have left no room for the restored lines.
 */
export function undoEdit({ buildId, slotChanges, removedOtherItems }) {
  return (dispatch, getState) => {
    const build = selectBuildById(getState(), buildId);
    if (!build) {
      return false;
    }
    const items = slotChanges.reduce(revertSlotChange, build.items);
    const otherItems = removedOtherItems
      .filter(({ otherItem }) => !build.otherItems.some(({ id }) => id === otherItem.id))
      .reduce(insertOtherItem, build.otherItems);
    const hasRoom =
      CATEGORIES.every((slot) => countSlotItems(items, slot) <= getMaxItemCount(slot)) &&
      otherItems.length <= MAX_OTHER_ITEM_COUNT;
    if (hasRoom) {
      dispatch(editBuild(buildId, () => ({ items, otherItems })));
    }
    return hasRoom;
  };
}

import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import range from 'lodash/range';

import { countSlotItems, findItem, insertItem, omitItem } from './buildItems';
import { editBuild } from './editBuild';
import { getMaxItemCount, MAX_DRIVE_COUNT, MAX_OTHER_ITEM_COUNT } from './limits';
import { countBoughtUnits } from './purchases';
import { selectBuildById } from './selectors';
import { getItemPartId } from './storedItems';
import { CATEGORIES } from '../catalog/categories';

function hasSamePart(firstItem, secondItem) {
  return Boolean(firstItem && secondItem) && getItemPartId(firstItem) === getItemPartId(secondItem);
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

/** Returns the previous and the next state of each other item that an edit changed or removed. */
function findOtherItemChanges(previousOtherItems, nextOtherItems) {
  return previousOtherItems.flatMap((otherItem, index) => {
    const nextOtherItem = nextOtherItems.find(({ id }) => id === otherItem.id);
    return isEqual(otherItem, nextOtherItem) ? [] : { otherItem, nextOtherItem, index };
  });
}

function hasLostMarkOrPrice(line, nextLine) {
  return (
    nextLine.ownedQuantity < line.ownedQuantity ||
    countBoughtUnits(nextLine) < countBoughtUnits(line) ||
    (line.enteredPriceJpy !== null && nextLine.enteredPriceJpy === null)
  );
}

/** Returns `{ name, kind: 'removed' | 'replaced' | 'changed' }` for the first line that lost data, or undefined. */
function findLoss(slotChanges, otherItemChanges) {
  const removalKind = slotChanges.some(({ addedItem }) => addedItem) ? 'replaced' : 'removed';
  const linePairs = [
    ...slotChanges
      .filter(({ removedItem }) => removedItem)
      .map(({ removedItem, addedItem }) => [removedItem, hasSamePart(removedItem, addedItem) ? addedItem : undefined]),
    ...otherItemChanges.map(({ otherItem, nextOtherItem }) => [otherItem, nextOtherItem]),
  ];
  const [line, nextLine] = linePairs.find((pair) => !pair[1] || hasLostMarkOrPrice(...pair)) ?? [];
  return line && { name: (line.cachedPart ?? line.customPart ?? line).name, kind: nextLine ? 'changed' : removalKind };
}

/**
 * Dispatches `thunk`, which edits at most one item a slot. Returns the record that `undoEdit` takes, with the `name` and
 * `kind` of `findLoss`, or null when the edit discarded no line, purchase, owned mark or entered price.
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
    const otherItemChanges = findOtherItemChanges(previousBuild.otherItems, nextBuild.otherItems);
    const loss = findLoss(slotChanges, otherItemChanges);
    return loss ? { buildId, ...loss, slotChanges, otherItemChanges } : null;
  };
}

function revertSlotChange(items, { removedItem, addedItem }) {
  const isAddedItemPresent = addedItem && hasSamePart(findItem(items, addedItem), addedItem);
  const remainingItems = isAddedItemPresent ? omitItem(items, addedItem) : items;
  return removedItem ? insertItem(remainingItems, removedItem) : remainingItems;
}

function revertOtherItemChange(otherItems, { otherItem, index }) {
  const remainingItems = otherItems.filter(({ id }) => id !== otherItem.id);
  return [...remainingItems.slice(0, index), otherItem, ...remainingItems.slice(index)];
}

/**
 * Reverts a recorded edit and keeps every later one. Returns false, and changes nothing, when the build is gone or
 * later edits have left no room for the restored lines.
 */
export function undoEdit({ buildId, slotChanges, otherItemChanges }) {
  return (dispatch, getState) => {
    const build = selectBuildById(getState(), buildId);
    if (!build) {
      return false;
    }
    const items = slotChanges.reduce(revertSlotChange, build.items);
    const otherItems = otherItemChanges.reduce(revertOtherItemChange, build.otherItems);
    const hasRoom =
      CATEGORIES.every((slot) => countSlotItems(items, slot) <= getMaxItemCount(slot)) &&
      otherItems.length <= MAX_OTHER_ITEM_COUNT;
    if (hasRoom) {
      dispatch(editBuild(buildId, () => ({ items, otherItems })));
    }
    return hasRoom;
  };
}

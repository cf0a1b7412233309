import differenceBy from 'lodash/differenceBy';
import range from 'lodash/range';

import { countSlotItems, omitItem, updateItem } from '../../builds/buildItems';
import { getItemPriceJpy } from '../../builds/itemPrice';
import { evaluateBuild } from '../evaluateBuild';

// Highest first. A build keeps at least one unit and one drive.
function getLowerQuantities(items, item) {
  if (item.slot === 'storage') {
    return countSlotItems(items, 'storage') > 1 ? [0] : [];
  }
  return range(item.quantity - 1, 0, -1);
}

function setQuantity(items, item, quantity) {
  return quantity === 0 ? omitItem(items, item) : updateItem(items, item, () => ({ ...item, quantity }));
}

function getPriceDifferenceJpy(item, quantity) {
  const previousPriceJpy = getItemPriceJpy(item);
  return previousPriceJpy === null ? null : getItemPriceJpy({ ...item, quantity }) - previousPriceJpy;
}

/**
 * Returns the smallest reduction of `item` that solves `problem` and adds no other (quantity 0 removes the item), or
 * null. Its `assessment` has the notes that it adds.
 */
export function findReduction({ items, otherItems, item, problem }) {
  const before = evaluateBuild(items, otherItems);
  const otherProblems = differenceBy(before.problems, [problem], 'code');

  for (const quantity of getLowerQuantities(items, item)) {
    const evaluation = evaluateBuild(setQuantity(items, item, quantity), otherItems);
    if (differenceBy(evaluation.problems, otherProblems, 'code').length === 0) {
      const advisories = differenceBy(evaluation.advisories, before.advisories, 'code');
      return {
        item,
        quantity,
        priceDifferenceJpy: getPriceDifferenceJpy(item, quantity),
        assessment: { slot: item.slot, problems: [], advisories, skippedFits: [], quantity, evaluation },
      };
    }
  }
  return null;
}

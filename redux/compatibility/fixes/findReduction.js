import range from 'lodash/range';

import { omitItem } from '../../builds/buildItems';
import { getItemPriceJpy } from '../../builds/itemPrice';
import { evaluateBuild } from '../evaluateBuild';

// Highest first. A build keeps at least one memory kit and one drive.
function getLowerQuantities(items, item) {
  if (item.slot === 'storage') {
    return items.some((otherItem) => otherItem.slot === 'storage' && otherItem !== item) ? [0] : [];
  }
  return range(item.quantity - 1, 0, -1);
}

function setQuantity(items, item, quantity) {
  if (quantity === 0) {
    return omitItem(items, item);
  }
  return items.map((otherItem) => (otherItem === item ? { ...item, quantity } : otherItem));
}

/** Returns the smallest reduction of `item` that solves `problem` (quantity 0 removes the item), or null. */
export function findReduction({ items, item, problem }) {
  const quantity = getLowerQuantities(items, item).find((lowerQuantity) => {
    const { problems } = evaluateBuild(setQuantity(items, item, lowerQuantity));
    return problems.every(({ code }) => code !== problem.code);
  });
  if (quantity === undefined) {
    return null;
  }
  return { item, quantity, priceDifferenceJpy: getItemPriceJpy({ ...item, quantity }) - getItemPriceJpy(item) };
}

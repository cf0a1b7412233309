import isEqual from 'lodash/isEqual';

import { sortReplacements } from './replacementOrder';
import { createSwapAssessor } from './swapAssessor';
import { getItemPriceJpy } from '../../builds/itemPrice';

const MAX_SWAP_COUNT = 3;

function hasSameMakerAndSpecs(part, otherPart) {
  return part.maker === otherPart.maker && isEqual(part.specs, otherPart.specs);
}

function takeDistinctSwaps(swaps) {
  const distinctSwaps = [];
  for (const swap of swaps) {
    if (!distinctSwaps.some(({ part }) => hasSameMakerAndSpecs(part, swap.part))) {
      distinctSwaps.push(swap);
    }
    if (distinctSwaps.length === MAX_SWAP_COUNT) {
      break;
    }
  }
  return distinctSwaps;
}

/**
 * Returns the best replacements for `item` that solve `problem`. Swaps that need a further change are offered only
 * if the item has no clean swap, and never for an item that merely contributes to the problem.
 */
export function findSwaps({ parts, item, problem, candidates }) {
  const assessSwap = createSwapAssessor({ parts, item, problemCode: problem.code });
  const swaps = sortReplacements(candidates, item.part)
    .map(assessSwap)
    .filter(Boolean)
    .sort((a, b) => a.remainingProblemCount - b.remainingProblemCount);
  const cleanSwaps = swaps.filter(({ nextSlots }) => nextSlots.length === 0);
  const offeredSwaps = cleanSwaps.length === 0 && problem.slots.includes(item.slot) ? swaps : cleanSwaps;

  return takeDistinctSwaps(offeredSwaps).map(({ part, nextSlots }) => ({
    part,
    priceDifferenceJpy: getItemPriceJpy({ part, quantity: item.quantity }) - getItemPriceJpy(item),
    nextSlots,
  }));
}

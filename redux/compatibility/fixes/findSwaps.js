import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';

import { createSwapAssessor } from './swapAssessor';
import { compareDistances, compareSwaps, createDistanceMeasure, isCleanSwap } from './swapOrder';
import { getReplacementDifferenceJpy } from '../../builds/itemPrice';
import { memoizeByRuleSpecs } from '../memoizeByRuleSpecs';

const MAX_SWAP_COUNT = 3;

function hasSameMakerAndSpecs({ part }, { part: otherPart }) {
  return part.maker === otherPart.maker && isEqual(part.specs, otherPart.specs);
}

function findBestSwaps({ candidates, measureDistance, assessSwap }) {
  let bestSwaps = [];
  for (const part of candidates) {
    const swapToBeat = bestSwaps[MAX_SWAP_COUNT - 1];
    const distance = measureDistance(part);
    // Running the rules is the costly step, and only a nearer part can beat a swap that leaves no problem.
    if (swapToBeat?.remainingProblemCount === 0 && compareDistances(distance, swapToBeat.distance) >= 0) {
      continue;
    }

    const assessment = assessSwap(part);
    const swap = assessment && { ...assessment, part, distance };
    if (swap && (!swapToBeat || compareSwaps(swap, swapToBeat) < 0)) {
      bestSwaps = uniqWith([...bestSwaps, swap].sort(compareSwaps), hasSameMakerAndSpecs).slice(0, MAX_SWAP_COUNT);
    }
  }
  return bestSwaps;
}

/**
 * Returns the best replacements for `item` that solve `problem`. Swaps that need a further change are offered only
 * if the item has no clean swap, and never for an item that merely contributes to the problem.
 */
export function findSwaps({ parts, item, problem, candidates }) {
  const swaps = findBestSwaps({
    candidates,
    measureDistance: createDistanceMeasure(item.part),
    assessSwap: memoizeByRuleSpecs(item.slot, createSwapAssessor({ parts, item, problemCode: problem.code })),
  });
  const allowsFurtherChange = problem.slots.includes(item.slot) && !swaps.some(isCleanSwap);

  return (allowsFurtherChange ? swaps : swaps.filter(isCleanSwap)).map(({ part, nextSlots }) => ({
    part,
    priceDifferenceJpy: getReplacementDifferenceJpy(item, part),
    nextSlots: uniq(nextSlots),
  }));
}

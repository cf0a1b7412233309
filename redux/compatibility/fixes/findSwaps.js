import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import { isComparableReplacement } from './comparableReplacement';
import { compareSwaps, isCleanSwap, measureDistance } from './swapOrder';
import { getReplacementDifferenceJpy, hasReferencePrice } from '../../builds/itemPrice';
import { createChangeAssessor, createFindingsGetter, createSolutionPredicate } from '../assessChange';
import { evaluateBuild } from '../evaluateBuild';
import { RULES_BY_CODE } from '../rules/rules';

const MAX_SWAP_COUNT = 3;

function hasCode(findings, code) {
  return findings.some((finding) => finding.code === code);
}

/** Returns whether `part` is a PSU or cooler that does not pass its check, or a PSU below the card's recommendation. */
function isUnderpowered({ category }, { problems, advisories }) {
  const hasCheckProblem = problems.some(({ code }) => RULES_BY_CODE[code].checkName === category);
  if (category === 'psu') {
    return hasCheckProblem || hasCode(advisories, 'psuBelowGpuRecommendation');
  }
  return category === 'cooler' && hasCheckProblem;
}

/**
 * Returns a function that describes replacing `item` with a part, or gives null if that must not be offered.
 * `nextSlots` holds a slot to change for each problem or missing part that the swap adds.
 */
function createSwapDescriber(items, item, otherItems) {
  const before = evaluateBuild(items, otherItems);
  const getFindings = createFindingsGetter(items, item, otherItems);

  return function describeSwap(part) {
    const { problems, advisories, skippedFits } = getFindings(part);
    if (
      isUnderpowered(part, { problems, advisories }) ||
      skippedFits.some(({ code }) => !hasCode(before.skippedFits, code))
    ) {
      return null;
    }
    const addedFindings = [
      ...problems.filter(({ code }) => !hasCode(before.problems, code)),
      ...advisories.filter(({ code, severity }) => severity === 'missing' && !hasCode(before.advisories, code)),
    ];
    return {
      part,
      nextSlots: uniq(addedFindings.map(({ slots }) => slots.find((slot) => slot !== item.slot))),
      problemCount: problems.length,
      caveatCount: advisories.length + skippedFits.length,
      distance: measureDistance(item.part, part),
    };
  };
}

function takeDistinctSwaps(swaps) {
  const distinctSwaps = [];
  for (const swap of swaps) {
    const isRepeat = distinctSwaps.some(
      ({ part }) => part.maker === swap.part.maker && isEqual(part.specs, swap.part.specs),
    );
    if (!isRepeat) {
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
export function findSwaps({ items, otherItems, item, problem, candidates }) {
  const swaps = candidates
    .filter((part) => hasReferencePrice(part) && isComparableReplacement(item.part, part))
    .filter(createSolutionPredicate(items, item, problem.code))
    .map(createSwapDescriber(items, item, otherItems))
    .filter(Boolean);
  const allowsFurtherChange = problem.slots.includes(item.slot) && !swaps.some(isCleanSwap);
  const offeredSwaps = allowsFurtherChange ? swaps : swaps.filter(isCleanSwap);
  const assessChange = createChangeAssessor(items, item, otherItems);

  return takeDistinctSwaps(offeredSwaps.sort(compareSwaps)).map(({ part, nextSlots }) => ({
    part,
    nextSlots,
    priceDifferenceJpy: getReplacementDifferenceJpy(item, part),
    assessment: assessChange(part),
  }));
}

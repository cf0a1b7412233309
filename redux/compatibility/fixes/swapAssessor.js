import { findSkippedFits } from '../advisories/fits';
import { findMissingPartAdvisories } from '../advisories/missingParts';
import { putPart } from '../buildParts';
import { isItemInvolved } from '../itemProblems';
import { createProblemFinder } from '../problems';

function isHdd(part) {
  return part.specs.kind === 'HDD';
}

/**
 * Returns a function that assesses replacing `item` with a part. Its result is null unless the swap solves the problem
 * without relying on an unknown spec. `nextSlots` holds a slot to change for each problem or missing-part advisory that
 * the swap adds. `remainingProblemCount` counts those and the unsolved problems that the item is involved in.
 */
export function createSwapAssessor({ parts, item, problemCode }) {
  const findProblems = createProblemFinder(item.slot);
  const currentCodes = [...findProblems(parts), ...findMissingPartAdvisories(parts)].map(({ code }) => code);
  const currentSkippedFits = findSkippedFits(parts);
  const isTargetProblem = ({ code }) => code === problemCode;
  const isAdded = ({ code }) => !currentCodes.includes(code);
  const isUnsolved = (problem) => !isAdded(problem) && isItemInvolved(problem, item);
  const isNewlySkipped = (code) => !currentSkippedFits.includes(code);
  const getOtherSlot = ({ slots }) => slots.find((slot) => slot !== item.slot);

  return function assessSwap(part) {
    if (isHdd(part) && !isHdd(item.part)) {
      return null;
    }
    const nextParts = putPart(parts, item, part);
    const problems = findProblems(nextParts);
    if (problems.some(isTargetProblem) || findSkippedFits(nextParts).some(isNewlySkipped)) {
      return null;
    }

    const addedProblems = problems.concat(findMissingPartAdvisories(nextParts)).filter(isAdded);
    const nextSlots = addedProblems.map(getOtherSlot);
    // An added problem that has no other slot would need this same part replaced again.
    if (nextSlots.includes(undefined)) {
      return null;
    }
    return { nextSlots, remainingProblemCount: problems.filter(isUnsolved).length + addedProblems.length };
  };
}

import { isNvmeDrive, isSataDrive } from './buildParts';

const DRIVE_FILTERS = { m2SlotsExceeded: isNvmeDrive, sataPortsExceeded: isSataDrive };

function isProblemOfItem(problem, { slot, part }) {
  return problem.slots.includes(slot) && (slot !== 'storage' || DRIVE_FILTERS[problem.code](part));
}

/** Returns whether `problem` is the item's own, or one that the item contributes to. */
export function isItemInvolved(problem, item) {
  return isProblemOfItem(problem, item) || (problem.contributingSlots?.includes(item.slot) ?? false);
}

/** Returns the problems that belong on the row of `item`. */
export function getItemProblems(problems, item) {
  return problems.filter((problem) => isProblemOfItem(problem, item));
}

/** Returns the worst result of each slot that has a problem. `problems` must list fails first. */
export function getSlotResults(problems) {
  const slotResults = {};
  for (const { slots, result } of problems) {
    for (const slot of slots) {
      slotResults[slot] ??= result;
    }
  }
  return slotResults;
}

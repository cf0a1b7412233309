import { getBuildParts, putPart } from './buildParts';
import { isItemInvolved } from './itemProblems';
import { memoizeByRuleSpecs } from './memoizeByRuleSpecs';
import { createProblemFinder } from './problems';

/**
 * Returns a function that lists the problems, fails first, that a part would be involved in at `address`.
 *
 * @param {{ slot: string, position: number }} address
 */
export function createCandidateChecker(items, address) {
  const parts = getBuildParts(items);
  const findProblems = createProblemFinder(address.slot);

  return memoizeByRuleSpecs(address.slot, (part) => {
    const item = { slot: address.slot, part };
    return findProblems(putPart(parts, address, part)).filter((problem) => isItemInvolved(problem, item));
  });
}

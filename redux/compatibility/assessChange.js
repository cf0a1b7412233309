import { getBuildParts, getFilledSlots, putPart } from './buildParts';
import { evaluateBuild } from './evaluateBuild';
import { isPartInvolved } from './itemProblems';
import { isProblemRule, RULES_BY_CODE, RULES_BY_SLOT } from './rules/rules';
import { findFindings, getOutcome, hasRuleSlots, isRuleActive } from './rules/runRules';
import { findItem, putItem } from '../builds/buildItems';

// A change puts a part at an `address`, which is `{ slot, position }`. The findings of a change are those of the build
// afterwards that it did not have before, or that the part is involved in.

/** In the picker's order. 'unconfirmed' means a skipped fit. A missing part or a note does not affect the fit. */
export const FITS = ['fits', 'unconfirmed', 'problem'];

/**
 * Returns `{ rule, previousOutcome }` for each rule that a change of `slot` can trigger, most severe first. A
 * missing-part rule that the replaced part satisfied is included even while core slots are empty.
 */
function getAffectedRules(parts, slot) {
  const filledSlots = getFilledSlots(parts);
  const nextFilledSlots = [...filledSlots, slot];
  const affectedRules = [];
  for (const rule of RULES_BY_SLOT[slot]) {
    const hadRuleSlots = hasRuleSlots(rule, filledSlots);
    const previousOutcome = hadRuleSlots ? getOutcome(rule, parts) : null;
    if (isRuleActive(rule, nextFilledSlots) || (hadRuleSlots && previousOutcome === null)) {
      affectedRules.push({ rule, previousOutcome });
    }
  }
  return affectedRules;
}

function getChangeOutcome({ rule, previousOutcome }, nextParts, part) {
  const outcome = getOutcome(rule, nextParts);
  return outcome !== null && (outcome !== previousOutcome || isPartInvolved(rule, nextParts, part)) ? outcome : null;
}

/** Like `createFitClassifier`, for the result of `getBuildParts`. */
export function createPartsFitClassifier(parts, address) {
  const affectedRules = getAffectedRules(parts, address.slot).filter(({ rule }) => rule.severity !== 'info');

  return function classifyFit(part) {
    const nextParts = putPart(parts, address, part);
    let fit = 'fits';
    for (const affectedRule of affectedRules) {
      const outcome = getChangeOutcome(affectedRule, nextParts, part);
      if (outcome === 'violated' && isProblemRule(affectedRule.rule)) {
        return 'problem';
      }
      if (outcome === 'skipped') {
        fit = 'unconfirmed';
      }
    }
    return fit;
  };
}

/** Returns a function that gives only the `fit` of a part's assessment, fast enough for a whole category. */
export function createFitClassifier(items, address) {
  return createPartsFitClassifier(getBuildParts(items), address);
}

/**
 * Returns a function that assesses putting a part at `address`. An assessment has the change's `problems`, other
 * `advisories` and `skippedFits`, the `quantity` that is put in, and the `evaluation` of the build afterwards.
 */
export function createChangeAssessor(items, address, otherItems = []) {
  const { slot, position } = address;
  const parts = getBuildParts(items);
  const affectedRules = getAffectedRules(parts, slot);
  const classifyFit = createPartsFitClassifier(parts, address);

  return function assessChange(part) {
    const nextItems = putItem(items, { slot, position, part });
    const nextParts = getBuildParts(nextItems);
    const rules = affectedRules
      .filter((affectedRule) => getChangeOutcome(affectedRule, nextParts, part))
      .map(({ rule }) => rule);
    const { problems, advisories, skippedFits } = findFindings(nextParts, rules);
    return {
      slot,
      fit: classifyFit(part),
      problems,
      advisories: advisories.filter(({ severity }) => severity !== 'conflict'),
      skippedFits,
      quantity: findItem(nextItems, address).quantity,
      evaluation: evaluateBuild(nextItems, otherItems),
    };
  };
}

export function hasFindings({ problems, advisories, skippedFits }) {
  return problems.length + advisories.length + skippedFits.length > 0;
}

/** Returns a function that tells whether a part at `address` removes the problem without leaving it unchecked. */
export function createSolutionPredicate(items, address, problemCode) {
  const parts = getBuildParts(items);
  const rule = RULES_BY_CODE[problemCode];
  const isActive = isRuleActive(rule, [...getFilledSlots(parts), address.slot]);
  return (part) => !isActive || getOutcome(rule, putPart(parts, address, part)) === null;
}

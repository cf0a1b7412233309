import xor from 'lodash/xor';

import { getBuildParts, getFilledSlots, putPart } from './buildParts';
import { evaluateBuild } from './evaluateBuild';
import { isPartInvolved } from './itemProblems';
import { getInputSlots, isProblemRule, RULES_BY_CODE, RULES_BY_SLOT } from './rules/rules';
import { findFindings, getOutcome, hasRuleSlots, isRuleActive } from './rules/runRules';
import { findItem, getReplacementQuantity, putItem, updateItem } from '../builds/buildItems';

// A change puts a part at an `address`, which is `{ slot, position, quantity? }`; the quantity defaults to that of the
// replaced item. The findings of a change are those of the build afterwards that it did not have before, or that the
// part is involved in.

/**
 * Returns `{ rule, previousOutcome }` for each rule that a change of `slot` can trigger, most severe first. A
 * missing-part rule that the replaced part satisfied is included even while core slots are empty.
 */
function getAffectedRules(partsBySlot, slot) {
  const filledSlots = getFilledSlots(partsBySlot);
  const nextFilledSlots = [...filledSlots, slot];
  const affectedRules = [];
  for (const rule of RULES_BY_SLOT[slot]) {
    const hadRuleSlots = hasRuleSlots(rule, filledSlots);
    const previousOutcome = hadRuleSlots ? getOutcome(rule, partsBySlot) : null;
    if (isRuleActive(rule, nextFilledSlots) || (hadRuleSlots && previousOutcome === null)) {
      affectedRules.push({ rule, previousOutcome });
    }
  }
  return affectedRules;
}

function getChangeOutcome({ rule, previousOutcome }, nextPartsBySlot, part) {
  const outcome = getOutcome(rule, nextPartsBySlot);
  return outcome !== null && (outcome !== previousOutcome || isPartInvolved(rule, nextPartsBySlot, part))
    ? outcome
    : null;
}

/**
 * Returns a function that gives only the `fit` of a part's assessment, fast enough for a whole category: 'problem',
 * 'unconfirmed' (a skipped fit) or 'fits'. A missing part or a note does not affect it.
 */
export function createFitClassifier(items, address, otherItems = []) {
  const partsBySlot = getBuildParts(items, otherItems);
  const affectedRules = getAffectedRules(partsBySlot, address.slot).filter(({ rule }) => rule.severity !== 'info');

  return function classifyFit(part) {
    const nextPartsBySlot = putPart(partsBySlot, address, part);
    let fit = 'fits';
    for (const affectedRule of affectedRules) {
      const outcome = getChangeOutcome(affectedRule, nextPartsBySlot, part);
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

/** Returns a function that gives the `problems`, other `advisories` and `skippedFits` of putting a part at `address`. */
export function createFindingsGetter(items, address, otherItems = []) {
  const partsBySlot = getBuildParts(items, otherItems);
  const affectedRules = getAffectedRules(partsBySlot, address.slot);

  return function getFindings(part) {
    const nextPartsBySlot = putPart(partsBySlot, address, part);
    const rules = affectedRules
      .filter((affectedRule) => getChangeOutcome(affectedRule, nextPartsBySlot, part))
      .map(({ rule }) => rule);
    const { problems, advisories, skippedFits } = findFindings(nextPartsBySlot, rules);
    return { problems, advisories: advisories.filter(({ severity }) => severity !== 'conflict'), skippedFits };
  };
}

/**
 * Returns a function that assesses putting a part at `address`. An assessment has the change's findings and `fit`, the
 * `quantity` that is put in, and the `evaluation` of the build afterwards.
 */
export function createChangeAssessor(items, address, otherItems = []) {
  const { slot, position } = address;
  const quantity = address.quantity ?? getReplacementQuantity(findItem(items, address));
  const getFindings = createFindingsGetter(items, address, otherItems);
  const classifyFit = createFitClassifier(items, address, otherItems);

  return function assessChange(part) {
    const nextItems = updateItem(putItem(items, { slot, position, part }), address, (item) => ({ ...item, quantity }));
    return {
      ...getFindings(part),
      slot,
      fit: classifyFit(part),
      quantity,
      evaluation: evaluateBuild(nextItems, otherItems),
    };
  };
}

/** Returns the items of other slots that can cause a problem together with a part in `slot`. */
export function getRelatedItems(items, slot) {
  const inputSlots = getAffectedRules(getBuildParts(items), slot)
    .map(({ rule }) => rule)
    .filter(isProblemRule)
    .flatMap(getInputSlots);
  return items.filter((item) => item.slot !== slot && inputSlots.includes(item.slot));
}

export function hasFindings({ problems, advisories, skippedFits }) {
  return problems.length + advisories.length + skippedFits.length > 0;
}

/**
 * Returns a function that tells whether a part at `address` solves a problem: its rule can be checked and passes, and
 * no other problem between the same slots remains or takes its place.
 */
export function createSolutionPredicate(items, address, problemCode) {
  const partsBySlot = getBuildParts(items);
  const problemRule = RULES_BY_CODE[problemCode];
  const rules = getAffectedRules(partsBySlot, address.slot)
    .map(({ rule }) => rule)
    .filter((rule) => isProblemRule(rule) && xor(rule.slots, problemRule.slots).length === 0);

  return function solvesProblem(part) {
    const nextPartsBySlot = putPart(partsBySlot, address, part);
    return rules.every((rule) => {
      const outcome = getOutcome(rule, nextPartsBySlot);
      return outcome === null || (outcome === 'skipped' && rule !== problemRule);
    });
  };
}

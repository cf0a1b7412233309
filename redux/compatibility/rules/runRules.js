import { isProblemRule, RULES, RULES_BY_CODE } from './rules';
import { getFilledSlots, hasCoreSlots } from '../buildParts';

// The outcome of a rule is 'violated', 'skipped' (it applies but cannot be checked), or null.

/** Returns whether the slots that the rule is about are among `filledSlots`, and its `missingSlot` is not. */
export function hasRuleSlots({ slots, missingSlot }, filledSlots) {
  return slots.every((slot) => filledSlots.includes(slot)) && !filledSlots.includes(missingSlot);
}

export function isRuleActive(rule, filledSlots) {
  return hasRuleSlots(rule, filledSlots) && (!rule.missingSlot || hasCoreSlots(filledSlots));
}

export function getActiveRules(partsBySlot) {
  const filledSlots = getFilledSlots(partsBySlot);
  return RULES.filter((rule) => isRuleActive(rule, filledSlots));
}

function getUnknownSlots({ requiredSpecs }, partsBySlot) {
  const unknownSlots = [];
  for (const slot in requiredSpecs) {
    if (partsBySlot[slot].specs[requiredSpecs[slot]] === null) {
      unknownSlots.push(slot);
    }
  }
  return unknownSlots;
}

/** The slots that `rule` is about must be filled in `partsBySlot`. */
export function getOutcome(rule, partsBySlot) {
  if (rule.isApplicable && !rule.isApplicable(partsBySlot)) {
    return null;
  }
  if (rule.severity === null || (rule.requiredSpecs && getUnknownSlots(rule, partsBySlot).length > 0)) {
    return 'skipped';
  }
  return rule.isViolated(rule.getValues(partsBySlot)) ? 'violated' : null;
}

export function isRuleViolated(code, partsBySlot) {
  const rule = RULES_BY_CODE[code];
  return isRuleActive(rule, getFilledSlots(partsBySlot)) && getOutcome(rule, partsBySlot) === 'violated';
}

/** Returns the specs that `skippedFits` lack of the part in `slot`. */
export function getUnknownSpecNames(skippedFits, slot) {
  return skippedFits
    .filter(({ unknownSlots }) => unknownSlots.includes(slot))
    .map(({ code }) => RULES_BY_CODE[code].requiredSpecs[slot]);
}

function createProblem(rule, partsBySlot) {
  return {
    code: rule.code,
    result: rule.severity === 'fail' ? 'fail' : 'warn',
    slots: rule.slots,
    messageParams: rule.getValues(partsBySlot),
    ...(rule.getContributingSlots && { contributingSlots: rule.getContributingSlots(partsBySlot) }),
  };
}

function createAdvisory({ code, severity, slots, missingSlot, getValues }, partsBySlot) {
  return { code, severity, slots: missingSlot ? [missingSlot] : slots, messageParams: getValues(partsBySlot) };
}

function createSkippedFit(rule, partsBySlot) {
  const { code, slots, getValues } = rule;
  return { code, slots, unknownSlots: getUnknownSlots(rule, partsBySlot), messageParams: getValues(partsBySlot) };
}

/**
 * Returns the findings of `rules`, each list most severe first. A conflict is both a problem, whose `result` is 'warn',
 * and an advisory. The `slots` of a missing-part advisory hold the slot to fill.
 */
export function findFindings(partsBySlot, rules) {
  const findings = { problems: [], advisories: [], skippedFits: [] };
  for (const rule of rules) {
    const outcome = getOutcome(rule, partsBySlot);
    if (outcome === 'skipped') {
      findings.skippedFits.push(createSkippedFit(rule, partsBySlot));
    }
    if (outcome === 'violated' && isProblemRule(rule)) {
      findings.problems.push(createProblem(rule, partsBySlot));
    }
    if (outcome === 'violated' && !rule.checkName) {
      findings.advisories.push(createAdvisory(rule, partsBySlot));
    }
  }
  return findings;
}

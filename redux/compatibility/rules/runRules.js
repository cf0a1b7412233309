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

export function getActiveRules(parts) {
  const filledSlots = getFilledSlots(parts);
  return RULES.filter((rule) => isRuleActive(rule, filledSlots));
}

function getUnknownSlots({ requiredSpecs }, parts) {
  const unknownSlots = [];
  for (const slot in requiredSpecs) {
    if (parts[slot].specs[requiredSpecs[slot]] === null) {
      unknownSlots.push(slot);
    }
  }
  return unknownSlots;
}

/** The slots that `rule` is about must be filled in `parts`. */
export function getOutcome(rule, parts) {
  if (rule.isApplicable && !rule.isApplicable(parts)) {
    return null;
  }
  if (rule.severity === null || (rule.requiredSpecs && getUnknownSlots(rule, parts).length > 0)) {
    return 'skipped';
  }
  return rule.isViolated(rule.getValues(parts)) ? 'violated' : null;
}

export function isRuleViolated(code, parts) {
  const rule = RULES_BY_CODE[code];
  return isRuleActive(rule, getFilledSlots(parts)) && getOutcome(rule, parts) === 'violated';
}

/** Returns the specs that `skippedFits` lack of the part in `slot`. */
export function getUnknownSpecNames(skippedFits, slot) {
  return skippedFits
    .filter(({ unknownSlots }) => unknownSlots.includes(slot))
    .map(({ code }) => RULES_BY_CODE[code].requiredSpecs[slot]);
}

function createProblem(rule, parts) {
  return {
    code: rule.code,
    result: rule.severity === 'fail' ? 'fail' : 'warn',
    slots: rule.slots,
    messageParams: rule.getValues(parts),
    ...(rule.getContributingSlots && { contributingSlots: rule.getContributingSlots(parts) }),
  };
}

function createAdvisory({ code, severity, slots, missingSlot, getValues }, parts) {
  return { code, severity, slots: missingSlot ? [missingSlot] : slots, messageParams: getValues(parts) };
}

function createSkippedFit(rule, parts) {
  const { code, slots, getValues } = rule;
  return { code, slots, unknownSlots: getUnknownSlots(rule, parts), messageParams: getValues(parts) };
}

/**
 * Returns the findings of `rules`, each list most severe first. A conflict is both a problem, whose `result` is 'warn',
 * and an advisory. The `slots` of a missing-part advisory hold the slot to fill.
 */
export function findFindings(parts, rules) {
  const findings = { problems: [], advisories: [], skippedFits: [] };
  for (const rule of rules) {
    const outcome = getOutcome(rule, parts);
    if (outcome === 'skipped') {
      findings.skippedFits.push(createSkippedFit(rule, parts));
    }
    if (outcome === 'violated' && isProblemRule(rule)) {
      findings.problems.push(createProblem(rule, parts));
    }
    if (outcome === 'violated' && !rule.checkName) {
      findings.advisories.push(createAdvisory(rule, parts));
    }
  }
  return findings;
}

import { RULES_BY_CODE } from './rules/rules';

function isRuleAboutPart({ slots, concernsDrive }, part) {
  return slots.includes(part.category) && (part.category !== 'storage' || !concernsDrive || concernsDrive(part));
}

/** Returns whether `rule` is about `part`, or `part` contributes to its outcome for `partsBySlot`. */
export function isPartInvolved(rule, partsBySlot, part) {
  return isRuleAboutPart(rule, part) || (rule.getContributingSlots?.(partsBySlot).includes(part.category) ?? false);
}

/** Returns the problems that belong on the row of `item`. */
export function getItemProblems(problems, item) {
  return problems.filter(({ code }) => isRuleAboutPart(RULES_BY_CODE[code], item.part));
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

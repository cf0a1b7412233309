import memoize from 'lodash/memoize';

import { ACCEPTED_NOTES } from './suggestionRules';
import { getBuildParts, putPart } from '../../../../redux/compatibility/buildParts';
import { RULES_BY_SLOT } from '../../../../redux/compatibility/rules/rules';
import { findFindings, getOutcome, isRuleActive, isRuleViolated } from '../../../../redux/compatibility/rules/runRules';

// A missing part is no reason to refuse an item, since the search fills the other slots afterwards.
const getSlotRules = memoize(
  (slot, filledSlots) =>
    RULES_BY_SLOT[slot].filter((rule) => !rule.missingSlot && isRuleActive(rule, [...filledSlots, slot])),
  (slot, filledSlots) => `${slot}:${filledSlots}`,
);

/** Returns a test of the parts of `draft` with `slot` filled. `newSlots` are the slots whose parts are then bought. */
function createCheck(draft, slot, newSlots) {
  const rules = getSlotRules(
    slot,
    draft.items.map((item) => item.slot),
  );

  function isAcceptedSkip(rule, partsBySlot) {
    const [{ unknownSlots }] = findFindings(partsBySlot, [rule]).skippedFits;
    return !unknownSlots.some((unknownSlot) => newSlots.includes(unknownSlot));
  }

  function isAcceptedViolation(rule, partsBySlot) {
    const isCausedByNewPart =
      newSlots.some((newSlot) => RULES_BY_SLOT[newSlot].includes(rule)) &&
      (rule.slots.includes(slot) || !isRuleViolated(rule.code, draft.partsBySlot));
    return !isCausedByNewPart || Boolean(ACCEPTED_NOTES[rule.code]?.(partsBySlot, newSlots));
  }

  return function acceptsParts(partsBySlot) {
    return rules.every((rule) => {
      const outcome = getOutcome(rule, partsBySlot);
      if (outcome === 'skipped') {
        return isAcceptedSkip(rule, partsBySlot);
      }
      return outcome === null || isAcceptedViolation(rule, partsBySlot);
    });
  };
}

/**
 * Returns a function that asks the compatibility rules whether a part may be bought for the empty `slot` of `draft`. It
 * may cause no problem or note, and a fit may stay unconfirmed only where a kept part lacks the figure.
 */
export function createPurchaseCheck(draft, slot) {
  const acceptsParts = createCheck(draft, slot, [...draft.newSlots, slot]);
  const address = { slot, position: 0 };
  return (part) => acceptsParts(putPart(draft.partsBySlot, address, part));
}

/** Returns whether the user's own `item` suits the parts of `draft`, by the same standard. */
export function canKeepItem(draft, item) {
  return createCheck(draft, item.slot, draft.newSlots)(getBuildParts([...draft.items, item]));
}

import memoize from 'lodash/memoize';

import { ACCEPTED_NOTES, PSU_MARGIN_OVER_GPU_W } from './suggestionRules';
import { getBuildParts, putPart } from '../../../../redux/compatibility/buildParts';
import { RULES_BY_SLOT } from '../../../../redux/compatibility/rules/rules';
import { findFindings, getOutcome, isRuleActive, isRuleViolated } from '../../../../redux/compatibility/rules/runRules';

// A missing part is no reason to refuse an item, since the search fills the other slots afterwards.
const getSlotRules = memoize(
  (slot, filledSlots) =>
    RULES_BY_SLOT[slot].filter((rule) => !rule.missingSlot && isRuleActive(rule, [...filledSlots, slot])),
  (slot, filledSlots) => `${slot}:${filledSlots}`,
);

// No rule reads an unknown `recommendedPsuW`, so such a card would pass where the other cards of its chip are refused.
function hasPsuMargin({ gpu, psu }) {
  return (
    !psu || gpu.specs.recommendedPsuW !== null || psu.specs.wattage >= gpu.specs.boardPowerW + PSU_MARGIN_OVER_GPU_W
  );
}

/**
 * Returns a test of the parts of `draft` with `slot` filled. `newSlots` hold the parts that are then bought, and
 * `wasViolated(rule)` tells whether the user's own parts violate a rule already.
 */
function createCheck(draft, slot, newSlots, wasViolated) {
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
      (rule.slots.some((ruleSlot) => newSlots.includes(ruleSlot)) || !wasViolated(rule));
    return !isCausedByNewPart || Boolean(ACCEPTED_NOTES[rule.code]?.(partsBySlot, newSlots));
  }

  return function acceptsParts(partsBySlot) {
    if (newSlots.includes('gpu') && !hasPsuMargin(partsBySlot)) {
      return false;
    }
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
  const wasViolated = (rule) => isRuleViolated(rule.code, draft.partsBySlot);
  const acceptsParts = createCheck(draft, slot, [...draft.newSlots, slot], wasViolated);
  const address = { slot, position: 0 };
  return (part) => acceptsParts(putPart(draft.partsBySlot, address, part));
}

/** Returns whether `item` of the PC `currentItems` suits the parts of `draft`. A note that the PC has may remain. */
export function canKeepItem(draft, item, currentItems) {
  const wasViolated = (rule) => rule.severity === 'info' && isRuleViolated(rule.code, getBuildParts(currentItems));
  return createCheck(draft, item.slot, draft.newSlots, wasViolated)(getBuildParts([...draft.items, item]));
}

import memoize from 'lodash/memoize';

// The categories in which most parts are alike to the rules. A key must contain every spec that a check or fit reads.
const KEY_GETTERS = {
  motherboard: ({ specs: { socket, memoryType, formFactor, memorySlots, m2Slots, sataPorts } }) =>
    `${socket} ${memoryType} ${formFactor} ${memorySlots} ${m2Slots} ${sataPorts}`,
  memory: ({ specs: { type, modules } }) => `${type} ${modules}`,
  storage: ({ specs: { kind } }) => kind,
  psu: ({ specs: { wattage, formFactor } }) => `${wattage} ${formFactor}`,
};

/** Wraps `runRules(part)` so that it runs once for all parts of `category` that the rules cannot tell apart. */
export function memoizeByRuleSpecs(category, runRules) {
  const getKey = KEY_GETTERS[category];
  return getKey ? memoize(runRules, getKey) : runRules;
}

import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import { CASE_RULES } from './caseRules';
import { COOLER_RULES } from './coolerRules';
import { CPU_RULES } from './cpuRules';
import { MEMORY_RULES } from './memoryRules';
import { MISSING_PART_RULES } from './missingPartRules';
import { POWER_RULES } from './powerRules';
import { STORAGE_RULES } from './storageRules';
import { CATEGORIES } from '../../catalog/categories';

/**
 * @typedef {object} Rule Its functions take the result of `getBuildParts`, unless stated otherwise.
 * @property {string} code The key of its texts in compatibility.json.
 * @property {'fail' | 'warn' | 'conflict' | 'missing' | 'info' | null} severity Null for a fit that Kumiki cannot
 *   check, which is skipped whenever it applies and has no `isViolated`.
 * @property {string} [checkName] The check that reports a fail or a warn.
 * @property {string[]} slots The parts that it is about, starting with the one that is usually changed. It runs only
 *   when all of them are chosen.
 * @property {string[]} [otherInputSlots] Further slots that it reads, which may be empty.
 * @property {string} [missingSlot] It runs only while this slot is empty and the core slots are filled.
 * @property {Record<string, string>} [requiredSpecs] By slot, the nullable spec without which it is a skipped fit.
 * @property {(drive: object) => boolean} [concernsDrive] The drives that it is about. Default: all.
 * @property {(partsBySlot: object) => boolean} [isApplicable] Default: true.
 * @property {(partsBySlot: object) => object} getValues The values that `isViolated` compares and its texts show.
 * @property {(values: object) => boolean} [isViolated]
 * @property {(partsBySlot: object) => string[]} [getContributingSlots] Further slots whose replacement can solve it.
 */

const PROBLEM_SEVERITIES = ['fail', 'warn', 'conflict'];
const SEVERITIES = [...PROBLEM_SEVERITIES, 'missing', 'info', null];

/** Most severe first. */
export const RULES = sortBy(
  [
    ...CPU_RULES,
    ...MEMORY_RULES,
    ...POWER_RULES,
    ...COOLER_RULES,
    ...CASE_RULES,
    ...STORAGE_RULES,
    ...MISSING_PART_RULES,
  ],
  ({ severity }) => SEVERITIES.indexOf(severity),
);

export const RULES_BY_CODE = keyBy(RULES, 'code');

export function getInputSlots({ slots, otherInputSlots = [] }) {
  return [...slots, ...otherInputSlots];
}

/** By slot, the rules that read its part. */
export const RULES_BY_SLOT = Object.fromEntries(
  CATEGORIES.map((slot) => [slot, RULES.filter((rule) => getInputSlots(rule).includes(slot))]),
);

export function isProblemRule({ severity }) {
  return PROBLEM_SEVERITIES.includes(severity);
}

import pick from 'lodash/pick';

import { COMPACT_FORM_FACTORS } from './suggestionRules';
import { getLargestFormFactor } from '../../../../redux/catalog/derivedSpecs';

/** Each value is falsy while the user has no preference. `gpuMaker` is a key of `GPU_SERIES_BY_MAKER`. */
export const NO_PREFERENCES = { isWhite: false, isCompact: false, gpuMaker: null, hasWifi: false };

export const GPU_SERIES_BY_MAKER = { nvidia: 'GeForce', amd: 'Radeon', intel: 'Arc' };

export function isGpuOfMaker(gpu, gpuMaker) {
  return gpu.specs.chipset?.startsWith(GPU_SERIES_BY_MAKER[gpuMaker]) ?? false;
}

export function isWhite(part) {
  return part.color === 'white';
}

/** By preference and slot, what a part to buy must satisfy. Memory and the PSU are white only where possible. */
const PREFERENCE_TESTS = {
  isWhite: { case: isWhite, gpu: isWhite, motherboard: isWhite, cooler: isWhite },
  isCompact: {
    case: ({ specs }) => COMPACT_FORM_FACTORS.includes(getLargestFormFactor(specs)),
    motherboard: ({ specs }) => COMPACT_FORM_FACTORS.includes(specs.formFactor),
  },
  gpuMaker: { gpu: isGpuOfMaker },
  hasWifi: { motherboard: ({ specs }) => specs.hasWifi === true },
};

export function getActivePreferenceNames(preferences) {
  return Object.keys(PREFERENCE_TESTS).filter((name) => preferences[name]);
}

export function filterByPreferences(parts, slot, preferences) {
  const names = getActivePreferenceNames(preferences).filter((name) => PREFERENCE_TESTS[name][slot]);
  return parts.filter((part) => names.every((name) => PREFERENCE_TESTS[name][slot](part, preferences[name])));
}

export function clearPreferences(preferences, names) {
  return { ...preferences, ...pick(NO_PREFERENCES, names) };
}

/** Returns the preferences that concern a part which is still to be chosen. */
export function getApplicablePreferenceNames(workload, keptSlots = []) {
  const isOpenSlot = (slot) => !keptSlots.includes(slot) && (slot !== 'gpu' || workload.gpu !== null);
  // A kept case settles the size, whatever the board.
  const getSlots = (name) => (name === 'isCompact' ? ['case'] : Object.keys(PREFERENCE_TESTS[name]));
  return Object.keys(PREFERENCE_TESTS).filter((name) => getSlots(name).some(isOpenSlot));
}

/** A preference outlives a change to a workload that shows no chip for it, and must then have no effect. */
export function clearInapplicablePreferences(preferences, workload) {
  return { ...NO_PREFERENCES, ...pick(preferences, getApplicablePreferenceNames(workload)) };
}

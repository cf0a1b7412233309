import { countModules } from './buildParts';

export const BASE_POWER_W = 50;
export const DRIVE_POWER_W = 5;
export const MODULE_POWER_W = 3;

// A percentage, because 1.3 has no exact binary representation.
export const SUFFICIENT_PSU_PERCENT = 130;
export const PSU_WATTAGE_STEP_W = 50;

/** The slots that `getPowerDraw` reads. */
export const POWER_SLOTS = ['cpu', 'gpu', 'memory', 'storage'];

export function getPowerDraw(partsBySlot) {
  return {
    cpuW: partsBySlot.cpu?.specs.tdpW ?? 0,
    gpuW: (partsBySlot.gpu?.specs.boardPowerW ?? 0) * partsBySlot.gpuQuantity,
    otherW: BASE_POWER_W + partsBySlot.drives.length * DRIVE_POWER_W + countModules(partsBySlot) * MODULE_POWER_W,
  };
}

function sumPowerDraw({ cpuW, gpuW, otherW }) {
  return cpuW + gpuW + otherW;
}

/** Returns whether the estimate leaves out a CPU or graphics card whose specs are unknown. */
export function isEstimatePartial({ uncheckedSlots }) {
  return uncheckedSlots.includes('cpu') || uncheckedSlots.includes('gpu');
}

export function getEstimatedPowerW(partsBySlot) {
  return sumPowerDraw(getPowerDraw(partsBySlot));
}

/** Returns the estimate with the CPU at its `maxPowerW`, or null if that is unknown. */
export function getPeakPowerW(partsBySlot) {
  const maxPowerW = partsBySlot.cpu?.specs.maxPowerW ?? null;
  return maxPowerW === null ? null : sumPowerDraw({ ...getPowerDraw(partsBySlot), cpuW: maxPowerW });
}

/** Returns the lowest wattage that passes the PSU check. */
function getSufficientPsuW(estimatedPowerW) {
  return Math.ceil((estimatedPowerW * SUFFICIENT_PSU_PERCENT) / 100);
}

/** Returns the result of the PSU check. */
export function rateWattage(wattage, estimatedPowerW) {
  if (wattage < estimatedPowerW) {
    return 'fail';
  }
  return wattage < getSufficientPsuW(estimatedPowerW) ? 'warn' : 'pass';
}

export function getRecommendedPsuW(estimatedPowerW) {
  return Math.ceil(getSufficientPsuW(estimatedPowerW) / PSU_WATTAGE_STEP_W) * PSU_WATTAGE_STEP_W;
}

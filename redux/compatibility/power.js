import { countModules } from './buildParts';

export const BASE_POWER_W = 50;
export const DRIVE_POWER_W = 5;
export const MODULE_POWER_W = 3;

// A percentage, because 1.3 has no exact binary representation.
export const SUFFICIENT_PSU_PERCENT = 130;
export const PSU_WATTAGE_STEP_W = 50;

/** The slots that `getPowerDraw` reads. */
export const POWER_SLOTS = ['cpu', 'gpu', 'memory', 'storage'];

export function getPowerDraw(parts) {
  return {
    cpuW: parts.cpu?.specs.tdpW ?? 0,
    gpuW: (parts.gpu?.specs.boardPowerW ?? 0) * parts.gpuQuantity,
    otherW: BASE_POWER_W + parts.drives.length * DRIVE_POWER_W + countModules(parts) * MODULE_POWER_W,
  };
}

export function sumPowerDraw({ cpuW, gpuW, otherW }) {
  return cpuW + gpuW + otherW;
}

export function getEstimatedPowerW(parts) {
  return sumPowerDraw(getPowerDraw(parts));
}

/** Returns the estimate with the CPU at its `maxPowerW`, or null if that is unknown. */
export function getPeakPowerW(parts) {
  const maxPowerW = parts.cpu?.specs.maxPowerW ?? null;
  return maxPowerW === null ? null : sumPowerDraw({ ...getPowerDraw(parts), cpuW: maxPowerW });
}

/** Returns the lowest wattage that passes the PSU check. */
export function getSufficientPsuW(estimatedPowerW) {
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

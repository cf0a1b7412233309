import {
  getEstimatedPowerW,
  getPeakPowerW,
  getPowerDraw,
  getRecommendedPsuW,
  POWER_SLOTS,
  rateWattage,
} from '../power';

const PEAK_PSU_PERCENT = 120;
const MIN_UNCOMMON_8_PIN_COUNT = 3;

function hasCpuOrGpu({ cpu, gpu }) {
  return cpu !== null || gpu !== null;
}

function getWattageValues(partsBySlot) {
  const estimatedPowerW = getEstimatedPowerW(partsBySlot);
  return {
    wattage: partsBySlot.psu.specs.wattage,
    estimatedPowerW,
    recommendedPsuW: getRecommendedPsuW(estimatedPowerW),
  };
}

function passesPsuCheck(partsBySlot) {
  return rateWattage(partsBySlot.psu.specs.wattage, getEstimatedPowerW(partsBySlot)) === 'pass';
}

/** Returns the GPU's and the CPU's slot, each only if the PSU check would do better without its draw. */
function getContributingSlots(partsBySlot) {
  const { wattage } = partsBySlot.psu.specs;
  const { cpuW, gpuW, otherW } = getPowerDraw(partsBySlot);
  const result = rateWattage(wattage, cpuW + gpuW + otherW);
  const slots = [];
  if (rateWattage(wattage, cpuW + otherW) !== result) {
    slots.push('gpu');
  }
  if (rateWattage(wattage, gpuW + otherW) !== result) {
    slots.push('cpu');
  }
  return slots;
}

function getConnectorValues({ gpu, gpuQuantity, psu }) {
  return {
    gpu8PinCount: gpu.specs.pcie8PinCount === null ? null : gpu.specs.pcie8PinCount * gpuQuantity,
    psu8PinCount: psu.specs.pcie8PinCount,
    is16PinUnconfirmed: gpu.specs.has16Pin === true && psu.specs.has16Pin !== true,
  };
}

/** Returns whether the build has a graphics card and a PSU whose connectors could not be compared. */
export function hasUncheckedConnectors({ gpu, psu }) {
  if (!gpu || !psu) {
    return false;
  }
  const { pcie8PinCount, has16Pin } = gpu.specs;
  return (
    pcie8PinCount === null ||
    has16Pin === null ||
    (pcie8PinCount > 0 && psu.specs.pcie8PinCount === null) ||
    (has16Pin && !psu.specs.has16Pin)
  );
}

/** @type {import('./rules').Rule[]} */
export const POWER_RULES = [
  {
    code: 'psuInsufficient',
    severity: 'fail',
    checkName: 'psu',
    slots: ['psu'],
    otherInputSlots: POWER_SLOTS,
    isApplicable: hasCpuOrGpu,
    getValues: getWattageValues,
    isViolated: ({ wattage, estimatedPowerW }) => rateWattage(wattage, estimatedPowerW) === 'fail',
    getContributingSlots,
  },
  {
    code: 'psuLowHeadroom',
    severity: 'warn',
    checkName: 'psu',
    slots: ['psu'],
    otherInputSlots: POWER_SLOTS,
    isApplicable: hasCpuOrGpu,
    getValues: getWattageValues,
    isViolated: ({ wattage, estimatedPowerW }) => rateWattage(wattage, estimatedPowerW) === 'warn',
    getContributingSlots,
  },
  {
    code: 'gpuPowerConnectorsExceeded',
    severity: 'conflict',
    slots: ['psu', 'gpu'],
    isApplicable: ({ gpu, psu }) => gpu.specs.pcie8PinCount !== null && psu.specs.pcie8PinCount !== null,
    getValues: getConnectorValues,
    isViolated: ({ gpu8PinCount, psu8PinCount }) => gpu8PinCount > psu8PinCount,
  },
  {
    code: 'psuBelowGpuRecommendation',
    severity: 'info',
    slots: ['psu', 'gpu'],
    otherInputSlots: POWER_SLOTS,
    isApplicable: passesPsuCheck,
    getValues: ({ gpu, psu }) => ({ wattage: psu.specs.wattage, recommendedPsuW: gpu.specs.recommendedPsuW }),
    isViolated: ({ wattage, recommendedPsuW }) => recommendedPsuW !== null && wattage < recommendedPsuW,
  },
  {
    code: 'psuBelowPeakPower',
    severity: 'info',
    slots: ['psu', 'cpu'],
    otherInputSlots: POWER_SLOTS,
    isApplicable: (partsBySlot) => partsBySlot.cpu.specs.maxPowerW !== null && passesPsuCheck(partsBySlot),
    getValues: (partsBySlot) => ({
      wattage: partsBySlot.psu.specs.wattage,
      peakPowerW: getPeakPowerW(partsBySlot),
      maxPowerW: partsBySlot.cpu.specs.maxPowerW,
    }),
    isViolated: ({ wattage, peakPowerW }) => wattage * 100 < peakPowerW * PEAK_PSU_PERCENT,
  },
  {
    code: 'gpuPowerCablesUnconfirmed',
    severity: 'info',
    slots: ['psu', 'gpu'],
    getValues: getConnectorValues,
    isViolated: ({ gpu8PinCount, psu8PinCount, is16PinUnconfirmed }) =>
      is16PinUnconfirmed || (psu8PinCount === null && (gpu8PinCount ?? 0) >= MIN_UNCOMMON_8_PIN_COUNT),
  },
];

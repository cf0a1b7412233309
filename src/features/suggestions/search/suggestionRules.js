// What an experienced builder asks of a build beyond compatibility.

/**
 * - `cpu` and `gpu`: which parts are eligible, and their weight in the score to maximize, in percent.
 *   A workload without `gpu` uses the CPU's integrated graphics.
 * - `tiers`: the least memory and NVMe storage from each budget upward, in ascending order.
 */
export const WORKLOADS = {
  gaming: {
    cpu: { weight: 15, maxCountedScore: 85, maxPowerW: 170 },
    gpu: { weight: 85, minVramGb: 8 },
    tiers: [
      { minBudgetJpy: 0, memoryGb: 16, driveGb: 1000, readSpeedMbPerS: 3500 },
      { minBudgetJpy: 350_000, memoryGb: 32, driveGb: 1000, readSpeedMbPerS: 6000 },
      { minBudgetJpy: 600_000, memoryGb: 32, driveGb: 2000, readSpeedMbPerS: 7000 },
    ],
  },
  creative: {
    cpu: { weight: 60, maxCountedScore: Infinity, maxPowerW: Infinity },
    gpu: { weight: 40, minVramGb: 12 },
    tiers: [
      { minBudgetJpy: 0, memoryGb: 32, driveGb: 1000, readSpeedMbPerS: 3500 },
      { minBudgetJpy: 450_000, memoryGb: 32, driveGb: 2000, readSpeedMbPerS: 7000 },
      { minBudgetJpy: 750_000, memoryGb: 64, driveGb: 2000, readSpeedMbPerS: 7000 },
    ],
  },
  everyday: {
    cpu: { weight: 100, maxCountedScore: 60, maxPowerW: Infinity },
    gpu: null,
    tiers: [{ minBudgetJpy: 0, memoryGb: 16, driveGb: 500, readSpeedMbPerS: 3500 }],
  },
};

export const MIN_CPU_CORE_COUNT = 6;
export const MIN_CPU_SCORE_PERCENT_OF_GPU = 85;

/** A CPU that peaks above this gets neither an entry chipset nor its bundled cooler. */
export const HIGH_CPU_POWER_W = 150;
export const ENTRY_CHIPSETS = ['A520', 'A620', 'A620A', 'B840', 'H610', 'H810'];

export const MOTHERBOARD_FORM_FACTORS = ['ATX', 'microATX'];
export const MIN_M2_SLOT_COUNT = 2;
export const MIN_MOTHERBOARD_PRICE_PERCENT_OF_CPU = 35;

export const MEMORY_MODULE_COUNT = 2;
export const MIN_MEMORY_SPEEDS_MTS = { DDR4: 3200, DDR5: 5600 };

export const MIN_COOLER_RATING_PERCENT_OF_CPU_PEAK = 110;
export const MIN_COOLER_PRICE_PERCENT_OF_CPU = 8;

export const PSU_FORM_FACTOR = 'ATX';
/** In ascending order. A PSU whose rating names none of them is never suggested. */
export const PSU_GRADES = ['Bronze', 'Silver', 'Gold', 'Platinum', 'Titanium'];
export const HIGH_BUILD_POWER_W = 400;
export const MIN_HIGH_POWER_PSU_GRADE = 'Gold';
export const MIN_PSU_PRICE_PERCENT_OF_CPU_AND_GPU = 4;

export const CASE_COLORS = ['black', 'white'];
export const MIN_GPU_CLEARANCE_MM = 20;
export const MIN_CASE_PRICE_PERCENT_OF_CPU_AND_GPU = 4;

// Every rule of thumb: what an experienced builder asks of a build beyond compatibility.

// A standard describes the parts around the CPU and the graphics card, and builds on the one before. No spec measures
// build quality, so a price stands for it. Where no part that fits meets the standard, another one is used.
// `minScore` is the workload's score below which the standard would be wasted.

const OFFICE = {
  minScore: 0,
  minPricesJpy: { motherboard: 0, cooler: 0, psu: 4_000, case: 3_900 },
  chipsetPattern: /./,
  motherboardFormFactors: ['ATX', 'microATX'],
  minMemorySlots: 2,
  minM2Slots: 1,
  memoryType: null,
  minMemorySpeedsMts: { DDR4: 3200, DDR5: 5600 },
  psu: { minWattage: 0, minGrade: 'Bronze' },
  caseFormFactor: 'microATX',
  allowsEntryChipset: true,
  allowsBundledCooler: true,
};
const ENTRY = { ...OFFICE, minM2Slots: 2, allowsEntryChipset: false };
const VALUE = {
  ...ENTRY,
  minPricesJpy: { motherboard: 15_000, cooler: 2_500, psu: 7_500, case: 5_000 },
  chipsetPattern: /^[BXZ]8/,
  memoryType: 'DDR5',
  caseFormFactor: 'ATX',
};
const MAINSTREAM = {
  ...VALUE,
  minPricesJpy: { motherboard: 18_000, cooler: 3_000, psu: 8_500, case: 7_900 },
  minMemorySlots: 4,
  minMemorySpeedsMts: { DDR4: 3200, DDR5: 6000 },
  psu: { minWattage: 0, minGrade: 'Gold' },
  allowsBundledCooler: false,
};
const PREMIUM = {
  ...MAINSTREAM,
  minScore: 50,
  minPricesJpy: { motherboard: 27_000, cooler: 7_500, psu: 13_000, case: 14_500 },
  chipsetPattern: /^[XZ]8/,
  motherboardFormFactors: ['ATX'],
  minM2Slots: 3,
  psu: { minWattage: 850, minGrade: 'Gold' },
};
const ENTHUSIAST = {
  ...PREMIUM,
  minScore: 60,
  minPricesJpy: { motherboard: 46_000, cooler: 18_000, psu: 25_500, case: 27_000 },
  chipsetPattern: /^(X8\d+E|Z8)/,
  minM2Slots: 4,
  psu: { minWattage: 1000, minGrade: 'Gold' },
};

/**
 * - `cpuIndex`: which of a CPU's two indexes counts, up to `maxCpuScore`, or `maxUpgradeCpuScore` in an upgrade.
 * - `gpu`: null for integrated graphics. `weight` is the card's share of the workload's time, and a GeForce counts
 *   `geForceFactor` times. The CPU's index is at least `minCpuRatio` × the card's, or `minKeptCpuRatio` × when the user
 *   has one of the two already. A CPU that is bought has at most `maxCpuRatio` × the card's.
 * - `tiers`: the least that a build has from each total upward, in ascending order.
 */
export const WORKLOADS = {
  gaming: {
    cpuIndex: 'cpuGaming',
    maxCpuScore: Infinity,
    maxUpgradeCpuScore: Infinity,
    gpu: { weight: 0.7, geForceFactor: 1, minVramGb: 8, minCpuRatio: 1, minKeptCpuRatio: 0.8, maxCpuRatio: 1.6 },
    tiers: [
      { minTotalJpy: 0, memoryGb: 16, driveGb: 1000, driveReadMbPerS: 3500, ...ENTRY },
      { minTotalJpy: 200_000, memoryGb: 16, driveGb: 1000, driveReadMbPerS: 5000, ...VALUE },
      { minTotalJpy: 310_000, memoryGb: 32, driveGb: 1000, driveReadMbPerS: 7000, ...MAINSTREAM },
      { minTotalJpy: 450_000, memoryGb: 32, driveGb: 2000, driveReadMbPerS: 7000, ...PREMIUM },
      { minTotalJpy: 650_000, memoryGb: 32, driveGb: 2000, driveReadMbPerS: 12_000, ...ENTHUSIAST },
      { minTotalJpy: 750_000, memoryGb: 64, driveGb: 2000, driveReadMbPerS: 12_000, ...ENTHUSIAST },
      { minTotalJpy: 850_000, memoryGb: 64, driveGb: 4000, driveReadMbPerS: 12_000, ...ENTHUSIAST },
    ],
  },
  creative: {
    cpuIndex: 'cpuMultiCore',
    maxCpuScore: Infinity,
    maxUpgradeCpuScore: Infinity,
    gpu: { weight: 0.4, geForceFactor: 1.4, minVramGb: 12, minCpuRatio: 0.75, minKeptCpuRatio: 0.4, maxCpuRatio: 3 },
    tiers: [
      { minTotalJpy: 0, memoryGb: 32, driveGb: 1000, driveReadMbPerS: 3500, ...ENTRY },
      { minTotalJpy: 200_000, memoryGb: 32, driveGb: 1000, driveReadMbPerS: 5000, ...VALUE },
      { minTotalJpy: 350_000, memoryGb: 32, driveGb: 2000, driveReadMbPerS: 7000, ...MAINSTREAM },
      { minTotalJpy: 500_000, memoryGb: 64, driveGb: 2000, driveReadMbPerS: 7000, ...PREMIUM },
      { minTotalJpy: 700_000, memoryGb: 64, driveGb: 4000, driveReadMbPerS: 12_000, ...ENTHUSIAST },
    ],
  },
  everyday: {
    cpuIndex: 'cpuGaming',
    maxCpuScore: 70,
    maxUpgradeCpuScore: 55,
    gpu: null,
    tiers: [
      { minTotalJpy: 0, memoryGb: 16, driveGb: 500, driveReadMbPerS: 3500, ...OFFICE },
      { minTotalJpy: 105_000, memoryGb: 16, driveGb: 1000, driveReadMbPerS: 3500, ...VALUE },
      { minTotalJpy: 160_000, memoryGb: 32, driveGb: 1000, driveReadMbPerS: 7000, ...MAINSTREAM },
    ],
  },
};

/** Kept parts count toward a tier's total with their reference prices, up to this much. */
export const MAX_COUNTED_KEPT_PRICE_JPY = 150_000;

export const MIN_CPU_CORE_COUNT = 6;
/** These have at most 8 PCIe lanes for a graphics card. */
export const CPU_GENERATIONS_UNSUITED_TO_GPU = ['Ryzen 8000'];
/** The driver of an Arc card loses much of its speed on a CPU with a lower gaming index. */
export const MIN_CPU_GAMING_SCORE_FOR_ARC = 55;
/** A card that is fast enough for WQHD needs the memory for it. */
export const FAST_GPU = { minPerfScore: 39, minVramGb: 12 };
/** The graphics index that stands for integrated graphics when upgrades are ranked. */
export const INTEGRATED_GPU_SCORE = 3;

export const MEMORY_MODULE_COUNT = 2;
/** Kept memory below this capacity gets a note. */
export const MIN_KEPT_MEMORY_GB = 16;
/** From this capacity, the reason for the memory speaks of room to spare. */
export const AMPLE_MEMORY_GB = { gaming: 32, creative: 64, everyday: 32 };
export const MAX_BUNDLED_COOLER_CPU_PEAK_W = 125;
export const MIN_COOLER_RATING_TO_CPU_PEAK = 1.1;
export const RADIATOR_SIZES_MM = [240, 280, 360];
/** A kept case whose mounts are unknown gets an air cooler, or else a radiator up to this size. */
export const MAX_UNCONFIRMED_RADIATOR_MM = 240;
export const MIN_PSU_GRADE = 'Bronze';
export const HIGH_POWER_PSU = { minEstimatedPowerW: 330, minGrade: 'Gold' };
/** A new card without a `recommendedPsuW` needs a PSU of its `boardPowerW` plus this. */
export const PSU_MARGIN_OVER_GPU_W = 400;
export const MIN_GPU_CLEARANCE_MM = 20;
export const DEFAULT_CASE_COLOR = 'black';
export const DUAL_GPU_FORM_FACTORS = ['E-ATX', 'ATX'];
export const COMPACT_FORM_FACTORS = ['microATX', 'Mini-ITX'];

/**
 * A part costs at least `ratio` × the reference price of the parts in `slots`, though no more than `maxJpy` is asked.
 */
export const PRICE_SHARES = {
  motherboard: { slots: ['cpu'], ratio: 0.35, maxJpy: 45_000 },
  cooler: { slots: ['cpu'], ratio: 0.08, maxJpy: 15_000 },
  psu: { slots: ['cpu', 'gpu'], ratio: 0.04, maxJpy: 30_000 },
  case: { slots: ['cpu', 'gpu'], ratio: 0.035, maxJpy: 30_000 },
};

/** By code, when a suggestion may have a note of the compatibility rules. It avoids every other note. */
export const ACCEPTED_NOTES = {
  biosUpdate: ({ motherboard }, newSlots) => motherboard.specs.hasBiosFlashback || !newSlots.includes('motherboard'),
  gpuPowerCablesUnconfirmed: (partsBySlot, newSlots) => !newSlots.includes('psu'),
  psuBracketRequired: (partsBySlot, newSlots) => !newSlots.includes('psu'),
};

/** Each build of a tier has this many times the score and the total of the one before. */
export const MIN_STEP_RATIOS = { score: 1.02, total: 1.03 };
/** Scores closer than this are a tie. */
export const MAX_TIE_RATIO = 1.05;
/** An upgrade multiplies the index of each replaced part, and the workload's score, by at least this. */
export const MIN_UPGRADE_RATIOS = { cpu: 1.2, cpuOnNewBoard: 1.3, gpu: 1.35, workload: 1.1 };

/** A new DDR4 board is a stopgap, so an upgrade puts no costlier CPU on one. */
export const MAX_DDR4_PLATFORM_CPU_PRICE_JPY = 35_000;
export const MAX_UPGRADE_COUNT = 3;
export const DEFAULT_WINDOWS_PRICE_JPY = 20_000;

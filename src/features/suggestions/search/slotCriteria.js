import { sumReferencePrices } from './draft';
import { isWhite } from './preferences';
import * as rules from './suggestionRules';
import { getPsuGrade, PSU_GRADES } from '../../../../redux/catalog/derivedSpecs';
import { isNvmeDrive } from '../../../../redux/compatibility/buildParts';
import { getEstimatedPowerW } from '../../../../redux/compatibility/power';
import { getGpuClearanceMm } from '../../../../redux/compatibility/rules/caseRules';
import { ENTRY_CHIPSETS } from '../../../../redux/compatibility/rules/chipsets';

export function getCpuPeakPowerW({ specs }) {
  return specs.maxPowerW ?? specs.tdpW;
}

function hasPsuGrade(psu, minGrade) {
  return PSU_GRADES.indexOf(getPsuGrade(psu.specs)) >= PSU_GRADES.indexOf(minGrade);
}

/**
 * How the rules of thumb select the part of each slot but the CPU and the graphics card:
 * - `isRequired(part, tier)` holds for every part that is offered;
 * - `isPreferred(part, tier, preferences)` gives way when no such part fits;
 * - `createBuildTests(partsBySlot)` returns further requirements from the parts chosen so far. Each one after the first
 *   is a fallback.
 */
export const SLOT_CRITERIA = {
  storage: {
    isRequired: (drive, tier) => isNvmeDrive(drive) && drive.specs.capacityGb >= tier.driveGb,
    isPreferred: ({ specs }, tier) => specs.readSpeedMbPerS >= tier.driveReadMbPerS,
  },
  memory: {
    isRequired: ({ specs }, tier) => specs.modules === rules.MEMORY_MODULE_COUNT && specs.capacityGb >= tier.memoryGb,
    isPreferred: ({ specs }, tier) => specs.speedMts >= tier.minMemorySpeedsMts[specs.type],
  },
  motherboard: {
    isRequired: ({ specs }, tier) => tier.allowsEntryChipset || !ENTRY_CHIPSETS.includes(specs.chipset),
    isPreferred: ({ specs }, tier, { isCompact }) =>
      (isCompact ? specs.formFactor === 'microATX' : tier.motherboardFormFactors.includes(specs.formFactor)) &&
      (isCompact || (tier.chipsetPattern.test(specs.chipset) && specs.m2Slots >= tier.minM2Slots)) &&
      specs.memorySlots >= tier.minMemorySlots,
    createBuildTests({ gpuQuantity }) {
      return [({ specs }) => gpuQuantity === 1 || rules.DUAL_GPU_FORM_FACTORS.includes(specs.formFactor)];
    },
  },
  cooler: {
    // The case is chosen later, and none could be confirmed to fit a cooler of unknown size.
    isRequired: ({ specs }) => (specs.type === 'air' ? specs.heightMm : specs.radiatorSizeMm) !== null,
    isPreferred: (cooler, tier, preferences) =>
      (preferences.isWhite || !isWhite(cooler)) &&
      (cooler.specs.type === 'air' || rules.RADIATOR_SIZES_MM.includes(cooler.specs.radiatorSizeMm)),
    createBuildTests({ cpu, case: pcCase }) {
      const minRatingW = getCpuPeakPowerW(cpu) * rules.MIN_COOLER_RATING_TO_CPU_PEAK;
      const isRated = ({ specs }) => specs.maxTdpW >= minRatingW;
      if (pcCase?.specs.radiatorSizesMm !== null) {
        return [isRated];
      }
      return [
        (cooler) => isRated(cooler) && cooler.specs.type === 'air',
        (cooler) => isRated(cooler) && cooler.specs.radiatorSizeMm <= rules.MAX_UNCONFIRMED_RADIATOR_MM,
      ];
    },
  },
  psu: {
    isRequired: (psu) => hasPsuGrade(psu, rules.MIN_PSU_GRADE),
    isPreferred: (psu, tier) =>
      psu.specs.formFactor === 'ATX' &&
      psu.specs.pcie8PinCount !== null &&
      psu.specs.wattage >= tier.psu.minWattage &&
      hasPsuGrade(psu, tier.psu.minGrade),
    createBuildTests(partsBySlot) {
      const isHighPower = getEstimatedPowerW(partsBySlot) >= rules.HIGH_POWER_PSU.minEstimatedPowerW;
      return [(psu) => !isHighPower || hasPsuGrade(psu, rules.HIGH_POWER_PSU.minGrade)];
    },
  },
  case: {
    isRequired: () => true,
    isPreferred: ({ color, specs }, tier, preferences) =>
      (preferences.isWhite || color === rules.DEFAULT_CASE_COLOR) &&
      (preferences.isCompact || specs.supportedFormFactors.includes(tier.caseFormFactor)),
    createBuildTests({ gpu }) {
      return [(pcCase) => !gpu || getGpuClearanceMm(gpu, pcCase) >= rules.MIN_GPU_CLEARANCE_MM];
    },
  },
};

/** Returns the price from which a part in `slot` is of the standard that `tier`, the CPU and the card call for. */
export function getMinPriceJpy(slot, partsBySlot, tier) {
  const share = rules.PRICE_SHARES[slot];
  if (!share) {
    return 0;
  }
  const basePriceJpy = sumReferencePrices(share.slots.map((baseSlot) => partsBySlot[baseSlot]));
  return Math.max(tier.minPricesJpy[slot], Math.min(basePriceJpy * share.ratio, share.maxJpy));
}

import { getLargestFormFactor, getPsuGrade, PSU_GRADES } from '../../catalog/derivedSpecs';
import { ENTRY_CHIPSETS } from '../rules/chipsets';

const CAPABILITY_GETTERS = {
  cpu: (part) => part.perfScore,
  gpu: (part) => part.perfScore,
  memory: (part) => part.specs.capacityGb,
  storage: (part) => part.specs.capacityGb,
  psu: (part) => part.specs.wattage,
  cooler: (part) => part.specs.maxTdpW,
};

// Each takes the specs of the current part and of its replacement.
const LOSS_PREDICATES = {
  motherboard: [
    (current, next) => current.hasWifi === true && next.hasWifi !== true,
    (current, next) => current.formFactor !== next.formFactor,
    (current, next) => !ENTRY_CHIPSETS.includes(current.chipset) && ENTRY_CHIPSETS.includes(next.chipset),
  ],
  psu: [(current, next) => PSU_GRADES.indexOf(getPsuGrade(next)) < PSU_GRADES.indexOf(getPsuGrade(current))],
  cooler: [(current, next) => current.type !== next.type],
  case: [(current, next) => getLargestFormFactor(current) !== getLargestFormFactor(next)],
};

// People match a build to black or white. Other colors have too few parts to keep.
const THEME_COLORS = ['black', 'white'];

// No single spec measures a motherboard or a case, so its price stands for its class.
const NEAREST_PRICE_CATEGORIES = ['motherboard', 'case'];

function getCapability(part) {
  return CAPABILITY_GETTERS[part.category]?.(part) ?? 0;
}

function countLosses(currentPart, part) {
  const losses = (LOSS_PREDICATES[part.category] ?? []).filter((isLost) => isLost(currentPart.specs, part.specs));
  const losesColor = THEME_COLORS.includes(currentPart.color) && part.color !== currentPart.color;
  return losses.length + Number(losesColor);
}

/** Returns how far a priced replacement is from `currentPart`. */
export function measureDistance(currentPart, part) {
  const targetPriceJpy = NEAREST_PRICE_CATEGORIES.includes(part.category) ? (currentPart.priceJpy ?? 0) : 0;
  return {
    shortfall: Math.max(0, getCapability(currentPart) - getCapability(part)),
    lossCount: countLosses(currentPart, part),
    priceJpy: Math.abs(part.priceJpy - targetPriceJpy),
  };
}

export function isCleanSwap(swap) {
  return swap.nextSlots.length === 0;
}

export function compareSwaps(a, b) {
  return (
    a.nextSlots.length - b.nextSlots.length ||
    a.problemCount - b.problemCount ||
    a.distance.shortfall - b.distance.shortfall ||
    a.distance.lossCount + a.caveatCount - (b.distance.lossCount + b.caveatCount) ||
    a.distance.priceJpy - b.distance.priceJpy
  );
}

const CAPABILITY_GETTERS = {
  cpu: (part) => part.perfScore,
  gpu: (part) => part.perfScore,
  memory: (part) => part.specs.capacityGb,
  storage: (part) => part.specs.capacityGb,
  psu: (part) => part.specs.wattage,
  cooler: (part) => part.specs.maxTdpW,
};

// No single spec measures a motherboard or a case, so its price stands for its class.
const NEAREST_PRICE_CATEGORIES = ['motherboard', 'case'];

function getCapability(part) {
  return CAPABILITY_GETTERS[part.category]?.(part) ?? 0;
}

function countLosses(currentPart, part) {
  const losesWifi = currentPart.specs.hasWifi === true && part.specs.hasWifi !== true;
  const losesColor = currentPart.color !== null && part.color !== currentPart.color;
  return Number(losesWifi) + Number(losesColor);
}

/** Returns a function that measures how far a replacement is from `currentPart`. */
export function createDistanceMeasure(currentPart) {
  const currentCapability = getCapability(currentPart);
  const targetPriceJpy = NEAREST_PRICE_CATEGORIES.includes(currentPart.category) ? currentPart.priceJpy : 0;

  return function measureDistance(part) {
    return {
      shortfall: Math.max(0, currentCapability - getCapability(part)),
      lossCount: countLosses(currentPart, part),
      priceJpy: Math.abs(part.priceJpy - targetPriceJpy),
    };
  };
}

export function compareDistances(a, b) {
  return a.shortfall - b.shortfall || a.lossCount - b.lossCount || a.priceJpy - b.priceJpy;
}

export function isCleanSwap(swap) {
  return swap.nextSlots.length === 0;
}

/** Orders clean swaps first, then by fewest remaining problems, then by distance from the current part. */
export function compareSwaps(a, b) {
  return (
    Number(isCleanSwap(b)) - Number(isCleanSwap(a)) ||
    a.remainingProblemCount - b.remainingProblemCount ||
    compareDistances(a.distance, b.distance)
  );
}

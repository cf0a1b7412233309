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

/** Returns `candidates` ordered by shortfall against `currentPart`, then by losses of Wi-Fi and color, then by price. */
export function sortReplacements(candidates, currentPart) {
  const currentCapability = getCapability(currentPart);
  const targetPriceJpy = NEAREST_PRICE_CATEGORIES.includes(currentPart.category) ? currentPart.priceJpy : 0;

  return candidates
    .map((part) => ({
      part,
      shortfall: Math.max(0, currentCapability - getCapability(part)),
      lossCount: countLosses(currentPart, part),
      priceDistanceJpy: Math.abs(part.priceJpy - targetPriceJpy),
    }))
    .sort((a, b) => a.shortfall - b.shortfall || a.lossCount - b.lossCount || a.priceDistanceJpy - b.priceDistanceJpy)
    .map(({ part }) => part);
}

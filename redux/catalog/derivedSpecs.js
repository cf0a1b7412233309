export const FORM_FACTORS_LARGEST_FIRST = ['E-ATX', 'ATX', 'microATX', 'Mini-ITX'];

/** Returns the largest motherboard that a case takes, which is how shops classify cases. */
export function getLargestFormFactor({ supportedFormFactors }) {
  return FORM_FACTORS_LARGEST_FIRST.find((formFactor) => supportedFormFactors.includes(formFactor));
}

/** Returns "Gold" for both "80 PLUS Gold" and "Cybenetics Gold". */
export function getEfficiencyTier({ rating }) {
  return rating && rating.split(' ').pop();
}

/** Returns "RTX 5070 Ti" for "GeForce RTX 5070 Ti". */
export function shortenGpuChipset(chipset) {
  return chipset.replace(/^(GeForce|Radeon) /, '');
}

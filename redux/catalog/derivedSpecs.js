export const FORM_FACTORS_LARGEST_FIRST = ['E-ATX', 'ATX', 'microATX', 'Mini-ITX'];

/** The efficiency grades of power supplies, in ascending order. */
export const PSU_GRADES = ['Standard', 'Bronze', 'Silver', 'Gold', 'Platinum', 'Titanium'];

const GPU_USE_CASES = [
  { useCase: '4k', minPerfScore: 65, minVramGb: 16 },
  { useCase: 'wqhd', minPerfScore: 39, minVramGb: 12 },
  { useCase: 'fullHd', minPerfScore: 22, minVramGb: 8 },
];

/** Returns the largest motherboard that a case takes, which is how shops classify cases. */
export function getLargestFormFactor({ supportedFormFactors }) {
  return FORM_FACTORS_LARGEST_FIRST.find((formFactor) => supportedFormFactors.includes(formFactor));
}

/** Returns "Gold" for both "80 PLUS Gold" and "Cybenetics Gold", or null if `rating` names none of `PSU_GRADES`. */
export function getPsuGrade({ rating }) {
  return PSU_GRADES.find((grade) => rating?.includes(grade)) ?? null;
}

/** Returns the most demanding use that a graphics card is estimated to suit, or null if it has no score. */
export function getGpuUseCase({ perfScore, specs }) {
  if (perfScore === null) {
    return null;
  }
  const match = GPU_USE_CASES.find(
    ({ minPerfScore, minVramGb }) => perfScore >= minPerfScore && specs.vramGb >= minVramGb,
  );
  return match?.useCase ?? 'light';
}

/** Returns "RTX 5070 Ti" for "GeForce RTX 5070 Ti". */
export function shortenGpuChipset(chipset) {
  return chipset.replace(/^(GeForce|Radeon) /, '');
}

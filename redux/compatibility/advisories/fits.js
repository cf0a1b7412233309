import { isNvmeDrive, isSataDrive } from '../buildParts';

const PSU_SIZE_RANKS = { SFX: 1, 'SFX-L': 2, ATX: 3 };

/**
 * The physical fits that raise a conflict advisory. `getValues` reads only the parts in `slots`, and returns the values
 * that `hasConflict` compares and the explanation shows.
 */
export const FITS = [
  {
    code: 'coolerHeightExceeded',
    slots: ['cooler', 'case'],
    isApplicable: (parts) => parts.case && parts.cooler?.specs.type === 'air',
    getValues: (parts) => ({
      heightMm: parts.cooler.specs.heightMm,
      maxCoolerHeightMm: parts.case.specs.maxCoolerHeightMm,
    }),
    hasConflict: ({ heightMm, maxCoolerHeightMm }) => heightMm > maxCoolerHeightMm,
  },
  {
    code: 'radiatorUnsupported',
    slots: ['cooler', 'case'],
    isApplicable: (parts) => parts.case && parts.cooler?.specs.type === 'AIO',
    getValues: (parts) => ({
      radiatorSizeMm: parts.cooler.specs.radiatorSizeMm,
      radiatorSizesMm: parts.case.specs.radiatorSizesMm,
    }),
    hasConflict: ({ radiatorSizeMm, radiatorSizesMm }) => !radiatorSizesMm.includes(radiatorSizeMm),
  },
  {
    code: 'psuFormFactorUnsupported',
    slots: ['psu', 'case'],
    isApplicable: (parts) => parts.case && parts.psu,
    getValues: (parts) => ({ formFactor: parts.psu.specs.formFactor, psuFormFactors: parts.case.specs.psuFormFactors }),
    hasConflict: ({ formFactor, psuFormFactors }) =>
      psuFormFactors.every((supportedFormFactor) => PSU_SIZE_RANKS[formFactor] > PSU_SIZE_RANKS[supportedFormFactor]),
  },
  {
    code: 'm2SlotsExceeded',
    slots: ['motherboard', 'storage'],
    isApplicable: (parts) => parts.motherboard && parts.drives.some(isNvmeDrive),
    getValues: (parts) => ({
      driveCount: parts.drives.filter(isNvmeDrive).length,
      m2Slots: parts.motherboard.specs.m2Slots,
    }),
    hasConflict: ({ driveCount, m2Slots }) => driveCount > m2Slots,
  },
  {
    code: 'sataPortsExceeded',
    slots: ['motherboard', 'storage'],
    isApplicable: (parts) => parts.motherboard && parts.drives.some(isSataDrive),
    getValues: (parts) => ({
      driveCount: parts.drives.filter(isSataDrive).length,
      sataPorts: parts.motherboard.specs.sataPorts,
    }),
    hasConflict: ({ driveCount, sataPorts }) => driveCount > sataPorts,
  },
];

function hasUnknownValue(values) {
  return Object.values(values).includes(null);
}

/** Returns the code of each fit that applies to `parts` but cannot be checked because a value is unknown. */
export function findSkippedFits(parts) {
  return FITS.filter((fit) => fit.isApplicable(parts) && hasUnknownValue(fit.getValues(parts))).map((fit) => fit.code);
}

/** Returns the conflict advisory that `fit` raises for `parts`, or null. */
export function findConflict(fit, parts) {
  if (!fit.isApplicable(parts)) {
    return null;
  }
  const values = fit.getValues(parts);
  if (hasUnknownValue(values) || !fit.hasConflict(values)) {
    return null;
  }
  return { code: fit.code, severity: 'conflict', slots: fit.slots, messageParams: values };
}

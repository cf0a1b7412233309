import { isHdd, isNvmeDrive, isSataDrive } from '../buildParts';

/** @type {import('./rules').Rule[]} */
export const STORAGE_RULES = [
  {
    code: 'm2SlotsExceeded',
    severity: 'conflict',
    slots: ['motherboard', 'storage'],
    requiredSpecs: { motherboard: 'm2Slots' },
    concernsDrive: isNvmeDrive,
    isApplicable: ({ drives }) => drives.some(isNvmeDrive),
    getValues: ({ drives, motherboard }) => ({
      driveCount: drives.filter(isNvmeDrive).length,
      m2Slots: motherboard.specs.m2Slots,
    }),
    isViolated: ({ driveCount, m2Slots }) => driveCount > m2Slots,
  },
  {
    code: 'sataPortsExceeded',
    severity: 'conflict',
    slots: ['motherboard', 'storage'],
    requiredSpecs: { motherboard: 'sataPorts' },
    concernsDrive: isSataDrive,
    isApplicable: ({ drives }) => drives.some(isSataDrive),
    getValues: ({ drives, motherboard }) => ({
      driveCount: drives.filter(isSataDrive).length,
      sataPorts: motherboard.specs.sataPorts,
    }),
    isViolated: ({ driveCount, sataPorts }) => driveCount > sataPorts,
  },
  {
    code: 'noSsd',
    severity: 'info',
    slots: ['storage'],
    isApplicable: ({ uncheckedSlots }) => !uncheckedSlots.includes('storage'),
    getValues: ({ drives }) => ({ driveCount: drives.length, hddCount: drives.filter(isHdd).length }),
    isViolated: ({ driveCount, hddCount }) => hddCount === driveCount,
  },
];

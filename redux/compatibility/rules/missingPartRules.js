/** @type {import('./rules').Rule[]} */
export const MISSING_PART_RULES = [
  {
    code: 'noVideoOutput',
    severity: 'missing',
    missingSlot: 'gpu',
    slots: ['cpu'],
    isApplicable: ({ uncheckedSlots }) => !uncheckedSlots.includes('gpu'),
    getValues: ({ cpu }) => ({ hasIgpu: cpu.specs.hasIgpu }),
    isViolated: ({ hasIgpu }) => !hasIgpu,
  },
  {
    code: 'noCooler',
    severity: 'missing',
    missingSlot: 'cooler',
    slots: ['cpu'],
    isApplicable: ({ uncheckedSlots }) => !uncheckedSlots.includes('cooler'),
    requiredSpecs: { cpu: 'includesCooler' },
    getValues: ({ cpu }) => ({ includesCooler: cpu.specs.includesCooler }),
    isViolated: ({ includesCooler }) => !includesCooler,
  },
  {
    code: 'noStorage',
    severity: 'missing',
    missingSlot: 'storage',
    slots: [],
    isApplicable: ({ uncheckedSlots }) => !uncheckedSlots.includes('storage'),
    getValues: () => ({}),
    isViolated: () => true,
  },
];

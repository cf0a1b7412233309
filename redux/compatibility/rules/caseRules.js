const PSU_SIZE_RANKS = { SFX: 1, 'SFX-L': 2, ATX: 3 };

export function getGpuClearanceMm(gpu, pcCase) {
  return pcCase.specs.maxGpuLengthMm - gpu.specs.lengthMm;
}

function getPsuSizeValues(partsBySlot) {
  return { formFactor: partsBySlot.psu.specs.formFactor, psuFormFactors: partsBySlot.case.specs.psuFormFactors };
}

/** @type {import('./rules').Rule[]} */
export const CASE_RULES = [
  {
    code: 'formFactorUnsupported',
    severity: 'fail',
    checkName: 'case',
    slots: ['case', 'motherboard'],
    getValues: (partsBySlot) => ({
      formFactor: partsBySlot.motherboard.specs.formFactor,
      supportedFormFactors: partsBySlot.case.specs.supportedFormFactors,
    }),
    isViolated: ({ formFactor, supportedFormFactors }) => !supportedFormFactors.includes(formFactor),
  },
  {
    code: 'gpuLengthExceeded',
    severity: 'warn',
    checkName: 'case',
    slots: ['case', 'gpu'],
    getValues: (partsBySlot) => ({
      lengthMm: partsBySlot.gpu.specs.lengthMm,
      maxGpuLengthMm: partsBySlot.case.specs.maxGpuLengthMm,
    }),
    isViolated: ({ lengthMm, maxGpuLengthMm }) => lengthMm > maxGpuLengthMm,
  },
  {
    code: 'gpuThicknessExceeded',
    severity: 'conflict',
    slots: ['case', 'gpu'],
    requiredSpecs: { case: 'expansionSlotCount', gpu: 'slotCount' },
    isApplicable: (partsBySlot) =>
      partsBySlot.case.specs.supportedFormFactors.every((formFactor) => formFactor === 'Mini-ITX'),
    getValues: (partsBySlot) => ({
      slotCount: partsBySlot.gpu.specs.slotCount,
      expansionSlotCount: partsBySlot.case.specs.expansionSlotCount,
    }),
    isViolated: ({ slotCount, expansionSlotCount }) => slotCount > expansionSlotCount,
  },
  {
    code: 'multipleGpus',
    severity: null,
    slots: ['gpu'],
    isApplicable: ({ gpuQuantity }) => gpuQuantity > 1,
    getValues: ({ gpuQuantity }) => ({ gpuQuantity }),
  },
  {
    code: 'coolerHeightExceeded',
    severity: 'conflict',
    slots: ['cooler', 'case'],
    requiredSpecs: { cooler: 'heightMm', case: 'maxCoolerHeightMm' },
    isApplicable: ({ cooler }) => cooler.specs.type === 'air',
    getValues: (partsBySlot) => ({
      heightMm: partsBySlot.cooler.specs.heightMm,
      maxCoolerHeightMm: partsBySlot.case.specs.maxCoolerHeightMm,
    }),
    isViolated: ({ heightMm, maxCoolerHeightMm }) => heightMm > maxCoolerHeightMm,
  },
  {
    code: 'radiatorUnsupported',
    severity: 'conflict',
    slots: ['cooler', 'case'],
    requiredSpecs: { cooler: 'radiatorSizeMm', case: 'radiatorSizesMm' },
    isApplicable: ({ cooler }) => cooler.specs.type === 'AIO',
    getValues: (partsBySlot) => ({
      radiatorSizeMm: partsBySlot.cooler.specs.radiatorSizeMm,
      radiatorSizesMm: partsBySlot.case.specs.radiatorSizesMm,
    }),
    isViolated: ({ radiatorSizeMm, radiatorSizesMm }) => !radiatorSizesMm.includes(radiatorSizeMm),
  },
  {
    code: 'psuFormFactorUnsupported',
    severity: 'conflict',
    slots: ['psu', 'case'],
    requiredSpecs: { case: 'psuFormFactors' },
    getValues: getPsuSizeValues,
    isViolated: ({ formFactor, psuFormFactors }) =>
      psuFormFactors.every((supportedFormFactor) => PSU_SIZE_RANKS[formFactor] > PSU_SIZE_RANKS[supportedFormFactor]),
  },
  {
    code: 'psuBracketRequired',
    severity: 'info',
    slots: ['psu', 'case'],
    isApplicable: (partsBySlot) => partsBySlot.case.specs.psuFormFactors !== null,
    getValues: getPsuSizeValues,
    isViolated: ({ formFactor, psuFormFactors }) =>
      formFactor !== 'ATX' && psuFormFactors.every((supportedFormFactor) => supportedFormFactor === 'ATX'),
  },
];

import range from 'lodash/range';

import {
  zCoolerType,
  zMemoryType,
  zMotherboardFormFactor,
  zPsuFormFactor,
  zStorageKind,
} from '../../infrastructure/api/generated/schemas';

const BOOLEAN_OPTIONS = [true, false];
const RADIATOR_SIZES_MM = [120, 140, 240, 280, 360, 420];

/**
 * The specs that the rules and fixes read, by category. A field is typed (`min`, `max`, `unit`) or chosen: from
 * `options`, from the known sockets (`isSocket`), or from the catalog's values for the chosen socket (`dependsOnSocket`).
 * An optional field that is left blank is stored as null.
 */
const SPEC_FIELDS = {
  cpu: [
    { name: 'socket', isSocket: true },
    { name: 'generation', dependsOnSocket: true, isOptional: true },
    { name: 'memoryTypes', options: zMemoryType.options, isMultiple: true },
    { name: 'hasIgpu', options: BOOLEAN_OPTIONS },
    { name: 'includesCooler', options: BOOLEAN_OPTIONS, isOptional: true },
    { name: 'cores', min: 1, max: 256 },
    { name: 'tdpW', min: 1, max: 600, unit: 'W', hasHint: true },
  ],
  motherboard: [
    { name: 'socket', isSocket: true },
    { name: 'chipset', dependsOnSocket: true, isOptional: true },
    { name: 'memoryType', options: zMemoryType.options },
    { name: 'formFactor', options: zMotherboardFormFactor.options },
    { name: 'memorySlots', options: [2, 4, 8] },
    { name: 'm2Slots', options: range(0, 8), isOptional: true },
    { name: 'sataPorts', options: range(0, 9), isOptional: true },
  ],
  memory: [
    { name: 'type', options: zMemoryType.options },
    { name: 'modules', options: [1, 2, 4] },
    { name: 'capacityGb', min: 1, max: 2048, unit: 'GB', isOptional: true },
  ],
  gpu: [
    { name: 'boardPowerW', min: 1, max: 1000, unit: 'W', hasHint: true },
    { name: 'lengthMm', min: 100, max: 500, unit: 'mm' },
    { name: 'slotCount', options: range(1, 6), isOptional: true, hasHint: true },
    { name: 'pcie8PinCount', options: range(0, 5), isOptional: true },
    { name: 'has16Pin', options: BOOLEAN_OPTIONS, isOptional: true },
  ],
  storage: [
    { name: 'kind', options: zStorageKind.options },
    { name: 'capacityGb', min: 1, max: 100000, unit: 'GB', isOptional: true },
  ],
  psu: [
    { name: 'formFactor', options: zPsuFormFactor.options },
    { name: 'wattage', min: 100, max: 3500, unit: 'W' },
    { name: 'pcie8PinCount', min: 0, max: 20, isOptional: true },
    { name: 'has16Pin', options: BOOLEAN_OPTIONS, isOptional: true },
  ],
  case: [
    { name: 'supportedFormFactors', options: zMotherboardFormFactor.options, isMultiple: true },
    { name: 'maxGpuLengthMm', min: 100, max: 800, unit: 'mm' },
    { name: 'maxCoolerHeightMm', min: 25, max: 400, unit: 'mm', isOptional: true },
    {
      name: 'radiatorSizesMm',
      options: RADIATOR_SIZES_MM,
      isMultiple: true,
      isOptional: true,
      emptyListTitleKey: 'customPart.noRadiatorMount',
    },
    { name: 'psuFormFactors', options: zPsuFormFactor.options, isMultiple: true, isOptional: true },
    { name: 'expansionSlotCount', min: 0, max: 20, isOptional: true },
  ],
  cooler: [
    { name: 'type', options: zCoolerType.options },
    { name: 'sockets', isSocket: true, isMultiple: true },
    { name: 'maxTdpW', min: 1, max: 1000, unit: 'W', hasHint: true },
    { name: 'heightMm', min: 25, max: 300, unit: 'mm', isOptional: true, appliesTo: (specs) => specs.type === 'air' },
    {
      name: 'radiatorSizeMm',
      options: RADIATOR_SIZES_MM,
      isOptional: true,
      appliesTo: (specs) => specs.type === 'AIO',
    },
  ],
};

/** Returns whether `field` applies, given the `specs` entered so far. */
export function isFieldApplicable(field, specs) {
  return field.appliesTo?.(specs) ?? true;
}

export function getSpecFields(category) {
  return SPEC_FIELDS[category];
}

export function isTypedField(field) {
  return field.max !== undefined;
}

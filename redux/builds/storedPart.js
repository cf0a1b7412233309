import mapValues from 'lodash/mapValues';
import * as z from 'zod';

import { zPart } from '../../src/infrastructure/api/generated/schemas';

// What the rules and screens cannot do without. Adding a name here makes older builds unreadable.
const REQUIRED_FIELDS = ['id', 'category', 'name'];
const REQUIRED_SPECS = {
  cpu: ['socket', 'cores', 'tdpW', 'memoryTypes', 'hasIgpu'],
  motherboard: ['socket', 'memoryType', 'formFactor', 'memorySlots'],
  memory: ['type', 'modules'],
  gpu: ['boardPowerW', 'lengthMm'],
  storage: ['kind'],
  psu: ['wattage', 'formFactor'],
  case: ['supportedFormFactors', 'maxGpuLengthMm'],
  cooler: ['type', 'sockets', 'maxTdpW'],
};

function relaxShape(shape, requiredNames) {
  return mapValues(shape, (schema, name) => (requiredNames.includes(name) ? schema : schema.nullable().catch(null)));
}

function createStoredPartSchema({ shape }) {
  return z.object({
    ...relaxShape(shape, REQUIRED_FIELDS),
    // Without the API's default of false, so that null identifies a copy from before the field existed.
    isCrossChecked: z.boolean().nullable().catch(null),
    specs: z.object(relaxShape(shape.specs.shape, REQUIRED_SPECS[shape.category.value])),
  });
}

/** A cached or custom part. It parses to the full Part shape, with null for each missing or invalid optional value. */
export const zStoredPart = z.discriminatedUnion('category', zPart.options.map(createStoredPartSchema));

import * as fc from 'fast-check';

import { groupPartsByCategory } from './groupPartsByCategory';
import * as factories from './partFactories';
import { WORKLOADS } from '../src/features/suggestions/search/suggestionRules';

const { constantFrom: oneOf } = fc;
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const orUnknown = (arbitrary) => fc.option(arbitrary, { freq: 8 });

function createPartsArbitrary(createPart, maxPriceJpy, fields) {
  const partArbitrary = fc
    .record({ priceJpy: orUnknown(between(2_000, maxPriceJpy)), color: oneOf('black', 'white'), ...fields })
    .map(createPart);
  return fc.array(partArbitrary, { minLength: 14, maxLength: 14 });
}

const catalogArbitrary = fc
  .tuple(
    createPartsArbitrary(factories.createCpu, 120_000, {
      socket: oneOf('AM5', 'LGA1700'),
      memoryTypes: oneOf(['DDR5'], ['DDR4', 'DDR5']),
      generation: oneOf('Ryzen 7000', 'Ryzen 9000'),
      perfScore: orUnknown(between(30, 100)),
      multiCoreScore: orUnknown(between(20, 100)),
      maxPowerW: orUnknown(oneOf(88, 162, 250)),
      hasIgpu: fc.boolean(),
      includesCooler: orUnknown(fc.boolean()),
    }),
    createPartsArbitrary(factories.createMotherboard, 60_000, {
      socket: oneOf('AM5', 'LGA1700'),
      memoryType: oneOf('DDR5', 'DDR5', 'DDR4'),
      formFactor: oneOf('ATX', 'microATX', 'Mini-ITX'),
      chipset: oneOf('B850', 'B650', 'A620'),
      m2Slots: orUnknown(between(1, 4)),
      hasWifi: orUnknown(fc.boolean()),
      hasBiosFlashback: fc.boolean(),
    }),
    createPartsArbitrary(factories.createMemory, 150_000, {
      type: oneOf('DDR5', 'DDR4'),
      capacityGb: oneOf(16, 32, 64),
    }),
    createPartsArbitrary(factories.createGpu, 400_000, {
      chipset: oneOf('GeForce RTX', 'Radeon RX'),
      perfScore: orUnknown(between(10, 100)),
      vramGb: oneOf(8, 12, 16),
      boardPowerW: between(100, 400),
      lengthMm: between(200, 340),
      slotCount: orUnknown(between(2, 4)),
      has16Pin: fc.boolean(),
    }),
    createPartsArbitrary(factories.createStorage, 100_000, {
      kind: oneOf('NVMe', 'NVMe', 'HDD'),
      capacityGb: oneOf(1000, 2000, 4000),
      readSpeedMbPerS: orUnknown(oneOf(3500, 7000)),
    }),
    createPartsArbitrary(factories.createPsu, 30_000, {
      wattage: oneOf(550, 750, 1000, 1200),
      pcie8PinCount: orUnknown(between(1, 4)),
      has16Pin: orUnknown(fc.boolean()),
    }),
    createPartsArbitrary(factories.createCase, 30_000, {
      supportedFormFactors: oneOf(['ATX', 'microATX', 'Mini-ITX'], ['microATX', 'Mini-ITX'], ['Mini-ITX']),
      maxGpuLengthMm: between(300, 420),
      maxCoolerHeightMm: orUnknown(between(150, 180)),
    }),
    createPartsArbitrary(factories.createCooler, 20_000, {
      maxTdpW: oneOf(150, 220, 300),
      heightMm: orUnknown(between(140, 165)),
    }),
  )
  .map((partLists) => groupPartsByCategory(partLists.flat()));

const rarely = (value, otherValue) => oneOf(otherValue, otherValue, otherValue, value);

/** A random catalog with the workload, preferences, kept slots and budgets of a search in it. */
export const suggestionRequestArbitrary = fc.record({
  partsByCategory: catalogArbitrary,
  workloadName: oneOf(...Object.keys(WORKLOADS)),
  preferences: fc.record({
    isWhite: rarely(true, false),
    isCompact: rarely(true, false),
    gpuMaker: rarely('nvidia', null),
    hasWifi: rarely(true, false),
  }),
  keptSlots: fc.subarray(['cpu', 'motherboard', 'memory', 'gpu', 'storage', 'psu', 'case', 'cooler'], { maxLength: 3 }),
  budgetsJpy: fc.array(between(0, 900_000), { minLength: 12, maxLength: 12 }),
});

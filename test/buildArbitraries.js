import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';

import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createItems,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from './partFactories';
import { MAX_DRIVE_COUNT } from '../redux/builds/limits';
import { CATEGORIES } from '../redux/catalog/categories';

export const PROPERTY_SEED = 20270110;

// For each factory, values on both sides of every rule's threshold, and null where a value may be unknown.
const PART_CHOICES = {
  cpu: [
    createCpu,
    {
      socket: ['AM4', 'AM5'],
      generation: ['Ryzen 2000', 'Ryzen 7000', 'Ryzen 9000', null],
      memoryTypes: [['DDR4'], ['DDR5'], ['DDR4', 'DDR5']],
      tdpW: [65, 120, 170],
      maxPowerW: [170, 250, null],
      hasIgpu: [true, false],
      includesCooler: [true, false, null],
      perfScore: [40, 80, null],
    },
  ],
  motherboard: [
    createMotherboard,
    {
      socket: ['AM4', 'AM5'],
      chipset: ['B550', 'A620', 'B850', null],
      memoryType: ['DDR4', 'DDR5'],
      formFactor: ['ATX', 'Mini-ITX'],
      memorySlots: [2, 4],
      m2Slots: [0, 1, 4, null],
      sataPorts: [0, 1, 4, null],
      hasBiosFlashback: [true, null],
    },
  ],
  memory: [createMemory, { type: ['DDR4', 'DDR5'], modules: [1, 2, 4], capacityGb: [16, 32] }],
  gpu: [
    createGpu,
    {
      chipset: ['Test chip', 'Arc B580'],
      boardPowerW: [120, 250, 450],
      lengthMm: [200, 330],
      slotCount: [2, 4, null],
      pcie8PinCount: [0, 1, 3, null],
      has16Pin: [true, false, null],
      recommendedPsuW: [550, 850, null],
      perfScore: [40, 80, null],
    },
  ],
  storage: [createStorage, { kind: ['NVMe', 'SATA SSD', 'HDD'], capacityGb: [1000, 2000] }],
  psu: [
    createPsu,
    {
      wattage: [300, 400, 500, 650, 1200],
      formFactor: ['ATX', 'SFX'],
      pcie8PinCount: [2, 6, null],
      has16Pin: [true, null],
    },
  ],
  case: [
    createCase,
    {
      supportedFormFactors: [['ATX', 'microATX', 'Mini-ITX'], ['Mini-ITX']],
      maxGpuLengthMm: [300, 400],
      maxCoolerHeightMm: [70, 170, null],
      radiatorSizesMm: [[], [240], [240, 360], null],
      psuFormFactors: [['ATX'], ['SFX'], null],
      expansionSlotCount: [2, 7, null],
    },
  ],
  cooler: [
    createCooler,
    {
      type: ['air', 'AIO'],
      sockets: [['AM5'], ['AM4', 'AM5']],
      maxTdpW: [95, 125, 220, 300],
      heightMm: [60, 160, null],
      radiatorSizeMm: [240, 360, null],
      isTdpEstimated: [true, false],
    },
  ],
};

const PRICE_CHOICES_JPY = [4980, 19800, 128000, null];

export function createPartArbitrary(category) {
  const [createPart, choices] = PART_CHOICES[category];
  const fieldArbitraries = mapValues({ ...choices, priceJpy: PRICE_CHOICES_JPY }, (values) =>
    fc.constantFrom(...values),
  );
  return fc.noBias(fc.record(fieldArbitraries)).map((fields) => createPart({ ...fields }));
}

function createSlotArbitrary(slot) {
  const maxLength = slot === 'storage' ? MAX_DRIVE_COUNT : 1;
  return fc.option(fc.array(createPartArbitrary(slot), { minLength: 1, maxLength }), { nil: [] });
}

/** The items of a build of random parts, in which any slot may be empty. */
export const buildArbitrary = fc
  .tuple(fc.tuple(...CATEGORIES.map(createSlotArbitrary)), fc.constantFrom(1, 1, 2, 3), fc.constantFrom(1, 1, 1, 2))
  .map(([partsBySlot, memoryQuantity, gpuQuantity]) =>
    createItems(partsBySlot.flat(), { memoryQuantity, gpuQuantity }),
  );

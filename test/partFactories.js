import omit from 'lodash/omit';
import pick from 'lodash/pick';
import uniqueId from 'lodash/uniqueId';

import { getNextPosition } from '../redux/builds/buildItems';

// The default parts are compatible with each other, raise no advisory and skip no fit.
// A factory takes specs and part fields in one object: createCpu({ socket: 'AM4', priceJpy: 9800 }).
function createPartFactory(category, defaultSpecs, defaultFields = {}) {
  const specNames = Object.keys(defaultSpecs);

  return (overrides = {}) => {
    const id = uniqueId(`${category}-`);
    return {
      id,
      category,
      name: `Test ${id}`,
      maker: 'Test maker',
      model: null,
      color: null,
      priceJpy: 10000,
      priceDate: overrides.priceJpy === null ? null : '2027-01-02',
      perfScore: null,
      isCrossChecked: true,
      amazonUrl: null,
      rakutenUrl: null,
      specs: { ...defaultSpecs, ...pick(overrides, specNames) },
      updatedAt: '2027-01-02T00:00:00Z',
      ...defaultFields,
      ...omit(overrides, specNames),
    };
  };
}

export const createCpu = createPartFactory(
  'cpu',
  {
    socket: 'AM5',
    cores: 6,
    threads: 12,
    tdpW: 65,
    memoryTypes: ['DDR5'],
    hasIgpu: true,
    includesCooler: true,
    maxPowerW: 88,
    boostClockMhz: 5100,
    generation: 'Ryzen 7000',
    multiCoreScore: 40,
  },
  { perfScore: 60 },
);

export const createMotherboard = createPartFactory('motherboard', {
  socket: 'AM5',
  memoryType: 'DDR5',
  formFactor: 'ATX',
  memorySlots: 4,
  m2Slots: 4,
  chipset: 'B850',
  sataPorts: 4,
  hasWifi: true,
  hasBiosFlashback: true,
});

export const createMemory = createPartFactory('memory', {
  type: 'DDR5',
  capacityGb: 32,
  modules: 2,
  speedMts: 6000,
  casLatency: 36,
});

export const createGpu = createPartFactory(
  'gpu',
  {
    vramGb: 12,
    boardPowerW: 200,
    lengthMm: 280,
    chipset: 'Test chip',
    fanCount: 2,
    recommendedPsuW: 450,
    slotCount: 2,
    pcie8PinCount: 1,
    has16Pin: false,
  },
  { perfScore: 60 },
);

export const createStorage = createPartFactory('storage', {
  kind: 'NVMe',
  capacityGb: 1000,
  interface: 'PCIe 4.0',
  readSpeedMbPerS: 7000,
});

export const createPsu = createPartFactory('psu', {
  wattage: 850,
  rating: '80 PLUS Gold',
  formFactor: 'ATX',
  modularity: 'full',
  pcie8PinCount: 4,
  has16Pin: true,
});

export const createCase = createPartFactory('case', {
  supportedFormFactors: ['ATX', 'microATX', 'Mini-ITX'],
  maxGpuLengthMm: 400,
  maxCoolerHeightMm: 170,
  radiatorSizesMm: [120, 240, 360],
  psuFormFactors: ['ATX'],
  expansionSlotCount: 7,
});

export const createCooler = createPartFactory('cooler', {
  sockets: ['AM4', 'AM5', 'LGA1700', 'LGA1851'],
  maxTdpW: 220,
  type: 'air',
  heightMm: 155,
  radiatorSizeMm: null,
  isTdpEstimated: false,
});

/** Returns resolved build items for `parts`, as `evaluateBuild` takes them. */
export function createItems(parts, { memoryQuantity = 1, gpuQuantity = 1 } = {}) {
  const quantitiesBySlot = { memory: memoryQuantity, gpu: gpuQuantity };
  const items = [];
  for (const part of parts) {
    const slot = part.category;
    items.push({
      slot,
      position: getNextPosition(items, slot),
      part,
      quantity: quantitiesBySlot[slot] ?? 1,
    });
  }
  return items;
}

/** Returns a compatible part for each slot. `replacements` maps a slot to another part, or to null for none. */
export function createCompleteParts(replacements = {}) {
  const partsBySlot = {
    cpu: createCpu(),
    motherboard: createMotherboard(),
    memory: createMemory(),
    gpu: createGpu(),
    storage: createStorage(),
    psu: createPsu(),
    case: createCase(),
    cooler: createCooler(),
    ...replacements,
  };
  return Object.values(partsBySlot).filter(Boolean);
}

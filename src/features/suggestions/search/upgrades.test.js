import { WORKLOADS } from './suggestionRules';
import { createUpgrades, findUpgrades } from './upgrades';
import { groupPartsByCategory } from '../../../../test/groupPartsByCategory';
import {
  createCase,
  createCompleteParts,
  createCooler,
  createCpu,
  createGpu,
  createItems,
  createMemory,
  createMotherboard,
  createPsu,
} from '../../../../test/partFactories';

const AM4 = { socket: 'AM4', memoryTypes: ['DDR4'], generation: 'Ryzen 5000' };

function createPc(replacements, quantities) {
  const parts = createCompleteParts({
    cpu: createCpu({ ...AM4, perfScore: 50, multiCoreScore: 25 }),
    motherboard: createMotherboard({ socket: 'AM4', memoryType: 'DDR4', chipset: 'B450', hasBiosFlashback: false }),
    memory: createMemory({ type: 'DDR4', capacityGb: 16 }),
    gpu: createGpu({ perfScore: 35, vramGb: 8, boardPowerW: 125 }),
    psu: createPsu({ wattage: 550 }),
    cooler: null,
    ...replacements,
  });
  return createItems(parts, quantities);
}

function upgrade(parts, { items = createPc(), workloadName = 'gaming', budgetJpy = 1_000_000 } = {}) {
  return findUpgrades(createUpgrades(groupPartsByCategory(parts), WORKLOADS[workloadName], items), budgetJpy).upgrades;
}

const fasterGpu = createGpu({ perfScore: 60, priceJpy: 80_000 });
const fasterCpu = createCpu({ ...AM4, perfScore: 75, multiCoreScore: 50, priceJpy: 30_000 });
const am5Parts = [createCpu({ perfScore: 90, priceJpy: 50_000 }), createMotherboard(), createMemory()];

test('a faster card is the only part to buy when the rest suits it', () => {
  expect(upgrade([fasterGpu, createPsu()])).toMatchObject([{ kind: 'gpu', newSlots: ['gpu'], totalPriceJpy: 80_000 }]);
});

test('a card brings a PSU when its maker recommends more', () => {
  const gpu = createGpu({ recommendedPsuW: 750, priceJpy: 80_000 });

  expect(upgrade([gpu, createPsu()])).toMatchObject([{ newSlots: ['gpu', 'psu'], totalPriceJpy: 90_000 }]);
});

test('a CPU without a bundled cooler brings one', () => {
  const cpu = createCpu({ ...AM4, perfScore: 90, includesCooler: false });

  expect(upgrade([cpu, createCooler()])).toMatchObject([{ kind: 'cpu', newSlots: ['cpu', 'cooler'] }]);
});

test('a CPU brings no PSU for a note that the PC has already', () => {
  const items = createPc({ gpu: createGpu({ boardPowerW: 125, recommendedPsuW: 650 }) });

  expect(upgrade([fasterCpu, createPsu()], { items })).toMatchObject([{ newSlots: ['cpu'] }]);
});

test('a case whose radiator mounts are unknown gets an air cooler', () => {
  const cpu = createCpu({ ...AM4, perfScore: 90, includesCooler: false });
  const airCooler = createCooler({ priceJpy: 12_000 });
  const liquidCooler = createCooler({ type: 'AIO', heightMm: null, radiatorSizeMm: 240 });
  const items = createPc({ case: createCase({ radiatorSizesMm: null }) });

  expect(upgrade([cpu, liquidCooler, airCooler], { items })[0].parts).toContain(airCooler);
});

test('a new platform brings a board and memory', () => {
  expect(upgrade(am5Parts)).toMatchObject([{ kind: 'platform', newSlots: ['cpu', 'memory', 'motherboard'] }]);
});

test('a new platform keeps the capacity of all kits', () => {
  const largeKit = createMemory({ capacityGb: 64, priceJpy: 90_000 });
  const items = createPc({ memory: createMemory({ type: 'DDR4' }) }, { memoryQuantity: 2 });

  expect(upgrade([...am5Parts, largeKit], { items })[0].parts).toContain(largeKit);
});

test('a new platform keeps Wi-Fi', () => {
  const boardWithoutWifi = createMotherboard({ hasWifi: false, priceJpy: 18_000 });

  expect(upgrade([...am5Parts, boardWithoutWifi])[0].partsBySlot.motherboard.specs.hasWifi).toBe(true);
});

test('at most three kinds are ranked by gain', () => {
  expect(upgrade([fasterGpu, fasterCpu, ...am5Parts]).map(({ kind }) => kind)).toEqual(['platform', 'both', 'gpu']);
});

test('an upgrade that costs more than another, for no more gain and no fewer parts, is not listed', () => {
  const gpus = [createGpu({ perfScore: 50, priceJpy: 60_000 }), createGpu({ perfScore: 60, priceJpy: 80_000 })];
  const cpu = createCpu({ ...AM4, perfScore: 61, priceJpy: 30_000 });

  expect(upgrade([...gpus, cpu], { budgetJpy: 100_000 }).map(({ kind }) => kind)).toEqual(['gpu']);
});

test('a new board needs a larger gain than a CPU for the current one', () => {
  const options = { workloadName: 'creative' };

  expect(upgrade([createCpu({ ...AM4, multiCoreScore: 32 })], options)).toHaveLength(1);
  expect(upgrade([createCpu({ multiCoreScore: 32 }), createMotherboard(), createMemory()], options)).toEqual([]);
});

test('a card that ties with a cheaper one is not offered', () => {
  const gpus = [createGpu({ perfScore: 47, priceJpy: 60_000 }), createGpu({ perfScore: 49, priceJpy: 140_000 })];

  expect(upgrade(gpus)).toEqual([]);
});

test('a card without a recommended wattage brings a PSU when the current one has little margin', () => {
  const gpu = createGpu({ recommendedPsuW: null, boardPowerW: 220 });

  expect(upgrade([gpu, createPsu()])).toMatchObject([{ newSlots: ['gpu', 'psu'] }]);
});

test.each([
  [30, 1],
  [50, 0],
])('for everyday use, a CPU with an index of %i has %i upgrades', (perfScore, expectedCount) => {
  const items = createPc({ cpu: createCpu({ ...AM4, perfScore }) });

  expect(upgrade([fasterCpu], { items, workloadName: 'everyday' })).toHaveLength(expectedCount);
});

test('a faster CPU is worth buying for creative work, but not for games on a slow card', () => {
  const items = createPc({ gpu: createGpu({ perfScore: 15 }) });

  expect(upgrade([fasterCpu], { items, workloadName: 'creative' })).toHaveLength(1);
  expect(upgrade([fasterCpu], { items, workloadName: 'gaming' })).toEqual([]);
});

test.each([
  ['is little faster', { perfScore: 42 }],
  ['has less VRAM', { vramGb: 12 }, { gpu: createGpu({ perfScore: 30, vramGb: 16 }) }],
  ['the CPU would hold back', { perfScore: 90 }],
  ['is too long for the case', {}, { case: createCase({ maxGpuLengthMm: 279 }), gpu: null }],
  ['cannot be compared with the current one', {}, { gpu: createGpu({ perfScore: null }) }],
])('a card that %s is not offered', (_, fields, replacements = {}) => {
  expect(upgrade([createGpu(fields)], { items: createPc(replacements) })).toEqual([]);
});

test('a PC without a card is never offered a CPU without graphics alone', () => {
  const cpu = createCpu({ ...AM4, multiCoreScore: 90, hasIgpu: false });
  const items = createPc({ gpu: null, cpu: createCpu({ ...AM4, multiCoreScore: 2 }) });

  expect(upgrade([cpu], { items, workloadName: 'creative' })).toEqual([]);
});

test('below the cheapest upgrade there is none, and that one is named', () => {
  const upgrades = createUpgrades(groupPartsByCategory([fasterGpu]), WORKLOADS.gaming, createPc());

  expect(findUpgrades(upgrades, 79_999)).toMatchObject({ upgrades: [], cheapestUpgrade: { totalPriceJpy: 80_000 } });
});

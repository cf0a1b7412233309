import keyBy from 'lodash/keyBy';

import { WORKLOADS } from './suggestionRules';
import { createSuggestions, findSuggestion } from './suggestions';
import { groupPartsByCategory } from '../../../../test/groupPartsByCategory';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../../test/partFactories';

const FACTORIES = {
  cpu: createCpu,
  motherboard: createMotherboard,
  memory: createMemory,
  gpu: createGpu,
  storage: (overrides) => createStorage({ capacityGb: 2000, ...overrides }),
  psu: createPsu,
  case: (overrides) => createCase({ color: 'black', ...overrides }),
  cooler: createCooler,
};

/** A category that `parts` lacks gets one acceptable part for ¥10,000, so the default gaming build costs ¥70,000. */
function createSuggestionsFrom(parts, workloadName = 'gaming') {
  const defaultParts = Object.entries(FACTORIES)
    .filter(([category]) => !parts.some((part) => part.category === category))
    .map(([, createPart]) => createPart());
  return createSuggestions(groupPartsByCategory([...parts, ...defaultParts]), WORKLOADS[workloadName]);
}

function suggestParts(parts, { workloadName, budgetJpy = 300_000 } = {}) {
  return keyBy(findSuggestion(createSuggestionsFrom(parts, workloadName), budgetJpy).suggestion.parts, 'category');
}

const expensiveCpu = createCpu({ priceJpy: 25000, includesCooler: false });
const newCpu = createCpu({ generation: 'Ryzen 9000' });

test.each([
  ['cpu', { cores: 5 }, { cores: 6 }, []],
  ['cpu', { perfScore: null }, {}, []],
  ['cpu', { perfScore: 84 }, { perfScore: 85 }, [createGpu({ perfScore: 100 })]],
  ['cpu', { maxPowerW: 171 }, { maxPowerW: 170 }, []],
  ['cpu', { maxPowerW: null }, {}, []],
  ['gpu', { vramGb: 7 }, { vramGb: 8 }, []],
  ['gpu', { perfScore: null }, {}, []],
  ['memory', { capacityGb: 15 }, { capacityGb: 16 }, []],
  ['memory', { modules: 1 }, { modules: 2 }, []],
  ['memory', { modules: 4 }, { modules: 2 }, []],
  ['memory', { speedMts: 5599 }, { speedMts: 5600 }, []],
  ['storage', { kind: 'SATA SSD' }, { kind: 'NVMe' }, []],
  ['storage', { capacityGb: 999 }, { capacityGb: 1000 }, []],
  ['storage', { readSpeedMbPerS: 3499 }, { readSpeedMbPerS: 3500 }, []],
  ['storage', { readSpeedMbPerS: null }, {}, []],
  ['motherboard', { m2Slots: 1 }, { m2Slots: 2 }, []],
  ['motherboard', { formFactor: 'Mini-ITX' }, { formFactor: 'microATX' }, []],
  ['motherboard', { priceJpy: 8749 }, { priceJpy: 8750 }, [expensiveCpu]],
  ['motherboard', { chipset: 'B650', hasBiosFlashback: null }, { chipset: 'B650', hasBiosFlashback: true }, [newCpu]],
  ['cpu', { maxPowerW: 151 }, { maxPowerW: 150 }, [createMotherboard({ chipset: 'A620' })]],
  ['cooler', { maxTdpW: 175 }, { maxTdpW: 176 }, [createCpu({ maxPowerW: 160 })]],
  ['cooler', { priceJpy: 1999 }, { priceJpy: 2000 }, [expensiveCpu]],
  ['psu', { rating: '80 PLUS Standard' }, { rating: '80 PLUS Bronze' }, []],
  ['psu', { rating: '80 PLUS Silver' }, { rating: 'Cybenetics Gold' }, [createGpu({ boardPowerW: 300 })]],
  ['gpu', { boardPowerW: 274 }, { boardPowerW: 273 }, [createPsu({ rating: '80 PLUS Bronze' })]],
  ['psu', { wattage: 749 }, { wattage: 750 }, [createGpu({ recommendedPsuW: 750 })]],
  ['psu', { formFactor: 'SFX' }, { formFactor: 'ATX' }, []],
  ['psu', { priceJpy: 1399 }, { priceJpy: 1400 }, [expensiveCpu]],
  ['case', { color: 'other' }, { color: 'white' }, []],
  ['case', { maxGpuLengthMm: 319 }, { maxGpuLengthMm: 320 }, [createGpu({ lengthMm: 300 })]],
  ['case', { priceJpy: 1399 }, { priceJpy: 1400 }, [expensiveCpu]],
  ['case', { psuFormFactors: null }, {}, []],
])('a gaming build rejects a %s with %j and accepts one with %j', (category, rejected, accepted, otherParts) => {
  const isAccepted = (overrides) => createSuggestionsFrom([FACTORIES[category](overrides), ...otherParts]).length > 0;

  expect([rejected, accepted].map(isAccepted)).toEqual([false, true]);
});

test('uses the bundled cooler of a low-power CPU', () => {
  expect(suggestParts([createCpu({ includesCooler: true, maxPowerW: 150 })])).not.toHaveProperty('cooler');
});

test('buys a cooler for a high-power CPU although one is bundled', () => {
  expect(suggestParts([createCpu({ includesCooler: true, maxPowerW: 151 })])).toHaveProperty('cooler');
});

describe('when the budget allows one upgrade', () => {
  const fastCpu = createCpu({ perfScore: 70, priceJpy: 20000 });
  const fastGpu = createGpu({ perfScore: 70, priceJpy: 20000 });
  const parts = [createCpu({ perfScore: 60 }), createGpu({ perfScore: 60 }), fastCpu, fastGpu];

  test('gaming upgrades the GPU', () => {
    expect(suggestParts(parts, { workloadName: 'gaming', budgetJpy: 80000 }).gpu).toBe(fastGpu);
  });

  test('creative upgrades the CPU', () => {
    expect(suggestParts(parts, { workloadName: 'creative', budgetJpy: 80000 }).cpu).toBe(fastCpu);
  });
});

test.each([
  ['gaming', 85],
  ['everyday', 60],
])('%s pays nothing for a CPU score above %i', (workloadName, perfScore) => {
  const sufficientCpu = createCpu({ perfScore, priceJpy: 11000 });
  const cpus = [createCpu({ perfScore: perfScore - 1 }), sufficientCpu, createCpu({ perfScore: 100, priceJpy: 12000 })];

  expect(suggestParts(cpus, { workloadName }).cpu).toBe(sufficientCpu);
});

test('an everyday build has no GPU', () => {
  expect(suggestParts([], { workloadName: 'everyday' })).not.toHaveProperty('gpu');
});

test('takes the memory type that makes the build cheaper', () => {
  const ddr4Memory = createMemory({ type: 'DDR4', speedMts: 3200, priceJpy: 5000 });
  const motherboards = [
    createMotherboard({ memoryType: 'DDR5' }),
    createMotherboard({ memoryType: 'DDR4', priceJpy: 12000 }),
  ];
  const parts = [createCpu({ memoryTypes: ['DDR4', 'DDR5'] }), ...motherboards, createMemory(), ddr4Memory];

  expect(suggestParts(parts).memory).toBe(ddr4Memory);
});

test.each([
  ['gaming', 'memory', 350_000, 16, 32],
  ['gaming', 'storage', 600_000, 1000, 2000],
  ['creative', 'storage', 450_000, 1000, 2000],
  ['creative', 'memory', 750_000, 32, 64],
])('%s %s grows at ¥%i from %i to %i GB', (workloadName, category, tierBudgetJpy, lowGb, highGb) => {
  const parts = [lowGb, highGb].map((capacityGb) => FACTORIES[category]({ capacityGb, priceJpy: capacityGb }));
  const getCapacityGb = (budgetJpy) => suggestParts(parts, { workloadName, budgetJpy })[category].specs.capacityGb;

  expect([tierBudgetJpy - 1, tierBudgetJpy].map(getCapacityGb)).toEqual([lowGb, highGb]);
});

test('stays in the lower tier while the higher one is unaffordable', () => {
  const smallMemory = createMemory({ capacityGb: 16 });
  const largeMemory = createMemory({ capacityGb: 32, priceJpy: 900_000 });

  expect(suggestParts([smallMemory, largeMemory], { budgetJpy: 500_000 }).memory).toBe(smallMemory);
});

test('suggests a build that costs exactly the budget', () => {
  expect(findSuggestion(createSuggestionsFrom([]), 70000)).toMatchObject({
    suggestion: { totalPriceJpy: 70000 },
    nextSuggestion: null,
  });
});

test('gives the minimum for a budget below the cheapest build', () => {
  expect(findSuggestion(createSuggestionsFrom([]), 69999)).toMatchObject({
    suggestion: null,
    nextSuggestion: { minBudgetJpy: 70000 },
  });
});

test('does not count the same build in a higher tier as a step up', () => {
  const parts = [createMemory({ capacityGb: 64 }), createStorage({ capacityGb: 4000 })];

  expect(createSuggestionsFrom(parts)).toHaveLength(1);
});

import { WORKLOADS } from './suggestionRules';
import { createSuggestions, findSuggestion } from './suggestions';
import { groupPartsByCategory } from '../../../../test/groupPartsByCategory';
import {
  createCase,
  createCompleteParts,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../../test/partFactories';

/** Returns a catalog of `parts`, with one default part at ¥10,000 in each category that they lack. */
function createCatalog(parts) {
  const defaultParts = createCompleteParts().filter(
    ({ category }) => !parts.some((part) => part.category === category),
  );
  return groupPartsByCategory([...parts, ...defaultParts]);
}

function suggest(parts, { workloadName = 'gaming', ...options } = {}) {
  return createSuggestions(createCatalog(parts), WORKLOADS[workloadName], options);
}

function suggestFor(budgetJpy, parts, options) {
  return findSuggestion(suggest(parts, options), budgetJpy).suggestion.partsBySlot;
}

function suggestCheapest(parts, options) {
  return suggest(parts, options)[0].partsBySlot;
}

describe('the CPU and the card', () => {
  const gamingCpu = createCpu({ perfScore: 95, multiCoreScore: 50, priceJpy: 50_000 });
  const multiCoreCpu = createCpu({ perfScore: 70, multiCoreScore: 95, priceJpy: 50_000 });

  test.each([
    ['gaming', gamingCpu],
    ['creative', multiCoreCpu],
  ])('%s goes by its own CPU index', (workloadName, expectedCpu) => {
    expect(suggestFor(190_000, [gamingCpu, multiCoreCpu], { workloadName }).cpu).toBe(expectedCpu);
  });

  test('a fast card waits for a CPU that keeps up', () => {
    const slowGpu = createGpu({ perfScore: 40 });
    const parts = [createCpu(), gamingCpu, slowGpu, createGpu({ perfScore: 90, priceJpy: 60_000 })];

    expect(suggestFor(125_000, parts).gpu).toBe(slowGpu);
  });

  test('a slightly faster CPU does not delay a much faster card', () => {
    const fastGpu = createGpu({ perfScore: 60, priceJpy: 60_000 });
    const cpus = [createCpu({ perfScore: 60 }), createCpu({ perfScore: 75, priceJpy: 55_000 })];

    expect(suggestFor(120_000, [...cpus, createGpu({ perfScore: 30 }), fastGpu]).gpu).toBe(fastGpu);
  });

  test('a card that is fast enough for WQHD needs more than 8 GB', () => {
    const gpu = createGpu({ perfScore: 39, vramGb: 16, priceJpy: 12_000 });

    expect(suggestCheapest([createGpu({ perfScore: 39, vramGb: 8 }), gpu]).gpu).toBe(gpu);
  });

  test('creative prefers a GeForce to a slightly faster Radeon', () => {
    const geForce = createGpu({ chipset: 'GeForce RTX 5070', perfScore: 45 });
    const radeon = createGpu({ chipset: 'Radeon RX 9070', perfScore: 50 });

    expect(suggestFor(190_000, [radeon, geForce], { workloadName: 'creative' }).gpu).toBe(geForce);
  });

  test('everyday buys a CPU with graphics and no card', () => {
    const cpu = createCpu({ priceJpy: 20_000 });

    expect(suggestCheapest([createCpu({ hasIgpu: false }), cpu], { workloadName: 'everyday' })).toMatchObject({
      cpu,
      gpu: null,
    });
  });
});

describe('the other parts', () => {
  test.each([
    ['an unpriced drive', createStorage, { priceJpy: null }],
    ['a single memory module', createMemory, { modules: 1 }],
    ['an entry chipset', createMotherboard, { chipset: 'A620' }],
    ['a board with an unknown M.2 slot count', createMotherboard, { m2Slots: null }],
    ['a PSU without a grade', createPsu, { rating: null }],
    ['a case with less than 20 mm beside the card', createCase, { maxGpuLengthMm: 299 }],
  ])('%s is passed over', (_, createPart, fields) => {
    const expectedPart = createPart({ priceJpy: 12_000 });

    expect(suggest([createPart({ priceJpy: 11_000, ...fields }), expectedPart])[0].parts).toContain(expectedPart);
  });

  test('a board that predates the CPU needs BIOS Flashback', () => {
    const motherboard = createMotherboard({ chipset: 'B650', priceJpy: 12_000 });
    const parts = [
      createCpu({ generation: 'Ryzen 9000' }),
      createMotherboard({ chipset: 'B650', hasBiosFlashback: false }),
    ];

    expect(suggestCheapest([...parts, motherboard]).motherboard).toBe(motherboard);
  });

  test('a cool CPU uses its bundled cooler', () => {
    expect(suggestCheapest([]).cooler).toBeNull();
  });

  test('a hot CPU gets a cooler that is rated above its peak', () => {
    const cooler = createCooler({ maxTdpW: 180, priceJpy: 12_000 });

    expect(suggestCheapest([createCpu({ maxPowerW: 160 }), createCooler({ maxTdpW: 170 }), cooler]).cooler).toBe(
      cooler,
    );
  });

  test('a cheaper cooler of unknown height does not empty the results', () => {
    const cooler = createCooler({ priceJpy: 12_000 });

    expect(
      suggestCheapest([createCpu({ includesCooler: false }), createCooler({ heightMm: null }), cooler]).cooler,
    ).toBe(cooler);
  });

  test('a high budget buys more memory for the same CPU and card', () => {
    const largeKit = createMemory({ capacityGb: 64, priceJpy: 150_000 });

    expect(
      suggestFor(1_000_000, [
        createCpu({ perfScore: 80 }),
        createMemory(),
        largeKit,
        createStorage({ capacityGb: 2000 }),
      ]).memory,
    ).toBe(largeKit);
  });

  test('a high budget buys neither a top CPU nor top memory for a slow card', () => {
    const [cpu, memory] = [createCpu(), createMemory()];
    const topParts = [
      createCpu({ perfScore: 100, priceJpy: 80_000 }),
      createMemory({ capacityGb: 64, priceJpy: 150_000 }),
    ];
    const parts = [cpu, memory, ...topParts, createGpu({ perfScore: 30 }), createStorage({ capacityGb: 2000 })];

    expect(suggestFor(1_000_000, parts)).toMatchObject({ cpu, memory });
  });

  test('a tier that the catalog cannot supply does not withhold a faster card', () => {
    const fastGpu = createGpu({ priceJpy: 900_000 });
    const parts = [createMemory({ capacityGb: 16 }), createGpu({ perfScore: 30 }), fastGpu];

    expect(suggestFor(1_000_000, parts).gpu).toBe(fastGpu);
  });
});

describe('kept parts', () => {
  test('cost nothing, even without a price or a score', () => {
    const keptParts = [createGpu({ priceJpy: null, perfScore: null }), createCpu({ priceJpy: 90_000 })];

    expect(suggest([], { keptParts })[0].totalPriceJpy).toBe(50_000);
  });

  test('two cards count twice toward the PSU', () => {
    const gpu = createGpu({ boardPowerW: 300 });
    const psu = createPsu({ wattage: 1200, priceJpy: 20_000 });

    expect(suggestCheapest([createPsu(), psu], { keptParts: [gpu, gpu] }).psu).toBe(psu);
  });

  test('two cards get an ATX board', () => {
    const gpu = createGpu();
    const motherboard = createMotherboard({ priceJpy: 20_000 });
    const parts = [createMotherboard({ formFactor: 'microATX' }), motherboard];

    expect(suggestCheapest(parts, { keptParts: [gpu, gpu] }).motherboard).toBe(motherboard);
  });

  test('two kits get a board with four slots', () => {
    const kit = createMemory();
    const motherboard = createMotherboard({ priceJpy: 20_000 });

    expect(
      suggestCheapest([createMotherboard({ memorySlots: 2 }), motherboard], { keptParts: [kit, kit] }).motherboard,
    ).toBe(motherboard);
  });

  test('three NVMe drives get a board with three M.2 slots', () => {
    const keptParts = [createStorage(), createStorage(), createStorage()];
    const motherboard = createMotherboard({ m2Slots: 3, priceJpy: 20_000 });

    expect(suggestCheapest([createMotherboard({ m2Slots: 2 }), motherboard], { keptParts }).motherboard).toBe(
      motherboard,
    );
  });

  test('a Mini-ITX case gets a Mini-ITX board and an SFX PSU', () => {
    const keptParts = [createCase({ supportedFormFactors: ['Mini-ITX'], psuFormFactors: ['SFX'] })];
    const motherboard = createMotherboard({ formFactor: 'Mini-ITX' });
    const psu = createPsu({ formFactor: 'SFX' });

    expect(suggestCheapest([createMotherboard(), motherboard, createPsu(), psu], { keptParts })).toMatchObject({
      motherboard,
      psu,
    });
  });

  test('a CPU without graphics gets a card for everyday use', () => {
    const keptParts = [createCpu({ hasIgpu: false })];

    expect(suggestCheapest([], { workloadName: 'everyday', keptParts }).gpu).not.toBeNull();
  });

  test('a slow card gets no top CPU', () => {
    const cpu = createCpu();
    const parts = [cpu, createCpu({ perfScore: 100, priceJpy: 80_000 })];

    expect(suggestFor(500_000, parts, { keptParts: [createGpu({ perfScore: 20 })] }).cpu).toBe(cpu);
  });

  test('a small PSU gets no card that passes only for lack of a recommended wattage', () => {
    const gpu = createGpu({ perfScore: 40 });
    const parts = [gpu, createGpu({ recommendedPsuW: null, boardPowerW: 220, priceJpy: 50_000 })];

    expect(suggestFor(500_000, parts, { keptParts: [createPsu({ wattage: 550 })] }).gpu).toBe(gpu);
  });

  test('a CPU that holds back every card gets the slowest one', () => {
    const gpu = createGpu({ perfScore: 30 });
    const keptParts = [createCpu({ perfScore: 10 })];

    expect(suggestFor(500_000, [gpu, createGpu({ priceJpy: 50_000 })], { keptParts }).gpu).toBe(gpu);
  });
});

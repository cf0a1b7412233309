import { findFixes } from './findFixes';
import { groupPartsByCategory } from '../../../test/groupPartsByCategory';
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
} from '../../../test/partFactories';

function findFixesAmong(catalogParts, items, problemCode) {
  return findFixes({ items, problemCode, partsByCategory: groupPartsByCategory(catalogParts) });
}

function findSwapsAmong(catalogParts, parts, problemCode) {
  return findFixesAmong(catalogParts, createItems(parts), problemCode).swapGroups.flatMap(({ swaps }) => swaps);
}

describe('swaps', () => {
  test('are offered for each part involved', () => {
    const items = createItems([createCpu({ socket: 'AM5' }), createMotherboard({ socket: 'LGA1851' })]);
    const [cpu, motherboard] = [createCpu({ socket: 'LGA1851' }), createMotherboard({ socket: 'AM5' })];

    expect(findFixesAmong([cpu, motherboard], items, 'socketMismatch').swapGroups).toMatchObject([
      { item: { slot: 'motherboard' }, swaps: [{ part: motherboard, nextSlots: [] }] },
      { item: { slot: 'cpu' }, swaps: [{ part: cpu, nextSlots: [] }] },
    ]);
  });

  test('are not offered for a problem that the build does not have', () => {
    expect(findSwapsAmong([createCpu()], [createCpu(), createMotherboard()], 'socketMismatch')).toEqual([]);
  });

  test('state the difference from the entered price for the whole quantity', () => {
    const [memoryItem, motherboardItem] = createItems([createMemory({ type: 'DDR4' }), createMotherboard()], {
      memoryQuantity: 2,
    });
    const items = [{ ...memoryItem, priceOverrideJpy: 5000 }, motherboardItem];

    const { swapGroups } = findFixesAmong([createMemory({ priceJpy: 12000 })], items, 'memoryUnsupportedByMotherboard');

    expect(swapGroups).toMatchObject([{ swaps: [{ priceDifferenceJpy: 14000 }] }]);
  });

  test('include a GPU that draws less for a PSU problem', () => {
    const parts = [createGpu({ boardPowerW: 575 }), createPsu({ wattage: 550 })];
    const gpu = createGpu({ boardPowerW: 200 });

    expect(findSwapsAmong([gpu], parts, 'psuInsufficient')).toMatchObject([{ part: gpu }]);
  });

  test('exclude a part that removes the problem through an unknown spec', () => {
    const parts = [createCooler({ heightMm: 160 }), createCase({ maxCoolerHeightMm: 75 })];

    expect(findSwapsAmong([createCase({ maxCoolerHeightMm: null })], parts, 'coolerHeightExceeded')).toEqual([]);
  });

  test('exclude an AIO for a case whose radiator sizes are unknown', () => {
    const parts = [createCooler({ heightMm: 160 }), createCase({ maxCoolerHeightMm: 75, radiatorSizesMm: null })];
    const aio = createCooler({ type: 'AIO', heightMm: null, radiatorSizeMm: 360 });

    expect(findSwapsAmong([aio], parts, 'coolerHeightExceeded')).toEqual([]);
  });

  test('exclude a PSU that only turns the fail into a warn', () => {
    const parts = [createGpu({ boardPowerW: 450 }), createPsu({ wattage: 450 })];

    expect(findSwapsAmong([createPsu({ wattage: 550 })], parts, 'psuInsufficient')).toEqual([]);
  });

  test('never turn an SSD into an HDD', () => {
    const parts = [createMotherboard({ m2Slots: 0 }), createStorage({ kind: 'NVMe' })];
    const [hdd, ssd] = [createStorage({ kind: 'HDD' }), createStorage({ kind: 'SATA SSD' })];

    expect(findSwapsAmong([hdd, ssd], parts, 'm2SlotsExceeded')).toMatchObject([{ part: ssd }]);
  });
});

describe('a swap that needs a further change', () => {
  const ddr4Parts = [
    createCpu({ socket: 'AM5' }),
    createMotherboard({ socket: 'AM4', memoryType: 'DDR4' }),
    createMemory({ type: 'DDR4' }),
    createStorage(),
    createPsu(),
    createCase(),
  ];
  const ddr5Motherboard = createMotherboard({ socket: 'AM5', memoryType: 'DDR5' });

  test('names the slot of the problem that it adds', () => {
    expect(findSwapsAmong([ddr5Motherboard], ddr4Parts, 'socketMismatch')).toMatchObject([{ nextSlots: ['memory'] }]);
  });

  test('names the slot that it leaves to be filled', () => {
    const cpu = createCpu({ socket: 'AM4', memoryTypes: ['DDR4'], hasIgpu: false });

    expect(findSwapsAmong([cpu], ddr4Parts, 'socketMismatch')).toMatchObject([{ nextSlots: ['gpu'] }]);
  });

  test('is not offered when that part has a clean swap', () => {
    const cleanMotherboard = createMotherboard({ socket: 'AM5', memoryType: 'DDR4' });

    expect(findSwapsAmong([ddr5Motherboard, cleanMotherboard], ddr4Parts, 'socketMismatch')).toMatchObject([
      { part: cleanMotherboard },
    ]);
  });

  test('comes after the clean swaps of another part', () => {
    const cpu = createCpu({ socket: 'AM4', memoryTypes: ['DDR4'] });

    expect(findSwapsAmong([ddr5Motherboard, cpu], ddr4Parts, 'socketMismatch')).toMatchObject([
      { part: cpu },
      { part: ddr5Motherboard },
    ]);
  });

  test('is not offered for a part that only contributes to the problem', () => {
    const parts = [createGpu({ boardPowerW: 575 }), createPsu({ wattage: 550 }), createCase()];

    expect(findSwapsAmong([createGpu({ boardPowerW: 200, lengthMm: 999 })], parts, 'psuInsufficient')).toEqual([]);
  });
});

describe('with a CPU and a motherboard of different sockets', () => {
  const [cpu, motherboard] = [createCpu({ socket: 'AM4' }), createMotherboard({ socket: 'AM5' })];

  function findSocketFixes(catalogParts, motherboardFields) {
    const [cpuItem, motherboardItem] = createItems([
      createCpu({ socket: 'AM5' }),
      createMotherboard({ socket: 'AM4' }),
    ]);
    return findFixesAmong(catalogParts, [cpuItem, { ...motherboardItem, ...motherboardFields }], 'socketMismatch');
  }

  test('a bought part is not offered while another swap solves the problem', () => {
    expect(findSocketFixes([cpu, motherboard], { isBought: true, boughtQuantity: 1 })).toMatchObject({
      swapGroups: [{ item: { slot: 'cpu' } }],
      pickerItems: [],
    });
  });

  test('a bought part is offered when nothing else solves the problem', () => {
    expect(findSocketFixes([motherboard], { isBought: true, boughtQuantity: 1 }).swapGroups).toMatchObject([
      { item: { slot: 'motherboard' } },
    ]);
  });

  test('an owned part comes last', () => {
    const { swapGroups } = findSocketFixes([cpu, motherboard], { priceOverrideJpy: 0 });

    expect(swapGroups.map(({ item }) => item.slot)).toEqual(['cpu', 'motherboard']);
  });

  test('the picker is offered for a part whose only replacements have no price', () => {
    expect(findSocketFixes([createMotherboard({ priceJpy: null })])).toMatchObject({
      swapGroups: [],
      pickerItems: [{ slot: 'motherboard' }],
    });
  });
});

describe('reductions', () => {
  test('offer one graphics card instead of two', () => {
    const items = createItems([createGpu({ boardPowerW: 300 }), createPsu({ wattage: 600 })], { gpuQuantity: 2 });

    expect(findFixesAmong([], items, 'psuInsufficient').reductions).toMatchObject([{ quantity: 1 }]);
  });

  test('are not offered when they only turn the fail into a warn', () => {
    const items = createItems([createGpu({ boardPowerW: 300 }), createPsu({ wattage: 400 })], { gpuQuantity: 2 });

    expect(findFixesAmong([], items, 'psuInsufficient').reductions).toEqual([]);
  });

  test('state no price difference for an unpriced part', () => {
    const items = createItems([createMotherboard(), createMemory({ priceJpy: null })], { memoryQuantity: 3 });

    expect(findFixesAmong([], items, 'memorySlotsExceeded').reductions).toMatchObject([{ priceDifferenceJpy: null }]);
  });

  test('offer the highest memory quantity that fits', () => {
    const parts = [createMotherboard({ memorySlots: 4 }), createMemory({ modules: 2, priceJpy: 8000 })];

    const { reductions } = findFixesAmong([], createItems(parts, { memoryQuantity: 5 }), 'memorySlotsExceeded');

    expect(reductions).toMatchObject([{ item: { slot: 'memory' }, quantity: 2, priceDifferenceJpy: -24000 }]);
  });

  test('offer to remove any one of the drives involved', () => {
    const drives = [
      createStorage({ priceJpy: 9000 }),
      createStorage({ kind: 'HDD' }),
      createStorage({ priceJpy: 20000 }),
    ];

    const { reductions } = findFixesAmong(
      [],
      createItems([createMotherboard({ m2Slots: 1 }), ...drives]),
      'm2SlotsExceeded',
    );

    expect(reductions).toMatchObject([
      { item: { position: 0 }, quantity: 0, priceDifferenceJpy: -9000 },
      { item: { position: 2 }, quantity: 0, priceDifferenceJpy: -20000 },
    ]);
  });

  test('list identical drives once', () => {
    const drive = createStorage();
    const items = createItems([createMotherboard({ m2Slots: 1 }), drive, drive]);

    expect(findFixesAmong([], items, 'm2SlotsExceeded').reductions).toHaveLength(1);
  });

  test.each([
    [
      'one drive fewer is still too many',
      'm2SlotsExceeded',
      [createMotherboard({ m2Slots: 1 }), createStorage(), createStorage(), createStorage()],
    ],
    ['no drive would remain', 'm2SlotsExceeded', [createMotherboard({ m2Slots: 0 }), createStorage()]],
    [
      'no memory would remain',
      'memorySlotsExceeded',
      [createMotherboard({ memorySlots: 2 }), createMemory({ modules: 4 })],
    ],
  ])('are not offered when %s', (_, problemCode, parts) => {
    expect(findFixesAmong([], createItems(parts), problemCode).reductions).toEqual([]);
  });
});

test('a bought kit with an added one is reduced, not swapped', () => {
  const [memoryItem, motherboardItem] = createItems([
    createMemory({ modules: 2 }),
    createMotherboard({ memorySlots: 2 }),
  ]);
  const items = [{ ...memoryItem, quantity: 2, boughtQuantity: 1 }, motherboardItem];

  expect(findFixesAmong([createMemory({ modules: 1 })], items, 'memorySlotsExceeded')).toMatchObject({
    reductions: [{ quantity: 1 }],
    swapGroups: [],
  });
});

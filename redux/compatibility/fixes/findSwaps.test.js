import { findSwaps } from './findSwaps';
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
import { evaluateBuild } from '../evaluateBuild';

/** Returns the replacements for the first of `parts` that solve the first problem of the build. */
function findReplacements(parts, candidates) {
  const items = createItems(parts);
  const [problem] = evaluateBuild(items).problems;
  return findSwaps({ items, item: items[0], problem, candidates }).map(({ part }) => part);
}

test('prefers fewer remaining problems to a smaller shortfall', () => {
  const parts = [
    createGpu({ perfScore: 100, boardPowerW: 575, lengthMm: 350 }),
    createPsu({ wattage: 550 }),
    createCase({ maxGpuLengthMm: 300 }),
  ];
  const longGpu = createGpu({ perfScore: 80, lengthMm: 320 });
  const shortGpu = createGpu({ perfScore: 75, lengthMm: 250 });

  expect(findReplacements(parts, [longGpu, shortGpu])).toEqual([shortGpu, longGpu]);
});

test('offers no cooler that fits the case but is too weak for the CPU', () => {
  const parts = [createCooler({ heightMm: 160 }), createCase({ maxCoolerHeightMm: 75 }), createCpu({ tdpW: 170 })];

  expect(findReplacements(parts, [createCooler({ heightMm: 40, maxTdpW: 65 })])).toEqual([]);
});

test.each([
  ['cpu', 'perfScore', createCpu, [createCpu({ perfScore: 100, socket: 'AM4' }), createMotherboard()]],
  ['gpu', 'perfScore', createGpu, [createGpu({ perfScore: 100, lengthMm: 999 }), createCase()]],
  ['memory', 'capacityGb', createMemory, [createMemory({ capacityGb: 100, type: 'DDR4' }), createMotherboard()]],
  [
    'storage',
    'capacityGb',
    createStorage,
    [createStorage({ capacityGb: 100, kind: 'HDD' }), createMotherboard({ sataPorts: 0 })],
  ],
  [
    'psu',
    'wattage',
    (fields) => createPsu({ ...fields, formFactor: 'SFX' }),
    [createPsu({ wattage: 100 }), createCase({ psuFormFactors: ['SFX'] })],
  ],
  ['cooler', 'maxTdpW', createCooler, [createCooler({ maxTdpW: 100, heightMm: 999 }), createCase()]],
])('prefers the %s with the smaller shortfall in %s to a cheaper one', (_, fieldName, createPart, parts) => {
  const cheapPart = createPart({ [fieldName]: 98, priceJpy: 1000 });
  const nearPart = createPart({ [fieldName]: 99, priceJpy: 2000, maker: 'Other maker' });

  expect(findReplacements(parts, [cheapPart, nearPart])).toEqual([nearPart, cheapPart]);
});

describe('for a white GPU with a score of 60', () => {
  const parts = [createGpu({ color: 'white', perfScore: 60, lengthMm: 999 }), createCase()];

  test('prefers no shortfall to keeping the color', () => {
    const whiteGpu = createGpu({ color: 'white', perfScore: 59 });
    const blackGpu = createGpu({ color: 'black', perfScore: 60, maker: 'Other maker' });

    expect(findReplacements(parts, [whiteGpu, blackGpu])).toEqual([blackGpu, whiteGpu]);
  });

  test('prefers keeping the color to a lower price', () => {
    const blackGpu = createGpu({ color: 'black', priceJpy: 1000 });
    const whiteGpu = createGpu({ color: 'white', priceJpy: 2000, maker: 'Other maker' });

    expect(findReplacements(parts, [blackGpu, whiteGpu])).toEqual([whiteGpu, blackGpu]);
  });

  test('prefers a lower price to a surplus in score', () => {
    const fastGpu = createGpu({ perfScore: 100, priceJpy: 2000 });
    const cheapGpu = createGpu({ perfScore: 60, priceJpy: 1000, maker: 'Other maker' });

    expect(findReplacements(parts, [fastGpu, cheapGpu])).toEqual([cheapGpu, fastGpu]);
  });

  test('keeps the best of the parts with equal maker and specs', () => {
    const [blackGpu, whiteGpu] = [createGpu({ color: 'black' }), createGpu({ color: 'white' })];

    expect(findReplacements(parts, [blackGpu, whiteGpu])).toEqual([whiteGpu]);
  });

  test('keeps the best three', () => {
    const gpus = [400, 200, 500, 300, 600, 100].map((priceJpy) => createGpu({ priceJpy, maker: `Maker ${priceJpy}` }));

    expect(findReplacements(parts, gpus).map(({ priceJpy }) => priceJpy)).toEqual([100, 200, 300]);
  });
});

test('prefers a motherboard that keeps Wi-Fi to one at the same price', () => {
  const parts = [createMotherboard({ socket: 'AM4', hasWifi: true, priceJpy: 20000 }), createCpu()];
  const wiredMotherboard = createMotherboard({ hasWifi: false, priceJpy: 20000 });
  const wifiMotherboard = createMotherboard({ hasWifi: true, priceJpy: 30000 });

  expect(findReplacements(parts, [wiredMotherboard, wifiMotherboard])).toEqual([wifiMotherboard, wiredMotherboard]);
});

test.each([
  ['motherboard', createMotherboard, [createMotherboard({ socket: 'AM4', priceJpy: 30000 }), createCpu()]],
  ['case', createCase, [createCase({ maxGpuLengthMm: 100, priceJpy: 30000 }), createGpu()]],
])('prefers the %s nearest in price to the cheapest', (_, createPart, parts) => {
  const cheapPart = createPart({ priceJpy: 8000 });
  const nearPart = createPart({ priceJpy: 32000, maker: 'Other maker' });

  expect(findReplacements(parts, [cheapPart, nearPart])).toEqual([nearPart, cheapPart]);
});

test.each([
  [
    'a card with under 75% of the score',
    [createGpu({ perfScore: 60, lengthMm: 999 }), createCase()],
    createGpu({ perfScore: 44 }),
  ],
  ['a card with half the memory', [createGpu({ vramGb: 16, lengthMm: 999 }), createCase()], createGpu({ vramGb: 8 })],
  [
    'a card for one without a score',
    [createGpu({ perfScore: null, lengthMm: 999 }), createCase()],
    createGpu({ perfScore: 100 }),
  ],
  [
    'a CPU with half the multi-core score',
    [createCpu({ multiCoreScore: 90, socket: 'AM4' }), createMotherboard()],
    createCpu({ multiCoreScore: 45 }),
  ],
  [
    'half the memory',
    [createMemory({ capacityGb: 32, type: 'DDR4' }), createMotherboard()],
    createMemory({ capacityGb: 16 }),
  ],
  ['a part without a price', [createGpu({ lengthMm: 999 }), createCase()], createGpu({ priceJpy: null })],
  [
    'a PSU below the recommendation of the card',
    [createPsu({ wattage: 200 }), createGpu({ recommendedPsuW: 750 })],
    createPsu({ wattage: 650 }),
  ],
])('never offers %s', (_, parts, candidate) => {
  expect(findReplacements(parts, [candidate])).toEqual([]);
});

test('prefers a motherboard that needs no BIOS update to one at the same price', () => {
  const parts = [createMotherboard({ socket: 'AM4', priceJpy: 20000 }), createCpu({ generation: 'Ryzen 9000' })];
  const olderMotherboard = createMotherboard({ chipset: 'B650', priceJpy: 20000 });
  const newerMotherboard = createMotherboard({ chipset: 'B850', priceJpy: 25000 });

  expect(findReplacements(parts, [olderMotherboard, newerMotherboard])).toEqual([newerMotherboard, olderMotherboard]);
});

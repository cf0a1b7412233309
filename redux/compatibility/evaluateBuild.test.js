import omit from 'lodash/omit';

import { evaluateBuild } from './evaluateBuild';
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
} from '../../test/partFactories';

const coreParts = {
  cpu: createCpu(),
  motherboard: createMotherboard(),
  memory: createMemory(),
  psu: createPsu(),
  case: createCase(),
};

function evaluateParts(parts, options) {
  return evaluateBuild(createItems(Object.values(parts), options));
}

describe('status', () => {
  test('is empty without items', () => {
    expect(evaluateBuild([]).status).toBe('empty');
  });

  test.each(Object.keys(coreParts))('is incomplete without the %s', (slot) => {
    expect(evaluateParts(omit(coreParts, slot)).status).toBe('incomplete');
  });

  test('is ok with the core parts, despite a missing-part advisory', () => {
    expect(evaluateParts(coreParts)).toMatchObject({ status: 'ok', advisories: [{ severity: 'missing' }] });
  });

  test('is ok despite an info advisory', () => {
    const parts = { ...coreParts, storage: createStorage(), psu: createPsu({ formFactor: 'SFX' }) };

    expect(evaluateParts(parts)).toMatchObject({ status: 'ok', advisories: [{ severity: 'info' }] });
  });

  test('is warning rather than incomplete when a check warns', () => {
    expect(evaluateParts([createGpu({ lengthMm: 301 }), createCase({ maxGpuLengthMm: 300 })]).status).toBe('warning');
  });

  test('is warning when there is a conflict', () => {
    expect(evaluateParts({ ...coreParts, cooler: createCooler({ heightMm: 999 }) }).status).toBe('warning');
  });

  test('is error when one check fails and another warns', () => {
    const parts = { ...coreParts, cpu: createCpu({ socket: 'AM4' }), gpu: createGpu({ lengthMm: 999 }) };

    expect(evaluateParts(parts).status).toBe('error');
  });
});

test('lists problems with fails first and conflicts as warns', () => {
  const parts = {
    ...coreParts,
    motherboard: createMotherboard({ formFactor: 'E-ATX', memorySlots: 1 }),
    cooler: createCooler({ heightMm: 999 }),
  };

  expect(evaluateParts(parts).problems).toMatchObject([
    { code: 'formFactorUnsupported', result: 'fail' },
    { code: 'memorySlotsExceeded', result: 'warn' },
    { code: 'coolerHeightExceeded', result: 'warn' },
  ]);
});

test('two graphics cards double the price and power, but not the score', () => {
  const parts = [
    createCpu({ perfScore: 80, priceJpy: 1 }),
    createGpu({ perfScore: 60, boardPowerW: 200, priceJpy: 500 }),
  ];

  expect(evaluateParts(parts, { gpuQuantity: 2 })).toMatchObject({
    totalPriceJpy: 1001,
    power: { gpuW: 400 },
    performanceScore: 70,
  });
});

test('only an other item that is a PC part counts as a skipped fit', () => {
  const otherItems = [null, 'cooler'].map((uncheckedCategory) => ({ priceJpy: 0, quantity: 1, uncheckedCategory }));

  expect(evaluateBuild([], otherItems).skippedFits).toMatchObject([{ otherItem: { uncheckedCategory: 'cooler' } }]);
});

test.each([
  ['gpu', { cpu: createCpu({ hasIgpu: false }), storage: createStorage() }],
  ['cooler', { cpu: createCpu({ includesCooler: false }), storage: createStorage() }],
  ['storage', {}],
  ['storage', { storage: createStorage({ kind: 'HDD' }) }],
  ['memory', { memory: createMemory({ modules: 1 }), storage: createStorage() }],
])('no advisory assumes that an unchecked %s is absent', (uncheckedCategory, replacements) => {
  const items = createItems(Object.values({ ...coreParts, ...replacements }));

  expect(evaluateBuild(items, [{ priceJpy: null, quantity: 1, uncheckedCategory }]).advisories).toEqual([]);
});

describe('total price', () => {
  test('multiplies the price of a memory kit by its quantity', () => {
    const parts = [createCpu({ priceJpy: 30000 }), createMemory({ priceJpy: 8000 })];

    expect(evaluateParts(parts, { memoryQuantity: 2 }).totalPriceJpy).toBe(46000);
  });

  test.each([25000, 0])('uses an entered price of %i instead of the reference price', (priceOverrideJpy) => {
    const [item] = createItems([createCpu({ priceJpy: 30000 })]);

    expect(evaluateBuild([{ ...item, priceOverrideJpy }]).totalPriceJpy).toBe(priceOverrideJpy);
  });
});

describe('power', () => {
  test('adds the CPU, the GPU, 50 W, 5 W per drive and 3 W per module', () => {
    const parts = [
      createCpu({ tdpW: 125 }),
      createGpu({ boardPowerW: 320 }),
      createMemory({ modules: 2 }),
      createStorage(),
      createStorage(),
    ];

    expect(evaluateParts(parts, { memoryQuantity: 2 })).toMatchObject({
      estimatedPowerW: 517,
      power: { cpuW: 125, gpuW: 320, otherW: 72 },
    });
  });

  test.each([
    [450, 650],
    [451, 700],
  ])('rounds the recommendation for a %i W GPU up to %i W', (boardPowerW, expectedW) => {
    expect(evaluateParts([createGpu({ boardPowerW })]).power.recommendedPsuW).toBe(expectedW);
  });

  test('has no recommendation while a graphics card is unchecked', () => {
    const otherItems = [{ priceJpy: null, quantity: 1, uncheckedCategory: 'gpu' }];

    expect(evaluateBuild(createItems([createCpu()]), otherItems).power.recommendedPsuW).toBeNull();
  });

  test('has no recommendation without a CPU or GPU', () => {
    expect(evaluateParts([createMemory()]).power.recommendedPsuW).toBeNull();
  });
});

describe('core count', () => {
  test('comes from the CPU', () => {
    expect(evaluateParts([createCpu({ cores: 24 })]).coreCount).toBe(24);
  });

  test('is null without a CPU', () => {
    expect(evaluateParts([createGpu()]).coreCount).toBeNull();
  });
});

describe('performance score', () => {
  test('is the mean of CPU and GPU, rounded half up', () => {
    expect(evaluateParts([createCpu({ perfScore: 80 }), createGpu({ perfScore: 73 })]).performanceScore).toBe(77);
  });

  test('is the CPU score without a GPU', () => {
    expect(evaluateParts([createCpu({ perfScore: 80 })]).performanceScore).toBe(80);
  });

  test.each([
    ['without a CPU', [createGpu()]],
    ['when the CPU has no score', [createCpu({ perfScore: null }), createGpu()]],
    ['when the GPU has no score', [createCpu(), createGpu({ perfScore: null })]],
  ])('is null %s', (_, parts) => {
    expect(evaluateParts(parts).performanceScore).toBeNull();
  });
});

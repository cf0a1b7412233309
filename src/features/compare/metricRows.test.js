import { createMetricRows } from './metricRows';
import { BUILD_METRICS, INDEX_METRICS } from './metrics';
import { createEvaluatedBuild } from '../../../test/createEvaluatedBuild';
import {
  createCompleteParts,
  createCpu,
  createGpu,
  createMotherboard,
  createStorage,
} from '../../../test/partFactories';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');
const emptyBuild = createEvaluatedBuild([]);

function createCpuBuild(cpuFields) {
  return createEvaluatedBuild([createCpu(cpuFields)]);
}

function getRow(metricName, builds) {
  return createMetricRows(t, [...BUILD_METRICS, ...INDEX_METRICS], builds).find((row) => row.name === metricName);
}

function getCellFields(metricName, fieldName, builds) {
  return getRow(metricName, builds).cells.map((cell) => cell[fieldName]);
}

function createCompleteBuild(replacements) {
  return createEvaluatedBuild(createCompleteParts(replacements));
}

test.each([
  ['price', 'priceJpy', [true, false]],
  ['power', 'tdpW', [true, false]],
  ['score', 'perfScore', [false, true]],
  ['cores', 'cores', [false, true]],
  ['cpuGamingIndex', 'perfScore', [false, true]],
  ['cpuMultiCoreIndex', 'multiCoreScore', [false, true]],
])('marks the best %s', (metricName, cpuField, expected) => {
  const builds = [createCpuBuild({ [cpuField]: 8 }), createCpuBuild({ [cpuField]: 16 })];

  expect(getCellFields(metricName, 'isBest', builds)).toEqual(expected);
});

test('marks every build of a tie', () => {
  const builds = [8, 6, 8].map((cores) => createCpuBuild({ cores }));

  expect(getCellFields('cores', 'isBest', builds)).toEqual([true, false, true]);
});

test('marks no build when all are equal', () => {
  const builds = [8, 8, 8].map((cores) => createCpuBuild({ cores }));

  expect(getCellFields('cores', 'isBest', builds)).toEqual([false, false, false]);
});

test.each(['price', 'score', 'cores', 'power'])('never marks the %s of an empty build', (metricName) => {
  expect(getCellFields(metricName, 'isBest', [emptyBuild, createCpuBuild()])).toEqual([false, true]);
});

test('marks the price of a build whose parts are all owned', () => {
  const ownedBuild = createEvaluatedBuild([createCpu()], { itemFields: { cpu: { priceOverrideJpy: 0 } } });

  expect(getCellFields('price', 'isBest', [emptyBuild, ownedBuild, createCpuBuild()])).toEqual([false, true, false]);
});

test('never marks a null score', () => {
  const builds = [null, 0].map((perfScore) => createCpuBuild({ perfScore }));

  expect(getCellFields('score', 'isBest', builds)).toEqual([false, true]);
});

test('has no power for an empty build', () => {
  expect(getCellFields('power', 'valueText', [emptyBuild, createCpuBuild({ tdpW: 65 })])).toEqual([null, '115 W']);
});

test('measures bars from zero', () => {
  const builds = [90000, 100000].map((priceJpy) => createCpuBuild({ priceJpy }));

  expect(getCellFields('price', 'barFraction', builds)).toEqual([0.9, 1]);
});

test('has empty bars when every value is zero', () => {
  expect(getCellFields('price', 'barFraction', [emptyBuild, emptyBuild])).toEqual([0, 0]);
});

test('has no graphics index for a build without a card', () => {
  const builds = [createCpuBuild(), createEvaluatedBuild([createGpu({ perfScore: 40 })])];

  expect(getCellFields('gpuIndex', 'valueText', builds)).toEqual([null, '40']);
});

describe('notes', () => {
  test('name a score that has no GPU in it', () => {
    const builds = [createCompleteBuild({ gpu: null }), createCompleteBuild()];

    expect(getCellFields('score', 'notes', builds)).toEqual([['CPU only'], []]);
  });

  test.each(['price', 'power'])('name the %s of a build with empty slots', (metricName) => {
    const builds = [createEvaluatedBuild([createStorage()]), createCompleteBuild()];

    expect(getCellFields(metricName, 'notes', builds)).toEqual([['Incomplete'], []]);
  });

  test('name an incomplete build whose status is error', () => {
    const build = createEvaluatedBuild([createCpu(), createMotherboard({ socket: 'AM4' })]);

    expect(getCellFields('price', 'notes', [build])).toEqual([['Incomplete']]);
  });

  test('name a build that lacks a drive', () => {
    expect(getCellFields('price', 'notes', [createCompleteBuild({ storage: null })])).toEqual([['Incomplete']]);
  });

  test('name a power estimate that omits an unchecked card', () => {
    const otherItems = [{ name: 'RTX 4060', priceJpy: null, quantity: 1, uncheckedCategory: 'gpu' }];
    const build = createEvaluatedBuild(createCompleteParts({ gpu: null }), { otherItems });

    expect(getCellFields('power', 'notes', [build])).toEqual([['Omits unchecked parts']]);
  });

  test('count the unpriced items of a total', () => {
    const build = createCompleteBuild({ gpu: createGpu({ priceJpy: null }) });

    expect(getCellFields('price', 'notes', [build])).toEqual([['+ 1 unpriced']]);
  });
});

describe('a lowest total with unpriced items', () => {
  const partlyPricedBuild = createEvaluatedBuild([createCpu({ priceJpy: 100 }), createGpu({ priceJpy: null })]);

  test('is not marked beside a full total', () => {
    expect(getCellFields('price', 'isBest', [partlyPricedBuild, createCpuBuild()])).toEqual([false, false]);
  });

  test('is given as the reason', () => {
    expect(getRow('price', [partlyPricedBuild, createCpuBuild()]).noBestReason).toMatch(/without a price/);
  });

  test('is marked beside another total with unpriced items', () => {
    const otherBuild = createEvaluatedBuild([createCpu({ priceJpy: 200 }), createGpu({ priceJpy: null })]);

    expect(getCellFields('price', 'isBest', [partlyPricedBuild, otherBuild])).toEqual([true, false]);
  });
});

test('marks a full total that is lower than one with unpriced items', () => {
  const partlyPricedBuild = createEvaluatedBuild([createCpu({ priceJpy: 200 }), createGpu({ priceJpy: null })]);

  expect(getCellFields('price', 'isBest', [createCpuBuild({ priceJpy: 100 }), partlyPricedBuild])).toEqual([
    true,
    false,
  ]);
});

describe('a highest score without a card', () => {
  const builds = [
    createCpuBuild({ perfScore: 90 }),
    createEvaluatedBuild([createCpu({ perfScore: 70 }), createGpu({ perfScore: 70 })]),
  ];

  test('is not marked beside a score with a card', () => {
    expect(getCellFields('score', 'isBest', builds)).toEqual([false, false]);
  });

  test('is given as the reason', () => {
    expect(getRow('score', builds).noBestReason).toMatch(/without a graphics card/);
  });
});

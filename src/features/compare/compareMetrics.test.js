import { compareMetrics } from './compareMetrics';
import { createEvaluatedBuild } from '../../../test/createEvaluatedBuild';
import { createCpu, createGpu } from '../../../test/partFactories';

const emptyBuild = createEvaluatedBuild([]);

function createCpuBuild(cpuFields) {
  return createEvaluatedBuild([createCpu(cpuFields)]);
}

function getCellFields(metricName, fieldName, builds) {
  return compareMetrics(builds)
    .find((row) => row.name === metricName)
    .cells.map((cell) => cell[fieldName]);
}

test.each([
  ['price', 'priceJpy', [true, false]],
  ['power', 'tdpW', [true, false]],
  ['score', 'perfScore', [false, true]],
  ['cores', 'cores', [false, true]],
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

test('notes a score that has no GPU in it', () => {
  const builds = [createCpuBuild(), createEvaluatedBuild([createCpu(), createGpu()])];

  expect(getCellFields('score', 'noteKey', builds)).toEqual(['compare.cpuOnly', null]);
});

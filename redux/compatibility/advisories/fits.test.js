import {
  createCase,
  createCooler,
  createItems,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../test/partFactories';
import { evaluateBuild } from '../evaluateBuild';

function getFitOutcome(code, parts) {
  const { advisories, skippedFits } = evaluateBuild(createItems(parts));
  if (advisories.some((advisory) => advisory.code === code && advisory.severity === 'conflict')) {
    return 'conflict';
  }
  return skippedFits.includes(code) ? 'skipped' : 'fits';
}

test.each([
  [160, 160, 'fits'],
  [161, 160, 'conflict'],
  [null, 160, 'skipped'],
  [161, null, 'skipped'],
])('heightMm %s with maxCoolerHeightMm %s: %s', (heightMm, maxCoolerHeightMm, expected) => {
  const parts = [createCooler({ type: 'air', heightMm }), createCase({ maxCoolerHeightMm })];

  expect(getFitOutcome('coolerHeightExceeded', parts)).toBe(expected);
});

test.each([
  [240, [240, 360], 'fits'],
  [280, [240, 360], 'conflict'],
  [240, [], 'conflict'],
  [null, [240], 'skipped'],
  [240, null, 'skipped'],
])('radiatorSizeMm %s with radiatorSizesMm %j: %s', (radiatorSizeMm, radiatorSizesMm, expected) => {
  const parts = [createCooler({ type: 'AIO', radiatorSizeMm }), createCase({ radiatorSizesMm })];

  expect(getFitOutcome('radiatorUnsupported', parts)).toBe(expected);
});

test.each([
  ['ATX', ['SFX', 'ATX'], 'fits'],
  ['SFX', ['SFX-L'], 'fits'],
  ['SFX-L', ['ATX'], 'fits'],
  ['SFX-L', ['SFX'], 'conflict'],
  ['ATX', ['SFX', 'SFX-L'], 'conflict'],
  ['ATX', null, 'skipped'],
])('PSU formFactor %s with psuFormFactors %j: %s', (formFactor, psuFormFactors, expected) => {
  const parts = [createPsu({ formFactor }), createCase({ psuFormFactors })];

  expect(getFitOutcome('psuFormFactorUnsupported', parts)).toBe(expected);
});

test.each([
  [['NVMe', 'NVMe', 'SATA SSD'], 2, 'fits'],
  [['NVMe', 'NVMe', 'NVMe'], 2, 'conflict'],
  [['NVMe'], 0, 'conflict'],
])('drives %j with m2Slots %s: %s', (kinds, m2Slots, expected) => {
  const parts = [createMotherboard({ m2Slots }), ...kinds.map((kind) => createStorage({ kind }))];

  expect(getFitOutcome('m2SlotsExceeded', parts)).toBe(expected);
});

test.each([
  [['SATA SSD', 'HDD', 'NVMe'], 2, 'fits'],
  [['SATA SSD', 'HDD', 'HDD'], 2, 'conflict'],
  [['HDD'], null, 'skipped'],
  [['NVMe'], null, 'fits'],
])('drives %j with sataPorts %s: %s', (kinds, sataPorts, expected) => {
  const parts = [createMotherboard({ sataPorts }), ...kinds.map((kind) => createStorage({ kind }))];

  expect(getFitOutcome('sataPortsExceeded', parts)).toBe(expected);
});

test.each([
  { type: 'air', heightMm: 150, radiatorSizeMm: null },
  { type: 'AIO', heightMm: null, radiatorSizeMm: 240 },
])('does not report a fit as skipped that is irrelevant to an $type cooler', (specs) => {
  expect(evaluateBuild(createItems([createCooler(specs), createCase()])).skippedFits).toEqual([]);
});

import { evaluateParts } from '../../../test/createEvaluatedBuild';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../test/partFactories';

function getFitOutcome(code, parts, quantities) {
  const { advisories, skippedFits } = evaluateParts(parts, quantities);
  if (advisories.some((advisory) => advisory.code === code && advisory.severity === 'conflict')) {
    return 'conflict';
  }
  return skippedFits.some((skippedFit) => skippedFit.code === code) ? 'skipped' : 'fits';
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
  [['NVMe'], null, 'skipped'],
  [['HDD'], null, 'fits'],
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
  expect(evaluateParts([createCooler(specs), createCase()]).skippedFits).toEqual([]);
});

test.each([
  ['AM4', 'Ryzen 2000', 'B550', 'conflict'],
  ['AM4', 'Ryzen 2000', 'X570', 'fits'],
  ['AM4', 'Ryzen 2000G', 'X570', 'conflict'],
  ['LGA1151', 'Core 6th Gen', 'B365', 'conflict'],
  ['LGA1151', 'Core 9th Gen', 'Z270', 'conflict'],
  ['LGA1200', 'Core 11th Gen', 'H410', 'conflict'],
  ['LGA1200', 'Core 10th Gen', 'H410', 'fits'],
  ['AM4', null, 'B550', 'skipped'],
  ['LGA1200', 'Core 10th Gen', null, 'skipped'],
  ['AM5', null, null, 'fits'],
])('on %s, generation %s with chipset %s: %s', (socket, generation, chipset, expected) => {
  const parts = [createCpu({ socket, generation }), createMotherboard({ socket, chipset })];

  expect(getFitOutcome('cpuUnsupportedByChipset', parts)).toBe(expected);
});

test('the chipset is not compared while the sockets differ', () => {
  const parts = [createCpu({ socket: 'AM4', generation: null }), createMotherboard({ socket: 'AM5' })];

  expect(evaluateParts(parts).skippedFits).toEqual([]);
});

test.each([
  [['Mini-ITX'], 2, 2, 'fits'],
  [['Mini-ITX'], 3, 2, 'conflict'],
  [['Mini-ITX'], null, 2, 'skipped'],
  [['Mini-ITX'], 3, null, 'skipped'],
  [['microATX', 'Mini-ITX'], 5, 4, 'fits'],
  [['microATX', 'Mini-ITX'], null, null, 'fits'],
])(
  'in a case for %j, slotCount %s with expansionSlotCount %s: %s',
  (supportedFormFactors, slotCount, expansionSlotCount, expected) => {
    const parts = [createGpu({ slotCount }), createCase({ supportedFormFactors, expansionSlotCount })];

    expect(getFitOutcome('gpuThicknessExceeded', parts)).toBe(expected);
  },
);

test.each([
  [1, 2, 2, 'fits'],
  [1, 3, 2, 'conflict'],
  [2, 2, 3, 'conflict'],
  [1, null, 2, 'fits'],
  [1, 3, null, 'fits'],
])('%i cards with pcie8PinCount %s on a PSU with %s: %s', (gpuQuantity, gpu8PinCount, psu8PinCount, expected) => {
  const parts = [createGpu({ pcie8PinCount: gpu8PinCount }), createPsu({ pcie8PinCount: psu8PinCount })];

  expect(getFitOutcome('gpuPowerConnectorsExceeded', parts, { gpuQuantity })).toBe(expected);
});

test.each([
  [1, 'fits'],
  [2, 'skipped'],
])('the slot spacing of %i cards: %s', (gpuQuantity, expected) => {
  expect(getFitOutcome('multipleGpus', [createGpu()], { gpuQuantity })).toBe(expected);
});

test('a skipped fit names each slot whose figure is unknown', () => {
  const parts = [createCooler({ heightMm: null }), createCase({ maxCoolerHeightMm: null })];

  expect(evaluateParts(parts).skippedFits).toMatchObject([{ unknownSlots: ['cooler', 'case'] }]);
});

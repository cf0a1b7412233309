import { createChangeAssessor, createSolutionPredicate, hasFindings } from './assessChange';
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
  createStorage,
} from '../../test/partFactories';

function assessPart(items, part, addressFields) {
  return createChangeAssessor(items, { slot: part.category, position: 0, ...addressFields })(part);
}

function getProblemCodes(items, candidate, position = 0) {
  return assessPart(items, candidate, { position }).problems.map(({ code }) => code);
}

test('ignores a problem between other parts', () => {
  const items = createItems([createCpu({ memoryTypes: ['DDR4'] }), createMemory({ type: 'DDR5' })]);

  expect(getProblemCodes(items, createMotherboard({ memoryType: 'DDR5' }))).toEqual([]);
});

test('applies the current quantity to a memory candidate', () => {
  const items = createItems([createMotherboard({ memorySlots: 4 }), createMemory({ modules: 1 })], {
    memoryQuantity: 4,
  });

  expect(getProblemCodes(items, createMemory({ modules: 2 }))).toEqual(['memorySlotsExceeded']);
});

test.each([
  ['replaces', 0, []],
  ['joins', 1, ['m2SlotsExceeded']],
])('counts an NVMe candidate that %s the only drive of a one-slot board', (_, position, expectedCodes) => {
  const items = createItems([createMotherboard({ m2Slots: 1 }), createStorage({ kind: 'NVMe' })]);

  expect(getProblemCodes(items, createStorage({ kind: 'NVMe' }), position)).toEqual(expectedCodes);
});

test('reports a GPU that would overload the PSU', () => {
  const items = createItems([createCpu(), createPsu({ wattage: 450 })]);

  expect(getProblemCodes(items, createGpu({ boardPowerW: 575 }))).toEqual(['psuInsufficient']);
});

test('does not report a CPU when the GPU alone overloads the PSU', () => {
  const items = createItems([createGpu({ boardPowerW: 575 }), createPsu({ wattage: 450 })]);

  expect(getProblemCodes(items, createCpu())).toEqual([]);
});

test('applies the quantity of the address', () => {
  const items = createItems([createMotherboard({ memorySlots: 2 })]);

  expect(assessPart(items, createMemory({ modules: 2 }), { quantity: 2 })).toMatchObject({
    fit: 'problem',
    quantity: 2,
    evaluation: { status: 'warning' },
  });
});

test('reports a drive that takes the PSU into a warning', () => {
  const items = createItems([createGpu({ boardPowerW: 443 }), createStorage(), createPsu({ wattage: 650 })]);

  expect(getProblemCodes(items, createStorage(), 1)).toEqual(['psuLowHeadroom']);
});

test('reports a BIOS update', () => {
  const items = createItems([createMotherboard({ chipset: 'A620' })]);

  expect(assessPart(items, createCpu({ generation: 'Ryzen 9000' })).advisories).toMatchObject([{ code: 'biosUpdate' }]);
});

test('rates a part as unconfirmed when its fit is skipped', () => {
  const items = createItems([createCase({ radiatorSizesMm: null })]);

  expect(assessPart(items, createCooler({ type: 'AIO', radiatorSizeMm: 420 })).fit).toBe('unconfirmed');
});

test('does not ask for a graphics card that an unchecked line already names', () => {
  const otherItems = [{ priceJpy: null, quantity: 1, uncheckedCategory: 'gpu' }];
  const assessChange = createChangeAssessor(createItems([createCpu()]), { slot: 'cpu', position: 0 }, otherItems);

  expect(hasFindings(assessChange(createCpu({ hasIgpu: false })))).toBe(false);
});

describe('while a core slot is empty', () => {
  test.each([
    ['integrated graphics', { hasIgpu: false }, { advisories: [{ code: 'noVideoOutput' }] }],
    ['the bundled cooler', { includesCooler: false }, { advisories: [{ code: 'noCooler' }] }],
    ['a cooler that is known to be bundled', { includesCooler: null }, { skippedFits: [{ code: 'noCooler' }] }],
  ])('reports the loss of %s', (_, specs, expected) => {
    expect(assessPart(createItems([createCpu()]), createCpu(specs))).toMatchObject(expected);
  });

  test.each([
    ['as the first CPU', []],
    ['in place of another without it', [createCpu({ hasIgpu: false })]],
    ['beside a graphics card', [createCpu(), createGpu()]],
  ])('reports nothing for a CPU without integrated graphics %s', (_, parts) => {
    expect(hasFindings(assessPart(createItems(parts), createCpu({ hasIgpu: false })))).toBe(false);
  });

  test('leaves a missing drive to the verdict when a case completes the core', () => {
    const assessment = assessPart(createItems(createCompleteParts({ case: null, storage: null })), createCase());

    expect(assessment).toMatchObject({ advisories: [], evaluation: { advisories: [{ code: 'noStorage' }] } });
  });
});

describe('createSolutionPredicate', () => {
  function solvesProblem(parts, problemCode, part) {
    return createSolutionPredicate(createItems(parts), { slot: part.category, position: 0 }, problemCode)(part);
  }

  test('accepts a part that needs a change of another slot', () => {
    const parts = [
      createCpu(),
      createMotherboard({ socket: 'AM4', memoryType: 'DDR4' }),
      createMemory({ type: 'DDR4' }),
    ];

    expect(solvesProblem(parts, 'socketMismatch', createMotherboard({ memoryType: 'DDR5' }))).toBe(true);
  });

  test('rejects a part whose figure is unknown', () => {
    const parts = [createCooler({ heightMm: 160 }), createCase({ maxCoolerHeightMm: 70 })];

    expect(solvesProblem(parts, 'coolerHeightExceeded', createCase({ maxCoolerHeightMm: null }))).toBe(false);
  });

  test('rejects a PSU that turns the warning into a failure', () => {
    const parts = [createGpu({ boardPowerW: 450 }), createPsu({ wattage: 550 })];

    expect(solvesProblem(parts, 'psuLowHeadroom', createPsu({ wattage: 400 }))).toBe(false);
  });

  test('rejects a CPU that avoids a chipset conflict by having another socket', () => {
    const parts = [
      createCpu({ socket: 'AM4', generation: 'Ryzen 2000' }),
      createMotherboard({ socket: 'AM4', chipset: 'B550' }),
    ];

    expect(solvesProblem(parts, 'cpuUnsupportedByChipset', createCpu({ socket: 'AM5' }))).toBe(false);
  });
});

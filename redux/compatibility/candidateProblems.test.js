import * as fc from 'fast-check';

import { createCandidateChecker } from './candidateProblems';
import { evaluateBuild } from './evaluateBuild';
import { isItemInvolved } from './itemProblems';
import { buildArbitrary, PROPERTY_SEED, snapshotPartsByCategory } from '../../test/buildArbitraries';
import {
  createCpu,
  createGpu,
  createItems,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../test/partFactories';
import { getNextPosition, putItem } from '../builds/buildItems';
import { CATEGORIES } from '../catalog/categories';

function getProblemCodes(items, candidate, position = 0) {
  const getProblems = createCandidateChecker(items, { slot: candidate.category, position });
  return getProblems(candidate).map(({ code }) => code);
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

test.each(CATEGORIES)('agrees with evaluateBuild after any %s is picked', async (slot) => {
  const property = fc.property(buildArbitrary, fc.boolean(), (items, isAdded) => {
    const address = { slot, position: isAdded ? getNextPosition(items, slot) : 0 };
    const candidates = snapshotPartsByCategory[slot];

    const expectedProblems = candidates.map((part) => {
      const item = { ...address, part };
      return evaluateBuild(putItem(items, item)).problems.filter((problem) => isItemInvolved(problem, item));
    });
    expect(candidates.map(createCandidateChecker(items, address))).toEqual(expectedProblems);
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
});

import * as fc from 'fast-check';

import { findFixes } from './findFixes';
import { buildArbitrary, PROPERTY_SEED, createPartArbitrary } from '../../../test/buildArbitraries';
import { putItem } from '../../builds/buildItems';
import { CATEGORIES } from '../../catalog/categories';
import { evaluateBuild } from '../evaluateBuild';

const catalogArbitrary = fc.record(
  Object.fromEntries(
    CATEGORIES.map((category) => [category, fc.array(createPartArbitrary(category), { minLength: 10 })]),
  ),
);

function listIssues({ problems, advisories }) {
  return [...problems, ...advisories.filter(({ severity }) => severity === 'missing')];
}

function applyEverySwap(items, partsByCategory) {
  const before = evaluateBuild(items);
  return before.problems.flatMap(({ code: problemCode }) =>
    findFixes({ items, problemCode, partsByCategory }).swapGroups.flatMap(({ item, swaps }) =>
      swaps.map((swap) => ({
        problemCode,
        swap,
        before,
        after: evaluateBuild(putItem(items, { slot: item.slot, position: item.position, part: swap.part })),
      })),
    ),
  );
}

function assertForEverySwap(verifySwap) {
  return fc.assert(
    fc.property(buildArbitrary, catalogArbitrary, (items, partsByCategory) =>
      applyEverySwap(items, partsByCategory).forEach(verifySwap),
    ),
    { seed: PROPERTY_SEED, numRuns: 60 },
  );
}

test('every swap for a random build removes its problem with known specs', async () => {
  await assertForEverySwap(({ problemCode, after }) => {
    expect([...after.problems, ...after.skippedFits].map(({ code }) => code)).not.toContain(problemCode);
  });
});

test('every swap for a random build adds no problem or missing part without naming a slot to change for it', async () => {
  await assertForEverySwap(({ swap, before, after }) => {
    const knownCodes = listIssues(before).map(({ code }) => code);
    const unannouncedIssues = listIssues(after).filter(
      ({ code, slots }) => !knownCodes.includes(code) && !slots.some((slot) => swap.nextSlots.includes(slot)),
    );
    expect(unannouncedIssues).toEqual([]);
  });
});

test('every swap for a random build changes the total by its stated difference, which is null for an unpriced item', async () => {
  await assertForEverySwap(({ swap, before, after }) => {
    const isComparable = after.unpricedItemCount === before.unpricedItemCount;
    expect(swap.priceDifferenceJpy).toBe(isComparable ? after.totalPriceJpy - before.totalPriceJpy : null);
  });
});

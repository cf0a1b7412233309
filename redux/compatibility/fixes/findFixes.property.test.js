import * as fc from 'fast-check';

import { findFixes } from './findFixes';
import { buildArbitrary, PROPERTY_SEED, snapshotPartsByCategory } from '../../../test/buildArbitraries';
import { putItem } from '../../builds/buildItems';
import { evaluateBuild } from '../evaluateBuild';

function listIssues({ problems, advisories }) {
  return [...problems, ...advisories.filter(({ severity }) => severity === 'missing')];
}

function applyEverySwap(items) {
  const before = evaluateBuild(items);
  return before.problems.flatMap(({ code: problemCode }) =>
    findFixes({ items, problemCode, partsByCategory: snapshotPartsByCategory }).swapGroups.flatMap(({ item, swaps }) =>
      swaps.map((swap) => ({
        problemCode,
        swap,
        before,
        after: evaluateBuild(putItem(items, { ...item, part: swap.part })),
      })),
    ),
  );
}

function assertForEverySwap(verifySwap) {
  return fc.assert(
    fc.property(buildArbitrary, (items) => applyEverySwap(items).forEach(verifySwap)),
    { seed: PROPERTY_SEED },
  );
}

test('every swap for a random build removes its problem with known specs', async () => {
  await assertForEverySwap(({ problemCode, after }) => {
    expect([...after.problems.map(({ code }) => code), ...after.skippedFits]).not.toContain(problemCode);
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

test('every swap for a random build changes the total by its stated difference', async () => {
  await assertForEverySwap(({ swap, before, after }) => {
    expect(after.totalPriceJpy - before.totalPriceJpy).toBe(swap.priceDifferenceJpy);
  });
});

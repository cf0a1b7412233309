import * as fc from 'fast-check';
import findLast from 'lodash/findLast';

import { WORKLOADS } from './suggestionRules';
import { createSuggestions, findSuggestion } from './suggestions';
import snapshot from '../../../../assets/catalog.json';
import { hasReferencePrice } from '../../../../redux/builds/itemPrice';
import { evaluateBuild } from '../../../../redux/compatibility/evaluateBuild';
import { PROPERTY_SEED } from '../../../../test/buildArbitraries';
import { groupPartsByCategory } from '../../../../test/groupPartsByCategory';
import { createItems } from '../../../../test/partFactories';

const pricedParts = snapshot.parts.filter(hasReferencePrice);

// The snapshot as it is, or as an update might leave it: each part is repriced, or removed where the percentage is null.
const catalogArbitrary = fc.oneof(
  fc.constant(pricedParts),
  fc.array(fc.option(fc.integer({ min: 50, max: 150 })), { minLength: 100, maxLength: 200 }).map((percentages) =>
    pricedParts.flatMap((part, index) => {
      const percentage = percentages[index % percentages.length];
      return percentage === null ? [] : { ...part, priceJpy: Math.round((part.priceJpy * percentage) / 100) };
    }),
  ),
);

const ascendingBudgetsArbitrary = fc
  .array(fc.oneof(fc.nat(400_000), fc.nat(2_000_000)), { minLength: 30 })
  .map((budgets) => [...budgets].sort((a, b) => a - b));

describe.each(Object.entries(WORKLOADS))('for %s', (_, workload) => {
  function assertForEverySuggestion(verifySuggestion) {
    const property = fc.property(catalogArbitrary, ascendingBudgetsArbitrary, (parts, budgets) => {
      const suggestions = createSuggestions(groupPartsByCategory(parts), workload);
      expect(suggestions).not.toEqual([]);

      budgets
        .map((budgetJpy) => ({ budgetJpy, ...findSuggestion(suggestions, budgetJpy) }))
        .filter(({ suggestion }) => suggestion)
        .map((result) => ({
          ...result,
          tier: findLast(workload.tiers, ({ minBudgetJpy }) => minBudgetJpy <= result.budgetJpy),
          evaluation: evaluateBuild(createItems(result.suggestion.parts)),
        }))
        .forEach((result, index, results) => verifySuggestion(result, results.slice(0, index)));
    });
    return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 50 });
  }

  test('a suggestion is within its budget', async () => {
    await assertForEverySuggestion(({ evaluation, budgetJpy }) => {
      expect(evaluation.totalPriceJpy).toBeLessThanOrEqual(budgetJpy);
    });
  });

  test('a suggestion has status OK with no skipped fit', async () => {
    await assertForEverySuggestion(({ evaluation }) => {
      expect(evaluation).toMatchObject({ status: 'ok', skippedFits: [] });
    });
  });

  test('a suggestion has no advisory but a BIOS update through Flashback', async () => {
    await assertForEverySuggestion(({ evaluation }) => {
      expect(evaluation.advisories.filter(({ messageParams }) => !messageParams.hasBiosFlashback)).toEqual([]);
    });
  });

  test('a higher budget within a tier never lowers the weighted score', async () => {
    await assertForEverySuggestion(({ suggestion, tier }, lowerBudgetResults) => {
      const lowerBudgetScores = lowerBudgetResults
        .filter((result) => result.tier === tier)
        .map((result) => result.suggestion.weightedScore);

      expect(suggestion.weightedScore).toBeGreaterThanOrEqual(Math.max(...lowerBudgetScores));
    });
  });
});

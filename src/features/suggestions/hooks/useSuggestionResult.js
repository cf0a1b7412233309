import { useDeferredValue, useMemo } from 'react';

import { getTotalPriceJpy } from '../../../../redux/builds/itemPrice';
import { findObstacles } from '../search/relaxations';
import { findSuggestion } from '../search/suggestions';

const NO_ITEMS = [];

function createResult({ workloadName, suggestions, getRelaxations }, budgetJpy, reservedItems) {
  const reservedJpy = getTotalPriceJpy(reservedItems);
  const [cheapestSuggestion] = suggestions;
  const result = findSuggestion(suggestions, budgetJpy - reservedJpy);
  return {
    ...result,
    workloadName,
    budgetJpy,
    reservedItems,
    reservedJpy,
    minBudgetJpy: cheapestSuggestion ? cheapestSuggestion.totalPriceJpy + reservedJpy : null,
    obstacles: result.suggestion
      ? []
      : findObstacles({ cheapestSuggestion, relaxations: getRelaxations(), budgetJpy, reservedJpy }),
  };
}

/**
 * Returns the result of `findSuggestion` for `search`, which is that of `useSuggestions`, with what explains a missing
 * suggestion. The budget also pays for the other items `reservedItems`. It is deferred, so that the slider does not
 * wait for it.
 */
export function useSuggestionResult(search, budgetJpy, reservedItems = NO_ITEMS) {
  return useDeferredValue(
    useMemo(() => search && createResult(search, budgetJpy, reservedItems), [search, budgetJpy, reservedItems]),
  );
}

import { createSelector } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { WORKLOADS } from './search/suggestionRules';
import { createSuggestions, findSuggestion } from './search/suggestions';
import { selectPartsByCategory } from '../../../redux/catalog/selectors';

const selectSuggestions = createSelector(
  [selectPartsByCategory, (state, workloadName) => WORKLOADS[workloadName]],
  createSuggestions,
);

/**
 * Returns `{ workloadName, budgetJpy, suggestion, nextSuggestion }`, or null in the first render. The result follows
 * the arguments in a deferred render, so that neither the screen's transition nor the slider waits for it.
 */
export function useSuggestion(workloadName, budgetJpy) {
  const request = useMemo(() => ({ workloadName, budgetJpy }), [workloadName, budgetJpy]);
  const deferredRequest = useDeferredValue(request, null);
  const suggestions = useSelector((state) => deferredRequest && selectSuggestions(state, deferredRequest.workloadName));
  return suggestions && { ...deferredRequest, ...findSuggestion(suggestions, deferredRequest.budgetJpy) };
}

import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectPartsByCategory } from '../../../../redux/catalog/selectors';
import { createRelaxations } from '../search/relaxations';
import { WORKLOADS } from '../search/suggestionRules';
import { createSuggestions } from '../search/suggestions';

/**
 * Returns `{ workloadName, suggestions, relaxations }`, or null in the first render. The result follows the arguments
 * in a deferred render, so that neither the screen's transition nor a control waits for the search.
 */
export function useSuggestions(workloadName, preferences, keptParts) {
  const partsByCategory = useSelector(selectPartsByCategory);
  const request = useDeferredValue(
    useMemo(() => ({ workloadName, options: { preferences, keptParts } }), [workloadName, preferences, keptParts]),
    null,
  );

  return useMemo(
    () =>
      request && {
        workloadName: request.workloadName,
        suggestions: createSuggestions(partsByCategory, WORKLOADS[request.workloadName], request.options),
        relaxations: createRelaxations(partsByCategory, WORKLOADS[request.workloadName], request.options),
      },
    [partsByCategory, request],
  );
}

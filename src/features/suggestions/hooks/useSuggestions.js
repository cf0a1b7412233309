import once from 'lodash/once';
import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectPartsByCategory } from '../../../../redux/catalog/selectors';
import { clearInapplicablePreferences } from '../search/preferences';
import { createRelaxations } from '../search/relaxations';
import { WORKLOADS } from '../search/suggestionRules';
import { createSuggestions } from '../search/suggestions';

/**
 * Returns `{ workloadName, suggestions, getRelaxations }`, or null in the first render. The result follows the arguments
 * in a deferred render, so that neither the screen's transition nor a control waits for the search.
 */
export function useSuggestions(workloadName, preferences, keptParts) {
  const partsByCategory = useSelector(selectPartsByCategory);
  const request = useDeferredValue(
    useMemo(
      () => ({
        workloadName,
        options: { preferences: clearInapplicablePreferences(preferences, WORKLOADS[workloadName]), keptParts },
      }),
      [workloadName, preferences, keptParts],
    ),
    null,
  );

  return useMemo(
    () =>
      request && {
        workloadName: request.workloadName,
        suggestions: createSuggestions(partsByCategory, WORKLOADS[request.workloadName], request.options),
        // These are further searches, which only a budget without a suggestion needs.
        getRelaxations: once(() =>
          createRelaxations(partsByCategory, WORKLOADS[request.workloadName], request.options),
        ),
      },
    [partsByCategory, request],
  );
}

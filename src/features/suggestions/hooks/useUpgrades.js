import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectPartsByCategory } from '../../../../redux/catalog/selectors';
import { WORKLOADS } from '../search/suggestionRules';
import { createUpgrades } from '../search/upgrades';

/** Returns `{ workloadName, upgrades }` for the complete build `items`. It is deferred like `useSuggestions`. */
export function useUpgrades(selectedWorkloadName, items) {
  const partsByCategory = useSelector(selectPartsByCategory);
  const workloadName = useDeferredValue(selectedWorkloadName, null);

  return useMemo(
    () => workloadName && { workloadName, upgrades: createUpgrades(partsByCategory, WORKLOADS[workloadName], items) },
    [partsByCategory, workloadName, items],
  );
}

import { useCallback, useState } from 'react';

import { EMPTY_CRITERIA, getCrossCategoryCriteria } from '../listing/filterParts';
import { DEFAULT_SORT_NAME, getSortNames } from '../listing/sortTable';

/** Holds what the user has chosen above a parts list. `toggleNames` lists the chips that are on. */
export function useListingOptions({ lockedCategory, initialQuery, initialToggleNames }) {
  const unfilteredOptions = { query: '', category: lockedCategory, criteria: EMPTY_CRITERIA, toggleNames: [] };
  const [options, setOptions] = useState({
    ...unfilteredOptions,
    query: initialQuery,
    toggleNames: initialToggleNames,
    sortName: DEFAULT_SORT_NAME,
  });
  const [clearCount, setClearCount] = useState(0);

  const updateOptions = useCallback((changes) => setOptions((current) => ({ ...current, ...changes })), []);

  function selectCategory(category) {
    if (category !== options.category) {
      updateOptions({
        category,
        criteria: getCrossCategoryCriteria(options.criteria),
        sortName: getSortNames(category).includes(options.sortName) ? options.sortName : DEFAULT_SORT_NAME,
      });
    }
  }

  function clearFilters() {
    updateOptions(unfilteredOptions);
    setClearCount(clearCount + 1);
  }

  return { options, clearCount, updateOptions, selectCategory, clearFilters };
}

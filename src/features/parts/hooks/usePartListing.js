import partition from 'lodash/partition';
import { useCallback, useMemo, useState } from 'react';

import { searchParts } from '../../../../redux/search/searchParts';
import { useSearchIndex } from '../../../components/parts/useSearchIndex';
import { EMPTY_CRITERIA, filterParts } from '../listing/filterParts';
import { getFilters } from '../listing/filterTable';
import { DEFAULT_SORT_NAME, getSortNames, SCORE_SORT_NAMES, sortParts } from '../listing/sortTable';

/**
 * Holds the options of a parts list and derives its parts: search, category, compatibility, filters, then sort.
 * The picker passes its slot as `lockedCategory`, the part that leads the default order as `pinnedPartId`,
 * and a `getProblems(part)` of stable identity.
 */
export function usePartListing({
  lockedCategory = null,
  pinnedPartId,
  getProblems,
  isInitiallyCompatibleOnly = false,
} = {}) {
  const searchIndex = useSearchIndex();
  const unfilteredOptions = { query: '', category: lockedCategory, criteria: EMPTY_CRITERIA, isCompatibleOnly: false };
  const [options, setOptions] = useState({
    ...unfilteredOptions,
    isCompatibleOnly: isInitiallyCompatibleOnly,
    sortName: DEFAULT_SORT_NAME,
  });
  const [clearCount, setClearCount] = useState(0);
  const { query, category, criteria, isCompatibleOnly, sortName } = options;

  const filters = useMemo(() => getFilters(category), [category]);
  const queryMatches = useMemo(() => searchParts(searchIndex, query), [searchIndex, query]);
  const candidateParts = useMemo(() => {
    const categoryParts = category ? queryMatches.filter((part) => part.category === category) : queryMatches;
    return isCompatibleOnly ? categoryParts.filter((part) => getProblems(part).length === 0) : categoryParts;
  }, [queryMatches, category, isCompatibleOnly, getProblems]);
  const parts = useMemo(() => {
    const filteredParts = filterParts(candidateParts, filters, criteria);
    if (pinnedPartId && query === '' && sortName === DEFAULT_SORT_NAME) {
      return partition(filteredParts, (part) => part.id === pinnedPartId).flat();
    }
    return sortParts(filteredParts, sortName);
  }, [candidateParts, filters, criteria, pinnedPartId, query, sortName]);

  const updateOptions = useCallback((changes) => setOptions((current) => ({ ...current, ...changes })), []);

  function selectCategory(nextCategory) {
    if (nextCategory !== category) {
      const isSortAvailable = getSortNames(nextCategory).includes(sortName);
      updateOptions({
        category: nextCategory,
        criteria: EMPTY_CRITERIA,
        sortName: isSortAvailable ? sortName : DEFAULT_SORT_NAME,
      });
    }
  }

  function clearFilters() {
    updateOptions(unfilteredOptions);
    setClearCount(clearCount + 1);
  }

  return {
    options,
    isCategoryLocked: lockedCategory !== null,
    isSortedByScore: SCORE_SORT_NAMES.includes(sortName),
    clearCount,
    filters,
    queryMatches,
    candidateParts,
    parts,
    updateOptions,
    selectCategory,
    clearFilters,
  };
}

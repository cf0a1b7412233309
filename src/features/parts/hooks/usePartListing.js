import identity from 'lodash/identity';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useListingOptions } from './useListingOptions';
import { useQueryMatches } from './useQueryMatches';
import { selectIsCatalogComplete } from '../../../../redux/catalog/selectors';
import { useSearchIndex } from '../../../components/parts/useSearchIndex';
import { filterByCategory, filterParts } from '../listing/filterParts';
import { getFilters } from '../listing/filterTable';
import { DEFAULT_SORT_NAME, sortParts } from '../listing/sortTable';
import { applyToggles, COMMON_TOGGLES } from '../listing/toggles';

const NO_PARTS = [];

/**
 * Holds the options of a parts list and derives its parts: search, category, toggles, filters, then sort.
 * The picker passes its slot as `lockedCategory`, and its own `toggles` and `reorderParts(parts, isBrowsing)`, both of
 * stable identity. `isBrowsing` is true without a query or a chosen sort.
 */
export function usePartListing({
  lockedCategory = null,
  toggles = COMMON_TOGGLES,
  initialQuery = '',
  initialToggleNames = [],
  reorderParts = identity,
} = {}) {
  const optionsState = useListingOptions({ lockedCategory, initialQuery, initialToggleNames });
  const { query, category, criteria, toggleNames, sortName } = optionsState.options;
  const isCatalogComplete = useSelector(selectIsCatalogComplete);
  const searchIndex = useSearchIndex();
  const trimmedQuery = query.trim();
  const isBrowsing = trimmedQuery === '' && sortName === DEFAULT_SORT_NAME;

  const readyMatches = useQueryMatches({ searchIndex, query: trimmedQuery, isNameOrder: sortName === 'name' });
  const queryMatches = readyMatches ?? NO_PARTS;
  const categoryMatches = useMemo(() => filterByCategory(queryMatches, category), [queryMatches, category]);
  const candidateParts = useMemo(
    () => applyToggles(categoryMatches, toggles, toggleNames),
    [categoryMatches, toggles, toggleNames],
  );
  const filters = useMemo(() => getFilters(category), [category]);
  const parts = useMemo(
    () => reorderParts(sortParts(filterParts(candidateParts, filters, criteria), sortName), isBrowsing),
    [candidateParts, filters, criteria, sortName, reorderParts, isBrowsing],
  );

  return {
    ...optionsState,
    isCategoryLocked: lockedCategory !== null,
    isLoading: readyMatches === null || !isCatalogComplete,
    searchIndex,
    toggles,
    filters,
    queryMatches,
    categoryMatches,
    candidateParts,
    parts,
  };
}

import identity from 'lodash/identity';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useListingOptions } from './useListingOptions';
import { usePartsInNameOrder } from './usePartsInNameOrder';
import { selectIsCatalogComplete } from '../../../../redux/catalog/selectors';
import { searchParts } from '../../../../redux/search/searchParts';
import { selectPartsInDefaultOrder } from '../../../../redux/search/selectors';
import { useSearchIndex } from '../../../components/parts/useSearchIndex';
import { filterByCategory, filterParts } from '../listing/filterParts';
import { getFilters } from '../listing/filterTable';
import { DEFAULT_SORT_NAME, sortParts } from '../listing/sortTable';
import { applyToggles, COMMON_TOGGLES } from '../listing/toggles';

const NO_PARTS = [];

/**
 * Holds the options of a parts list and derives its parts: search, category, toggles, filters, then sort.
 * The picker passes its slot as `lockedCategory`, its own `toggles`, and `orderBestMatches(parts, hasQuery)`,
 * both of stable identity.
 */
export function usePartListing({
  lockedCategory = null,
  toggles = COMMON_TOGGLES,
  initialQuery = '',
  initialToggleNames = [],
  orderBestMatches = identity,
} = {}) {
  const optionsState = useListingOptions({ lockedCategory, initialQuery, initialToggleNames });
  const { query, category, criteria, toggleNames, sortName } = optionsState.options;
  const isCatalogComplete = useSelector(selectIsCatalogComplete);
  const partsInDefaultOrder = useSelector(selectPartsInDefaultOrder);
  const partsInNameOrder = usePartsInNameOrder(sortName === 'name');
  const searchIndex = useSearchIndex();
  const hasQuery = query.trim() !== '';
  const isPreparing = (hasQuery && searchIndex === null) || (sortName === 'name' && partsInNameOrder === null);

  const searchResults = useMemo(
    () => (hasQuery && searchIndex ? searchParts(searchIndex, query) : NO_PARTS),
    [hasQuery, searchIndex, query],
  );
  const queryMatches = hasQuery ? searchResults : partsInDefaultOrder;
  const categoryMatches = useMemo(() => filterByCategory(queryMatches, category), [queryMatches, category]);
  const candidateParts = useMemo(
    () => applyToggles(categoryMatches, toggles, toggleNames),
    [categoryMatches, toggles, toggleNames],
  );
  const filters = useMemo(() => getFilters(category), [category]);
  const parts = useMemo(() => {
    if (isPreparing) {
      return NO_PARTS;
    }
    const filteredParts = filterParts(candidateParts, filters, criteria);
    return sortName === DEFAULT_SORT_NAME
      ? orderBestMatches(filteredParts, hasQuery)
      : sortParts(filteredParts, sortName, partsInNameOrder);
  }, [isPreparing, candidateParts, filters, criteria, sortName, orderBestMatches, hasQuery, partsInNameOrder]);

  return {
    ...optionsState,
    isCategoryLocked: lockedCategory !== null,
    isLoading: isPreparing || !isCatalogComplete,
    searchIndex,
    toggles,
    filters,
    queryMatches,
    categoryMatches,
    candidateParts,
    parts,
  };
}

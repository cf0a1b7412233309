import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { usePartsInNameOrder } from './usePartsInNameOrder';
import { searchParts } from '../../../../redux/search/searchParts';
import { selectPartsInDefaultOrder } from '../../../../redux/search/selectors';

/**
 * Returns the parts that match `query`, or all for an empty one: by name if `isNameOrder`, or else best match first.
 * Returns null while `searchIndex` or the name order is needed and not ready.
 */
export function useQueryMatches({ searchIndex, query, isNameOrder }) {
  const partsInDefaultOrder = useSelector(selectPartsInDefaultOrder);
  const partsInNameOrder = usePartsInNameOrder(isNameOrder);
  const allParts = isNameOrder ? partsInNameOrder : partsInDefaultOrder;

  return useMemo(() => {
    if (query === '') {
      return allParts;
    }
    if (searchIndex === null || allParts === null) {
      return null;
    }
    const matches = searchParts(searchIndex, query);
    if (!isNameOrder) {
      return matches;
    }
    const matchIds = new Set(matches.map((part) => part.id));
    return allParts.filter((part) => matchIds.has(part.id));
  }, [allParts, searchIndex, query, isNameOrder]);
}

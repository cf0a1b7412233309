import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectPartsByCategory } from '../../../../redux/catalog/selectors';
import { getPartsInDefaultOrder } from '../listing/defaultOrder';
import { createSearchIndex, indexNextParts } from '../search/searchIndex';

const selectSearchIndex = createSelector([selectPartsByCategory], (partsByCategory) =>
  createSearchIndex(getPartsInDefaultOrder(partsByCategory)),
);

/** Returns the catalog's search index, and fills it between frames after the first list has rendered. */
export function useSearchIndex() {
  const searchIndex = useSelector(selectSearchIndex);

  useEffect(() => {
    let timeoutId = setTimeout(runIndexingStep, 0);
    function runIndexingStep() {
      if (indexNextParts(searchIndex)) {
        timeoutId = setTimeout(runIndexingStep, 0);
      }
    }
    return () => clearTimeout(timeoutId);
  }, [searchIndex]);

  return searchIndex;
}

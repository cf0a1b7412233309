import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectPartsByCategory } from '../../../../redux/catalog/selectors';
import { useServices } from '../../../contexts/ServicesContext';
import { getPartsInDefaultOrder } from '../listing/defaultOrder';
import { getPartNameKey } from '../listing/sortTable';
import { createSearchIndex, indexNextParts } from '../search/searchIndex';

const selectSearchIndex = createSelector([selectPartsByCategory], (partsByCategory) =>
  createSearchIndex(getPartsInDefaultOrder(partsByCategory)),
);

/**
 * Returns the catalog's search index. The first list needs only its `parts`, so the index and the name sort keys are
 * filled between frames after that list has rendered.
 */
export function useSearchIndex() {
  const { scheduler } = useServices();
  const searchIndex = useSelector(selectSearchIndex);

  useEffect(() => {
    scheduler.mapInTimeSlices(searchIndex.parts.slice(searchIndex.indexedPartCount), (part) => {
      indexNextParts(searchIndex, 1);
      getPartNameKey(part);
    });
  }, [scheduler, searchIndex]);

  return searchIndex;
}

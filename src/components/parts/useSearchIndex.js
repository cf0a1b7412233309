import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectPartsByCategory } from '../../../redux/catalog/selectors';
import { getPartsInDefaultOrder } from '../../../redux/search/defaultOrder';
import { createSearchIndex, indexNextParts } from '../../../redux/search/searchIndex';
import { useServices } from '../../contexts/ServicesContext';

const selectSearchIndex = createSelector([selectPartsByCategory], (partsByCategory) =>
  createSearchIndex(getPartsInDefaultOrder(partsByCategory)),
);

/**
 * Returns the catalog's search index. The first list needs only its `parts`, so the index is
 * filled between frames after that list has rendered.
 */
export function useSearchIndex() {
  const { scheduler } = useServices();
  const searchIndex = useSelector(selectSearchIndex);

  useEffect(() => {
    scheduler.mapInTimeSlices(searchIndex.parts.slice(searchIndex.indexedPartCount), () =>
      indexNextParts(searchIndex, 1),
    );
  }, [scheduler, searchIndex]);

  return searchIndex;
}

import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsCatalogComplete } from '../../../redux/catalog/selectors';
import { createSearchIndexInTimeSlices } from '../../../redux/search/searchIndex';
import { selectPartsInDefaultOrder } from '../../../redux/search/selectors';
import { useServices } from '../../contexts/ServicesContext';

// Every screen shares the index of a catalog: `{ promise, searchIndex }` by its array of parts.
const tasksByParts = new WeakMap();

function getIndexingTask(parts, scheduler) {
  if (!tasksByParts.has(parts)) {
    const task = { searchIndex: null };
    task.promise = createSearchIndexInTimeSlices(parts, scheduler).then((searchIndex) => {
      task.searchIndex = searchIndex;
      return searchIndex;
    });
    tasksByParts.set(parts, task);
  }
  return tasksByParts.get(parts);
}

/**
 * Returns the catalog's search index, or null until it is built between frames. After a sync it returns the
 * previous index until the new one is built.
 */
export function useSearchIndex() {
  const { scheduler } = useServices();
  const parts = useSelector((state) => (selectIsCatalogComplete(state) ? selectPartsInDefaultOrder(state) : null));
  const [searchIndex, setSearchIndex] = useState(() => tasksByParts.get(parts)?.searchIndex ?? null);

  useEffect(() => {
    let isCurrent = true;
    if (parts) {
      getIndexingTask(parts, scheduler).promise.then((builtIndex) => isCurrent && setSearchIndex(builtIndex));
    }
    return () => {
      isCurrent = false;
    };
  }, [parts, scheduler]);

  return searchIndex;
}

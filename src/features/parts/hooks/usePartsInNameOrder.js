import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectAllParts } from '../../../../redux/catalog/selectors';
import { useServices } from '../../../contexts/ServicesContext';
import { getPartsInNameOrder } from '../listing/sortTable';

/** Returns the catalog in name order, or null until that is ready. It is computed once `isNeeded`, between frames. */
export function usePartsInNameOrder(isNeeded) {
  const { scheduler } = useServices();
  const allParts = useSelector(selectAllParts);
  const [result, setResult] = useState(null);
  const isReady = result?.allParts === allParts;

  useEffect(() => {
    let isCurrent = true;
    if (isNeeded && !isReady) {
      getPartsInNameOrder(allParts, scheduler).then(
        (orderedParts) => isCurrent && setResult({ allParts, orderedParts }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [allParts, isNeeded, isReady, scheduler]);

  return isReady ? result.orderedParts : null;
}

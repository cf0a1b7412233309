import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { retrySaving } from '../../../redux/builds/thunks';
import { showToast } from '../ui/showToast';

/**
 * Returns a function like `showToast` that waits for the pending writes and shows nothing when one fails, which the
 * banner reports. It resolves to whether they succeeded.
 */
export function useSavedToast() {
  const dispatch = useDispatch();

  return useCallback(
    async (message, options) => {
      const isSaved = await dispatch(retrySaving());
      if (isSaved) {
        showToast(message, options);
      }
      return isSaved;
    },
    [dispatch],
  );
}

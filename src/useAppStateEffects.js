import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { retrySaving } from '../redux/builds/thunks';
import { updateCatalogIfDue } from '../redux/updateCatalog';

/** Retries failed writes whenever the app leaves or enters the foreground, and syncs when it returns. */
export function useAppStateEffects({ isEnabled }) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      // The user may leave to free up space, and the system may end the app once it is in the background.
      dispatch(retrySaving());
      if (appState === 'active') {
        dispatch(updateCatalogIfDue());
      }
    });
    return () => subscription.remove();
  }, [dispatch, isEnabled]);
}

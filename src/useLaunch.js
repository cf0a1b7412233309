import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from './contexts/ServicesContext';
import { completeLaunch, launchApp, selectIsLaunched } from '../redux/launchApp';
import { fontAssets } from './infrastructure/theme/fontAssets';

/** Loads the fonts and the stored data, and keeps the splash screen up until both have finished. */
export function useLaunch() {
  const dispatch = useDispatch();
  const { splashScreen } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = useSelector(selectIsLaunched) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    dispatch(launchApp());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) {
      splashScreen.hide();
      dispatch(completeLaunch());
    }
  }, [dispatch, isReady, splashScreen]);

  return isReady;
}

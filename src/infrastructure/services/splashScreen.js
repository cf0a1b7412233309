import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen up until `hide`. Must be called before the first render. */
export function createSplashScreen() {
  preventAutoHideAsync();
  return { hide };
}

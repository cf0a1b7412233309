import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useDispatch, useSelector } from 'react-redux';

import { AppNavigator } from './AppNavigator';
import { CrashScreen } from './components/CrashScreen';
import { launchApp, selectIsLaunched } from '../redux/launchApp';
import { ToastHost } from './components/ui/ToastHost';
import { DoubleTapProvider } from './contexts/DoubleTapContext';
import { ServicesContext, useServices } from './contexts/ServicesContext';
import { createI18n } from './infrastructure/i18n/createI18n';
import { colors } from './infrastructure/theme';
import { createStore } from '../redux/createStore';
import { fontAssets } from './infrastructure/theme/fontAssets';
import { selectLanguage } from '../redux/settings/selectors';

/** Loads the fonts and the stored data, and keeps the splash screen up until both have finished. */
function useLaunch() {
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
    }
  }, [isReady, splashScreen]);

  return isReady;
}

function AppContent() {
  const isReady = useLaunch();
  const language = useSelector(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);

  if (!isReady) {
    return null;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppNavigator />
        <ToastHost />
      </ErrorBoundary>
    </I18nextProvider>
  );
}

export function App({ services }) {
  const [store] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <DoubleTapProvider>
              <AppContent />
            </DoubleTapProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

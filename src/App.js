import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import { AppNavigator } from './AppNavigator';
import { CrashScreen } from './components/CrashScreen';
import { ToastHost } from './components/ui/ToastHost';
import { DoubleTapProvider } from './contexts/DoubleTapContext';
import { ServicesContext } from './contexts/ServicesContext';
import { createI18n } from './infrastructure/i18n/createI18n';
import { colors } from './infrastructure/theme';
import { useAppStateEffects } from './useAppStateEffects';
import { useLaunch } from './useLaunch';
import { createStore } from '../redux/createStore';
import { selectLanguage } from '../redux/settings/selectors';

function AppContent() {
  const isReady = useLaunch();
  useAppStateEffects({ isEnabled: isReady });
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

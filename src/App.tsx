import { useLayoutEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ThemeProvider } from 'styled-components/native';
import { LaunchView } from './components/brand/LaunchView';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { ServicesProvider, useServices } from './hooks/useServices';
import { useAppSelector, useLanguage } from './hooks/useStore';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { createAppStore } from './store/createAppStore';
import { observeServices } from './store/observeServices';
import { DARK_THEME, LIGHT_THEME } from './theme/theme';

export function App({ services }: { services: Services }): ReactElement {
  const [{ store, persistor }] = useState(() => createAppStore(services));
  useLayoutEffect(() => observeServices(services, store.dispatch), [services, store]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <PersistGate persistor={persistor}>
                {(isRehydrated) => <ThemedApp isRehydrated={isRehydrated} />}
              </PersistGate>
            </I18nextProvider>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp({ isRehydrated }: { isRehydrated: boolean }): ReactElement {
  const { systemAppearance } = useServices();
  const systemScheme = useColorScheme();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const language = useLanguage();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  useLayoutEffect(
    () => systemAppearance.setColorScheme(appearance),
    [systemAppearance, appearance],
  );

  return (
    <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>{isRehydrated ? <RootNavigator /> : <LaunchView />}</ErrorBoundary>
    </ThemeProvider>
  );
}

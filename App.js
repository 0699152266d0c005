import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorScreen } from './src/components/ErrorScreen';
import { ServicesProvider } from './src/components/ServicesProvider';
import { ToastProvider } from './src/components/Toast';
import { PreferencesProvider } from './src/features/settings/components/PreferencesProvider';
import { createI18n, resolveLanguage } from './src/i18n/createI18n';
import { LaunchGate } from './src/navigation/LaunchGate';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppStore } from './src/store/createAppStore';

export function App({ services }) {
  const [i18n] = useState(() =>
    createI18n(resolveLanguage('system', services.deviceInfo.getLocale())),
  );
  const [store] = useState(() => createAppStore(services, i18n));

  return (
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PreferencesProvider>
                <ErrorBoundary FallbackComponent={ErrorScreen}>
                  <ToastProvider>
                    <LaunchGate>
                      <RootNavigator />
                    </LaunchGate>
                  </ToastProvider>
                </ErrorBoundary>
              </PreferencesProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

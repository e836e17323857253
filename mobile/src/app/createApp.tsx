import type { Language } from '@tapak/core/language';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Provider } from 'react-redux';
import type { Ports } from '../ports';
import { PortsContext } from '../shared/hooks';
import { syncRegionTerms } from '../shared/i18n/regionTerms';
import { ToastHost } from '../shared/toast/ToastHost';
import { connectStore } from '../store/connectStore';
import { createAppStore } from '../store/createAppStore';
import { selectLanguage } from '../store/preferencesSlice';
import { AppearanceProvider } from './AppearanceProvider';
import { CrashBoundary } from './CrashBoundary';
import { createTranslator } from './createTranslator';
import { restoreSession } from './restoreSession';
import { SessionGate } from './SessionGate';

// Without initial metrics, SafeAreaProvider renders nothing until it has measured the window.
const ZERO_METRICS = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

/** Builds the root component. `ports` holds everything that touches the outside. */
export function createApp(ports: Ports): ComponentType {
  // Off by default in a browser, where the controls of inactive tabs would stay in the Tab order.
  if (Platform.OS === 'web') enableScreens();
  const appStore = createAppStore(ports);
  // Before the first render, so that the screens' modules are evaluated during the round trip.
  void restoreSession(appStore, ports);
  const getLanguage = (): Language => selectLanguage(appStore.getState(), ports.deviceLanguage);
  const translator = createTranslator(getLanguage(), ports.reportError);
  syncRegionTerms(translator, appStore);
  ports.setDocumentLanguage?.(getLanguage());
  appStore.subscribe(() => {
    const language = getLanguage();
    if (language === translator.language) return;
    void translator.changeLanguage(language);
    ports.setDocumentLanguage?.(language);
  });

  return function TapakApp(): ReactElement {
    useEffect(() => connectStore(appStore, ports), []);
    return (
      <PortsContext value={ports}>
        <Provider store={appStore}>
          <I18nextProvider i18n={translator}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics ?? ZERO_METRICS}>
                <AppearanceProvider>
                  <CrashBoundary onError={ports.reportError}>
                    <SessionGate />
                  </CrashBoundary>
                  <ToastHost />
                </AppearanceProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </Provider>
      </PortsContext>
    );
  };
}

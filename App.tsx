import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import PaletteProvider from './src/components/PaletteProvider';
import AppNavigator from './src/navigation/AppNavigator';
import CrashScreen from './src/screens/CrashScreen';
import type { AppServices } from './src/services/AppServices';
import { resetAfterCrash, startAppLifecycle } from './src/store/appLifecycle';
import { createAppStore, type AppStore } from './src/store/createAppStore';
import { ServicesContext } from './src/store/hooks';

interface AppProps {
  services: AppServices;
}

const storesByServices = new WeakMap<AppServices, Promise<AppStore>>();

/**
 * Android mounts the app again whenever it recreates the activity. A second store would lose the
 * open file, and share the recovery cache with the first without sharing its save queue.
 */
function getAppStore(services: AppServices): Promise<AppStore> {
  const store = storesByServices.get(services) ?? createAppStore(services);
  storesByServices.set(services, store);
  return store;
}

export default function App({ services }: AppProps): ReactElement | null {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    void getAppStore(services).then(setStore);
  }, [services]);

  useEffect(() => store?.dispatch(startAppLifecycle()), [store]);

  // The launch screen shows until the stored settings and roots are known.
  if (!store) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaletteProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={() => store.dispatch(resetAfterCrash())}
                >
                  <AppNavigator />
                </ErrorBoundary>
              </PaletteProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

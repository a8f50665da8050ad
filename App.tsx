import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { RuntimeContext } from './src/hooks/useRuntime';
import { LanguageProvider } from './src/i18n/LanguageProvider';
import { AppFrame } from './src/navigation/AppFrame';
import { createAppStore } from './src/redux/store';
import { createRuntime } from './src/services/runtime';
import type { Services } from './src/services/services';
import { ThemeProvider } from './src/themes/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  const [{ store, persistor }] = useState(() => createAppStore(runtime));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <LanguageProvider>
                <ThemeProvider>
                  <AppFrame />
                </ThemeProvider>
              </LanguageProvider>
            </PersistGate>
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import AppShell from './src/components/AppShell/AppShell';
import TranslationProvider from './src/components/AppShell/TranslationProvider';
import {PlatformContext} from './src/platform/PlatformContext';
import type {PlatformServices} from './src/platform/PlatformServices';
import {createStore} from './src/store/createStore';

interface AppProps {
  platform: PlatformServices;
}

export default function App({platform}: AppProps): React.JSX.Element {
  const [{store, i18n, startSagas}] = useState(() => createStore(platform));
  useEffect(() => startSagas(), [startSagas]);

  return (
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <TranslationProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppShell />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </TranslationProvider>
      </StoreProvider>
    </PlatformContext>
  );
}

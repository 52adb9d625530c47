import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPersistOptions, createQueryClient } from './src/api/queryClient';
import { ErrorBoundary, SnackbarHost } from './src/components';
import { DARK_THEME, LIGHT_THEME } from './src/constants/theme';
import { useAppStartup } from './src/hooks/useAppStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/ServicesContext';

// Paper's default icon is an unlabelled image, although the control around it has the label.
const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
  ),
};

SplashScreen.preventAutoHideAsync();

/** The root component. `services` are the adapters of `createDeviceServices`. */
export default function App({ services }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const isReady = useAppStartup(services, queryClient);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hideAsync();
    }
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <StatusBar style="auto" />
              {/* Cached data may be what failed to render, so a restart discards it. */}
              <ErrorBoundary onReset={() => queryClient.clear()}>
                <Portal.Host>{isReady && <RootNavigator />}</Portal.Host>
                <SnackbarHost />
              </ErrorBoundary>
            </PaperProvider>
          </PersistQueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

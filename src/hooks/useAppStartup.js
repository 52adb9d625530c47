import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { apiClient } from '../api/client';
import { startConnectivityMonitor } from '../api/connectivity';
import { syncCacheWithSession } from '../api/queryClient';
import { FONTS } from '../constants/theme';
import { persistSession, restoreSession } from '../stores/sessionStore';
import { restoreSettings } from '../stores/settingsStore';

const FONT_ASSETS = {
  // An icon has no size until its font is loaded, so the first screen would shift.
  ...MaterialCommunityIcons.font,
  [FONTS.REGULAR]: Inter_400Regular,
  [FONTS.MEDIUM]: Inter_500Medium,
  [FONTS.SEMIBOLD]: Inter_600SemiBold,
  [FONTS.BOLD]: Inter_700Bold,
};

function trackAppFocus() {
  const subscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
  });
  return () => subscription.remove();
}

/** Loads the fonts, settings and session, and starts the app-wide subscriptions. Returns true when done. */
export function useAppStartup({ apiUrl, secureStorage }, queryClient) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = apiUrl;
    Promise.all([restoreSettings(), restoreSession(secureStorage)]).finally(() =>
      setIsRestored(true),
    );
    return startConnectivityMonitor(apiUrl);
  }, [apiUrl, secureStorage]);

  // Subscribing earlier would treat the restored session as a change of user and clear its cache.
  useEffect(() => {
    if (!isRestored) {
      return undefined;
    }
    const cleanups = [
      persistSession(secureStorage),
      syncCacheWithSession(queryClient),
      trackAppFocus(),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [isRestored, secureStorage, queryClient]);

  // The system font is the fallback if Inter fails to load.
  return isRestored && (areFontsLoaded || Boolean(fontError));
}

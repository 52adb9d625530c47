import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns false while the app is in the background. iOS's brief `inactive` state counts as foreground. */
export function useIsForeground() {
  const [appState, setAppState] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useSignedOutCacheCleanup } from '../api/queryClient';
import { useProfileQuery } from '../api/session';
import { useServices } from '../services/ServicesContext';
import { navigationRef } from './navigationRef';
import { createLinking, LISTENERS, STACK_SCREENS } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.accent,
    },
  };
}

/** The tabs inside a stack of all other screens. Each stack screen draws its header with `Screen`. */
export function RootNavigator() {
  const { apiUrl } = useServices();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useProfileQuery();
  useSignedOutCacheCleanup();

  // A modal is a card that slides up, since a native iOS modal would cover dialogs and the snackbar.
  function getAnimation(isModal) {
    if (isMotionReduced) {
      return 'fade';
    }
    return isModal ? 'slide_from_bottom' : 'default';
  }

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Rosini' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map(({ name, component, isModal, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ animation: getAnimation(isModal), ...options }}
          />
        ))}
      </Stack.Navigator>
      {LISTENERS.map((Listener, index) => (
        <Listener key={index} />
      ))}
    </NavigationContainer>
  );
}

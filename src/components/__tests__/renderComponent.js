import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { createQueryClient } from '../../api/queryClient';
import { LIGHT_THEME } from '../../constants/theme';

const Stack = createNativeStackNavigator();

/** Renders `element` as a screen, inside the providers that components need. */
export async function renderComponent(
  element,
  { isOnline = true, queryClient = createQueryClient() } = {},
) {
  onlineManager.setOnline(isOnline);
  render(
    <QueryClientProvider client={queryClient}>
      <PaperProvider theme={LIGHT_THEME}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </PaperProvider>
    </QueryClientProvider>,
  );
  // Lets the icon font load.
  await act(async () => {});
}

import { BaseNavigationContainer } from '@react-navigation/native';
import { useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomSheet, ListRow, Notice } from '../src/components';
import { DARK_THEME, LIGHT_THEME } from '../src/constants/theme';
import { formatDonationAmount } from '../src/screens/donations/donationRules';
import { closePaymentSheet, TEST_CARDS, usePaymentRequestStore } from './fakePaymentSheet';

const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

/** The visible part of `fakePaymentSheet`. Like a processor's own sheet, it is outside the app's tree. */
export function TestCardSheet() {
  const request = usePaymentRequestStore((state) => state.request);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  if (!request) {
    return null;
  }
  const amount = formatDonationAmount({ kind: request.kind, amount_cents: request.amountCents });

  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ThemeProvider theme={theme}>
        <BaseNavigationContainer>
          <BottomSheet
            visible
            title={`Test payment: ${amount}`}
            onDismiss={() => closePaymentSheet({ cancelled: true })}
          >
            <Notice message="No money moves. €13 is declined, and €14 stays pending for a few seconds." />
            <View>
              {TEST_CARDS.map(({ name, description, createResult }) => (
                <ListRow
                  key={name}
                  icon="credit-card-outline"
                  title={name}
                  subtitle={description}
                  onPress={() => closePaymentSheet(createResult())}
                />
              ))}
            </View>
          </BottomSheet>
        </BaseNavigationContainer>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

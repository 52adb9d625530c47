import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText, Icon, Touchable } from '../../components';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';

/**
 * Attaches a strip with the receipt code under the card in `children`. The strip opens the Receipt
 * screen, and is outside the card because a screen reader cannot reach a button inside a button.
 */
export function ReceiptStrip({ initiativeId, receiptCode, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={[styles.container, { backgroundColor: colors.successContainer }]}>
      {children}
      <Touchable
        aria-label={t('receipt.rowLabel', { code: receiptCode })}
        onPress={() => navigation.navigate('Receipt', { initiativeId })}
        style={styles.strip}
      >
        <Icon name="receipt-text-check-outline" size={18} color="success" />
        <AppText variant="label" style={styles.code}>
          {receiptCode}
        </AppText>
        <Icon name="chevron-right" size={22} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.CARD },
  strip: {
    minHeight: SIZES.TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.SM,
    paddingHorizontal: SPACING.LG,
  },
  code: { flex: 1 },
});

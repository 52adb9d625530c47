import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText, Touchable } from '../../components';
import { PRESET_AMOUNTS_CENTS } from '../../constants/donations';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { formatMoney } from '../../utils/format';

/** The preset amounts as radio buttons. `selectedCents` is null while a typed amount applies. */
export function PresetAmounts({ selectedCents, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const defaultStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  const selectedStyle = {
    backgroundColor: colors.accentContainer,
    borderColor: colors.accent,
    borderWidth: 2,
  };

  return (
    <View role="radiogroup" aria-label={t('donations.amount')} style={styles.row}>
      {PRESET_AMOUNTS_CENTS.map((amountCents) => {
        const isSelected = amountCents === selectedCents;
        return (
          <Touchable
            key={amountCents}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(amountCents)}
            style={[styles.option, isSelected ? selectedStyle : defaultStyle]}
          >
            <AppText
              variant="title"
              role="none"
              color={isSelected ? 'accent' : 'text'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {formatMoney(amountCents)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.MD },
  option: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.CARD,
  },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A pill-shaped button inside a full-height touch target.
 *
 * @param {object} props
 * @param {boolean} [props.selected] Fills the pill.
 * @param {boolean} [props.dropdown] Adds the chevron of a chip that opens a sheet.
 */
export function Chip({ label, icon, iconColor, selected, dropdown, ...touchableProps }) {
  const { colors } = useTheme();
  const idleColor = touchableProps.disabled ? 'textSecondary' : 'text';
  const contentColor = selected ? 'onPrimary' : idleColor;
  const pillColors = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable accessibilityState={{ selected }} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={iconColor ?? contentColor} />}
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {dropdown && <Icon name="chevron-down" size={16} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that extends under the screen's side padding. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.XS,
    paddingHorizontal: SPACING.MD,
    borderWidth: 1,
    borderRadius: RADIUS.PILL,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.LG },
  rowContent: { gap: SPACING.SM, paddingHorizontal: SPACING.LG },
});

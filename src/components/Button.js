import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SIZES, SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  outline: { background: 'surface', border: 'outlineControl', content: 'text' },
  text: { content: 'text' },
  destructive: { background: 'error', content: 'onPrimary' },
  destructiveText: { content: 'error' },
  success: { background: 'successContainer', content: 'success' },
};

function getColorNames(variant, disabled) {
  const colorNames = VARIANTS[variant];
  if (!disabled || variant === 'success') {
    return colorNames;
  }
  return { background: colorNames.background && 'outline', content: 'textSecondary' };
}

/**
 * A labelled button. Unlike Paper's, its label wraps, so it survives Latvian and large fonts.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 * @param {boolean} [props.compact] Uses the lower height and smaller label that suit a card or header.
 */
export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, border, content } = getColorNames(variant, disabled);
  // A large label needs the button's whole width.
  const isIconHidden = (useIsLargeText() && !compact) || loading;

  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isIconHidden && <Icon name={icon} color={content} />}
      <AppText
        variant={compact ? 'label' : 'bodyStrong'}
        color={content}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Places buttons side by side, and one above the other where their labels would not fit. */
export function ButtonRow({ children }) {
  const buttons = [children].flat().filter(Boolean);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={index} style={styles.rowItem}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.BUTTON,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.SM,
    paddingHorizontal: SPACING.LG,
    paddingVertical: SPACING.SM,
    borderRadius: RADIUS.CONTROL,
  },
  compact: { minHeight: SIZES.TOUCH_TARGET, paddingHorizontal: SPACING.MD },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.SM },
  rowItem: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});

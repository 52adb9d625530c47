import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './ListRow';

/**
 * A label and its value, for a `RowGroup`. At a large font scale the value is under the label.
 *
 * @param {object} props
 * @param {number} [props.numberOfLines] Truncates a value that has no spaces to wrap at, while it
 *   shares the line with the label.
 * @param {string} [props.icon] Shown before the value, in the theme colour `iconColor`.
 * @param {import('react').ReactNode} [props.trailing] Shown after the value, such as a copy button.
 */
export function KeyValueRow({
  label,
  value,
  icon,
  iconColor = 'success',
  trailing,
  numberOfLines,
  onPress,
}) {
  const isLargeText = useIsLargeText();

  return (
    <Row onPress={onPress} style={isLargeText && styles.stackedRow}>
      <AppText
        variant="bodySmall"
        color="textSecondary"
        style={isLargeText ? styles.stackedLabel : styles.label}
      >
        {label}
      </AppText>
      <View style={styles.value}>
        {icon && <Icon name={icon} size={18} color={iconColor} />}
        <AppText
          variant="bodyStrong"
          numberOfLines={isLargeText ? undefined : numberOfLines}
          style={isLargeText ? styles.stackedValueText : styles.valueText}
        >
          {value}
        </AppText>
        {trailing ?? (onPress && <Icon name="chevron-right" size={22} color="textSecondary" />)}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  stackedRow: { flexWrap: 'wrap', rowGap: SPACING.XS },
  label: { maxWidth: '50%' },
  stackedLabel: { width: '100%' },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.XS,
  },
  stackedValueText: { flex: 1, minWidth: 0 },
  valueText: { flexShrink: 1, textAlign: 'right' },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LeadingTile } from './IconTile';
import { Touchable } from './Touchable';

/** The frame that all rows of a `RowGroup` share. With `onPress` it is a button. */
export function Row({ onPress, style, ...viewProps }) {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...viewProps} />
  ) : (
    <View style={[styles.row, style]} {...viewProps} />
  );
}

/**
 * A row with a title, for a `RowGroup`. Further props go to the row's view.
 *
 * @param {object} props
 * @param {string} [props.icon] Shown in a tile of `tone`, unless `leading` replaces the tile.
 * @param {import('react').ReactNode} [props.detail] A badge, label or button that replaces the
 *   chevron. At a large font scale it is under the text.
 * @param {import('react').ReactNode} [props.trailing] Replaces the chevron of a pressable row; null hides it.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 * @param {boolean} [props.destructive] Uses the error colour.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  detail,
  trailing,
  loading = false,
  disabled = false,
  destructive = false,
  ...rowProps
}) {
  const { colors } = useTheme();
  const isDetailStacked = useIsLargeText() && Boolean(detail);
  const enabledTitleColor = destructive ? 'error' : 'text';
  const chevron = rowProps.onPress && <Icon name="chevron-right" size={22} color="textSecondary" />;
  const control = trailing === undefined ? chevron : trailing;
  const accessory = detail && !isDetailStacked ? detail : control;

  return (
    <Row disabled={disabled || loading} aria-busy={loading} {...rowProps}>
      {leading ?? (icon && <LeadingTile icon={icon} tone={destructive ? 'error' : tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={disabled ? 'textSecondary' : enabledTitleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isDetailStacked && <View style={styles.stackedDetail}>{detail}</View>}
      </View>
      {loading ? <ActivityIndicator color={colors.textSecondary} aria-hidden /> : accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.MD,
    paddingVertical: SPACING.MD,
  },
  text: { flex: 1 },
  stackedDetail: { alignItems: 'flex-start', marginTop: SPACING.XS },
});

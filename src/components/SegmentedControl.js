import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SHADOWS } from '../constants/colors';
import { MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/**
 * Switches between two or three views or modes.
 *
 * @param {object} props
 * @param {{value: string, label: string}[]} props.options
 */
export function SegmentedControl({ options, value, onChange, disabled = false }) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.surfaceSelected, boxShadow: SHADOWS.card };

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.outline }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={disabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              centered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.CONTROL },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.TOUCH_TARGET - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACING.XS,
    borderRadius: RADIUS.CONTROL - TRACK_PADDING,
  },
});

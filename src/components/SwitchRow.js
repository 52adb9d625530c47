import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '../constants/theme';
import { ListRow } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

function SwitchIndicator({ value, disabled }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }),
    [value],
  );

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.primary : colors.outlineStrong },
        disabled && styles.disabled,
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbPosition]} />
    </View>
  );
}

/** A `ListRow` that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator value={value} disabled={rowProps.disabled} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.PILL,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.PILL },
  disabled: { opacity: 0.4 },
});

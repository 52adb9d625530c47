import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/theme';

const BAR_HEIGHT = 8;

/**
 * Shows `value` out of `max`, full from `max` on. The colours are names of theme colours.
 * Without a `label` it is decorative, for use beside the same figures in text.
 */
export function ProgressBar({ value, max, label, color = 'accent', trackColor = 'outline' }) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.min(100, Math.floor((100 * value) / max)) : 0;

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {value > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

/** Shows `step` (from 1) out of `stepCount` as segments. The screen states the same in text. */
export function StepProgress({ step, stepCount }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, { backgroundColor: index < step ? colors.accent : colors.outline }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.PILL },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.PILL },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 4, borderRadius: RADIUS.PILL },
});

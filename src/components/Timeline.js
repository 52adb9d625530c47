import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MARKER_SIZE = 22;

const STATE_MARKERS = {
  done: { color: 'success', icon: 'check' },
  stopped: { color: 'neutral', icon: 'close' },
};

function StepMarker({ state }) {
  const { colors } = useTheme();
  const marker = STATE_MARKERS[state];

  return marker ? (
    <View style={[styles.marker, { backgroundColor: colors[marker.color] }]}>
      <Icon name={marker.icon} size={14} color="surface" />
    </View>
  ) : (
    <View style={[styles.marker, styles.pendingMarker, { borderColor: colors.outlineControl }]} />
  );
}

/**
 * A vertical sequence of steps.
 *
 * @param {object} props
 * @param {{label: string, detail?: string, note?: string, footnote?: string, state: 'done' | 'stopped' | 'pending'}[]} props.steps
 *   `detail` stands beside the label and `note` under it, followed by `footnote` in small print.
 */
export function Timeline({ steps }) {
  const { colors } = useTheme();

  return (
    <View>
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        const lineColor = nextStep?.state === 'done' ? colors.success : colors.outline;
        return (
          <View key={index} accessible style={styles.step}>
            <View style={styles.rail}>
              <StepMarker state={step.state} />
              {nextStep && <View style={[styles.line, { backgroundColor: lineColor }]} />}
            </View>
            <View style={[styles.content, nextStep && styles.contentSpacing]}>
              <View style={styles.heading}>
                <AppText
                  variant="label"
                  color={step.state === 'pending' ? 'textSecondary' : 'text'}
                  style={styles.label}
                >
                  {step.label}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {step.detail}
                </AppText>
              </View>
              {step.note ? (
                <AppText variant="bodySmall" color="textSecondary" selectable>
                  {step.note}
                </AppText>
              ) : null}
              {step.footnote ? (
                <AppText variant="tab" color="textSecondary" selectable>
                  {step.footnote}
                </AppText>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.MD },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.PILL,
  },
  pendingMarker: { borderWidth: 2 },
  line: { flex: 1, width: 2 },
  content: { flex: 1, gap: SPACING.XS },
  contentSpacing: { paddingBottom: SPACING.LG },
  heading: {
    minHeight: MARKER_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.SM,
  },
  label: { flexShrink: 1 },
});

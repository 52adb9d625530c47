import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { STATUS_TONES } from '../constants/initiatives';
import { RADIUS, SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** A short label in the colours of `tone`. */
export function Badge({ label, tone = 'neutral' }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

/** The badge of an initiative's `status`. */
export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.SM,
    paddingVertical: 3,
    borderRadius: RADIUS.BADGE,
  },
});

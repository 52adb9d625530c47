import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../constants/theme';
import { toRigaTime } from '../../utils/dates';
import { formatLongDate, formatNumber } from '../../utils/format';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

/** A bar for each `DailyCount` of `days`, with the last one, today, emphasized. */
export function RecentDaysChart({ days }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...days.map((dailyCount) => dailyCount.signature_count));

  return (
    <View style={styles.chart}>
      {days.map(({ day, signature_count: count }, index) => {
        const isToday = index === days.length - 1;
        const labelProps = {
          variant: isToday ? 'captionStrong' : 'caption',
          color: isToday ? 'text' : 'textSecondary',
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
        };
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT),
          backgroundColor: count > 0 ? colors.accent : colors.outline,
        };
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${formatLongDate(day)}: ${t('initiative.signatureCount', { count })}`}
            style={styles.column}
          >
            <AppText {...labelProps}>{formatNumber(count)}</AppText>
            <View style={[styles.bar, barStyle]} />
            <AppText {...labelProps}>{toRigaTime(day).locale(i18n.language).format('dd')}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.XS },
  bar: { width: '62%', borderRadius: SPACING.XS },
});

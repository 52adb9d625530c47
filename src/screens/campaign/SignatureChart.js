import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { useDailyCounts } from '../../api/campaign';
import { Skeleton, SkeletonBlock } from '../../components';
import { RADIUS } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { formatLongDate } from '../../utils/format';
import { getProgressColor } from '../../utils/initiatives';
import { buildCumulativePoints, getCollectionPeriod, sumDailyCounts } from '../../utils/momentum';

const CHART_HEIGHT = 68;
const VIEW_BOX_WIDTH = 320;
const LINE_WIDTH = 2.5;
const DOT_SIZE = 9;

function buildLinePath(points) {
  const top = DOT_SIZE / 2;
  const bottom = CHART_HEIGHT - LINE_WIDTH / 2;
  const coordinates = points.map(
    ({ x, y }) => `${(x * VIEW_BOX_WIDTH).toFixed(1)} ${(bottom - y * (bottom - top)).toFixed(1)}`,
  );
  return `M${coordinates.join('L')}`;
}

function formatTextAlternative(t, dailyCounts, period) {
  const bestDay = dailyCounts.reduce((best, dailyCount) =>
    dailyCount.signature_count > best.signature_count ? dailyCount : best,
  );
  return t('campaign.chartDescription', {
    firstDay: formatLongDate(period.firstDay),
    lastDay: formatLongDate(period.lastDay),
    total: sumDailyCounts(dailyCounts),
    bestDay: formatLongDate(bestDay.day),
    bestCount: bestDay.signature_count,
  });
}

/** The running total of an initiative's signatures. Without daily counts it takes no space. */
export function SignatureChart({ initiative }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useNow();
  const { data: dailyCounts, isLoading } = useDailyCounts(initiative.id);

  if (isLoading && initiative.signature_count > 0) {
    return (
      <Skeleton>
        <SkeletonBlock height={CHART_HEIGHT} />
      </Skeleton>
    );
  }
  if (!dailyCounts?.length) {
    return null;
  }

  const period = getCollectionPeriod(initiative, now);
  const linePath = buildLinePath(buildCumulativePoints(dailyCounts, period));
  const color = colors[getProgressColor(initiative)];

  return (
    <View
      accessible
      role="img"
      aria-label={formatTextAlternative(t, dailyCounts, period)}
      style={styles.chart}
    >
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={color} fillOpacity={0.11} />
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingRight: DOT_SIZE / 2 },
  // A running total ends at its maximum, so the last point is always the top right corner.
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.PILL,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDailyCounts } from '../../api/campaign';
import { useInitiative } from '../../api/initiatives';
import { AppText, Card, ListSkeleton, Notice, QueryContent } from '../../components';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { formatNumber } from '../../utils/format';
import { isOpenForSigning } from '../../utils/initiatives';
import {
  getRequiredDailyRate,
  listRecentDays,
  RECENT_DAY_COUNT,
  sumDailyCounts,
} from '../../utils/momentum';
import { RecentDaysChart } from './RecentDaysChart';

const OUTLOOK_NOTICES = {
  reached: { tone: 'success' },
  onTrack: { tone: 'success', icon: 'trending-up' },
  behind: { tone: 'warning', icon: 'bullhorn-outline' },
};

function getOutlook(initiative, requiredRate, recentTotal) {
  if (initiative.status === 'threshold_reached' || requiredRate === 0) {
    return 'reached';
  }
  return recentTotal >= requiredRate * RECENT_DAY_COUNT ? 'onTrack' : 'behind';
}

function Figure({ value, label }) {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={[styles.figure, isLargeText && styles.wideFigure]}>
      <AppText variant="title" role="none">
        {formatNumber(value)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function MomentumCard({ initiative, dailyCounts, now }) {
  const { t } = useTranslation();
  const recentDays = listRecentDays(dailyCounts, now);
  const recentTotal = sumDailyCounts(recentDays);
  const requiredRate = getRequiredDailyRate(initiative, now);
  const outlook = getOutlook(initiative, requiredRate, recentTotal);

  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {t('momentum.title')}
      </AppText>
      <View style={styles.figures}>
        <Figure value={recentTotal} label={t('momentum.lastSevenDays')} />
        {outlook !== 'reached' && (
          <Figure value={requiredRate} label={t('momentum.requiredRate')} />
        )}
      </View>
      <RecentDaysChart days={recentDays} />
      <Notice {...OUTLOOK_NOTICES[outlook]} message={t(`momentum.outlook.${outlook}`)} />
    </Card>
  );
}

/**
 * Shows the author of a published initiative its last 7 days, and the daily rate that reaches the
 * threshold. It renders nothing once collection has closed.
 */
export function AuthorMomentumCard({ initiativeId }) {
  const now = useNow();
  const { data: initiative } = useInitiative(initiativeId);
  const dailyCountQuery = useDailyCounts(initiativeId);

  if (!initiative || !isOpenForSigning(initiative, now)) {
    return null;
  }
  return (
    <QueryContent query={dailyCountQuery} skeleton={<ListSkeleton count={1} />}>
      {(dailyCounts) => (
        <MomentumCard initiative={initiative} dailyCounts={dailyCounts} now={now} />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.LG },
  figure: { flex: 1 },
  wideFigure: { minWidth: '100%' },
});

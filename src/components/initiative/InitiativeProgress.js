import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { formatNumber } from '../../utils/format';
import {
  formatCollectionDate,
  formatMissingSignatures,
  getProgressColor,
} from '../../utils/initiatives';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

/**
 * The card with an initiative's large signature count. `deadline` may be absent, as it is in a draft.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.trailing] Shown beside the count.
 * @param {import('react').ReactNode} [props.children] Shown at the end of the card.
 */
export function InitiativeProgress({ initiative, trailing, children }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <Card style={styles.card}>
      <View style={styles.countLine}>
        <View accessible style={styles.count}>
          <AppText variant="display">{formatNumber(initiative.signature_count)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('initiative.ofThresholdSignatures', { count: initiative.threshold })}
          </AppText>
        </View>
        {trailing}
      </View>
      <ProgressBar
        label={t('initiative.progress')}
        value={initiative.signature_count}
        max={initiative.threshold}
        color={getProgressColor(initiative)}
      />
      <View style={styles.line}>
        <AppText variant="captionStrong">{formatMissingSignatures(initiative)}</AppText>
        {initiative.deadline && (
          <AppText variant="caption" color="textSecondary">
            {formatCollectionDate(initiative, now)}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.SM,
  },
  countLine: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACING.SM },
  count: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { formatNumber } from '../../utils/format';
import { formatTimeLeft, getProgressColor } from '../../utils/initiatives';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

/**
 * A progress bar above the count, the threshold and the time left.
 *
 * @param {object} props
 * @param {string} [props.detail] Replaces the time left.
 * @param {boolean} [props.onFill] Uses the colours for a `HeroCard`.
 */
export function SignatureProgress({ initiative, detail, onFill = false }) {
  const { t } = useTranslation();
  const now = useNow();
  const secondaryColor = onFill ? 'onFillSecondary' : 'textSecondary';

  return (
    <View style={styles.progress}>
      <ProgressBar
        value={initiative.signature_count}
        max={initiative.threshold}
        color={onFill ? 'onFill' : getProgressColor(initiative)}
        trackColor={onFill ? 'onFillTrack' : 'outline'}
      />
      <View style={styles.figures}>
        <AppText variant="caption" color={secondaryColor}>
          <AppText variant="cardTitle" color={onFill ? 'onFill' : 'text'}>
            {formatNumber(initiative.signature_count)}
          </AppText>{' '}
          {t('initiative.ofThreshold', { threshold: initiative.threshold })}
        </AppText>
        <AppText variant="caption" color={secondaryColor}>
          {detail ?? formatTimeLeft(initiative, now)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.SM },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.SM,
  },
});

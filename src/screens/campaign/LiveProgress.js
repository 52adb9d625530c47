import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useLiveCount } from '../../api/liveCount';
import { AppText, InitiativeProgress } from '../../components';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { isOpenForSigning } from '../../utils/initiatives';

/** Below this width the label would wrap, and move the screen each time that the socket connects. */
const MIN_LABEL_WINDOW_WIDTH = 360;

function LiveIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <View accessible role="img" aria-label={t('campaign.liveLabel')} style={styles.indicator}>
      {width >= MIN_LABEL_WINDOW_WIDTH && (
        <AppText variant="captionStrong" color="success" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('campaign.live')}
        </AppText>
      )}
      <View style={[styles.dot, { backgroundColor: colors.success }]} />
    </View>
  );
}

/**
 * `InitiativeProgress` with a count that is live while collection is open and the screen is focused.
 * A new count does not render `children` again.
 */
export function LiveProgress({ initiative, children }) {
  const isFocused = useIsFocused();
  const now = useNow();
  const liveCount = useLiveCount(initiative.id, {
    enabled: isFocused && isOpenForSigning(initiative, now),
  });

  return (
    <InitiativeProgress
      initiative={{ ...initiative, signature_count: liveCount ?? initiative.signature_count }}
      trailing={liveCount !== null && <LiveIndicator />}
    >
      {children}
    </InitiativeProgress>
  );
}

const styles = StyleSheet.create({
  // The text comes first so that it, not the dot, sets the row's baseline.
  indicator: { flexDirection: 'row-reverse', alignItems: 'baseline', gap: 5 },
  dot: { width: 9, height: 9, borderRadius: RADIUS.PILL },
});

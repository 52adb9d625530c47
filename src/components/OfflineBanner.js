import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsOnline } from '../api/connectivity';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The strip under a header that shows while the server is unreachable. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <AppText variant="captionStrong" color="warning" style={styles.text}>
        {t('common.offlineBanner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.SM,
    paddingHorizontal: SPACING.LG,
    paddingVertical: SPACING.SM,
  },
  text: { flexShrink: 1 },
});

import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText, Card, HeroCard, IconButton, InitiativeMeta } from '../../components';
import { RADIUS, SPACING } from '../../constants/theme';
import { showSnackbar } from '../../stores/snackbarStore';
import { formatDate } from '../../utils/format';

/** The receipt: its code, and the initiative and date of the signature. */
export function ReceiptCard({ initiative, receiptCode, signedAt }) {
  const { t } = useTranslation();

  async function handleCopyPress() {
    await setStringAsync(receiptCode);
    showSnackbar(t('receipt.copied'));
  }

  return (
    <Card style={styles.card}>
      <HeroCard style={styles.header}>
        <AppText variant="captionStrong" color="onFillSecondary">
          {t('receipt.codeLabel')}
        </AppText>
        <AppText variant="title" role="none" color="onFill" selectable style={styles.code}>
          {receiptCode}
        </AppText>
      </HeroCard>
      <View style={styles.body}>
        <InitiativeMeta initiative={initiative} />
        <AppText variant="cardTitle">{initiative.title}</AppText>
        <Divider bold />
      </View>
      <View style={styles.footer}>
        <AppText variant="bodySmall" color="textSecondary" style={styles.date}>
          {t('signing.signedOn', { date: formatDate(signedAt) })}
        </AppText>
        <IconButton
          icon="content-copy"
          size={20}
          label={t('receipt.copy')}
          onPress={handleCopyPress}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: RADIUS.HERO },
  header: {
    gap: SPACING.XS,
    paddingHorizontal: SPACING.LG,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  code: { fontSize: 20, letterSpacing: 0 },
  body: { gap: SPACING.MD, padding: SPACING.LG, paddingBottom: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.LG,
    paddingRight: SPACING.XS,
  },
  date: { flex: 1 },
});

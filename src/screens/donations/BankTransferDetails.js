import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Footnote, Icon, QrCode, Row, RowGroup } from '../../components';
import { SPACING } from '../../constants/theme';
import { showSnackbar } from '../../stores/snackbarStore';
import { buildEpcPayload, formatIban } from '../../utils/bankTransfer';
import { formatMoney } from '../../utils/format';

const QR_CODE_SIZE = 200;

function CopyableRow({ label, value, displayValue = value }) {
  const { t } = useTranslation();

  async function handlePress() {
    const isCopied = await Clipboard.setStringAsync(value);
    showSnackbar(isCopied ? t('donations.transfer.copied', { label }) : t('errors.unexpected'));
  }

  return (
    <Row aria-label={t('donations.transfer.copy', { label, displayValue })} onPress={handlePress}>
      <View style={styles.rowText}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" style={styles.value}>
          {displayValue}
        </AppText>
      </View>
      <Icon name="content-copy" color="textSecondary" />
    </Row>
  );
}

/** The account's `details` with copy buttons, and their QR code. `amountCents` is optional. */
export function BankTransferDetails({ details, amountCents }) {
  const { t } = useTranslation();
  const { recipient, registration_number, iban, bic, reference } = details;

  return (
    <>
      <RowGroup title={t('donations.transfer.detailsTitle')}>
        <CopyableRow label={t('donations.transfer.recipient')} value={recipient} />
        {registration_number && (
          <CopyableRow
            label={t('donations.transfer.registrationNumber')}
            value={registration_number}
          />
        )}
        <CopyableRow
          label={t('donations.transfer.iban')}
          value={iban}
          displayValue={formatIban(iban)}
        />
        {bic && <CopyableRow label={t('donations.transfer.bic')} value={bic} />}
        <CopyableRow label={t('donations.transfer.reference')} value={reference} />
        {amountCents && (
          <CopyableRow
            label={t('donations.amount')}
            value={(amountCents / 100).toFixed(2)}
            displayValue={formatMoney(amountCents)}
          />
        )}
      </RowGroup>
      <Card style={styles.qrCard}>
        <QrCode
          value={buildEpcPayload(details, amountCents)}
          size={QR_CODE_SIZE}
          label={t('donations.transfer.qrLabel')}
        />
        <AppText variant="caption" color="textSecondary" centered>
          {t('donations.transfer.qrHint')}
        </AppText>
      </Card>
      <Footnote icon="calendar-sync-outline">{t('donations.transfer.standingOrderHint')}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  rowText: { flex: 1 },
  // A Latvian IBAN then fits one line on a phone 320 points wide.
  value: { fontSize: 15, letterSpacing: -0.3 },
  qrCard: { alignItems: 'center', gap: SPACING.SM },
});

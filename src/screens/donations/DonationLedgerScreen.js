import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useIsOnline } from '../../api/connectivity';
import { useDonationTotals, useExportLedger } from '../../api/donations';
import {
  AppText,
  EmptyState,
  Footnote,
  IconButton,
  OnlineButton,
  ProgressBar,
  QueryContent,
  Row,
  RowGroup,
  Screen,
} from '../../components';
import { SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { showRetrySnackbar } from '../../stores/snackbarStore';
import { formatMoney, formatMonth } from '../../utils/format';
import { TotalCard } from './TotalCard';

const sumMonthCents = (month) => month.one_time_cents + month.monthly_cents;

function MonthRow({ total, maxCents, isExporting, onExport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const month = formatMonth(`${total.month}-01`);

  return (
    <Row style={styles.row}>
      <View accessible style={styles.figures}>
        <View style={!isLargeText && styles.heading}>
          <AppText variant="bodyStrong" style={!isLargeText && styles.month}>
            {month}
          </AppText>
          <AppText variant="bodyStrong">{formatMoney(sumMonthCents(total))}</AppText>
        </View>
        <ProgressBar value={sumMonthCents(total)} max={maxCents} />
        <AppText variant="caption" color="textSecondary">
          {t('donations.ledger.monthDetail', {
            count: total.payment_count,
            monthlyAmount: formatMoney(total.monthly_cents),
          })}
        </AppText>
      </View>
      {isExporting ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
      ) : (
        <IconButton
          icon="tray-arrow-down"
          label={t('donations.ledger.exportMonth', { month })}
          disabled={!isOnline}
          onPress={onExport}
        />
      )}
    </Row>
  );
}

function LedgerContent({ totals, exportingMonth, onExport }) {
  const { t } = useTranslation();
  const maxCents = Math.max(...totals.months.map(sumMonthCents));

  if (totals.months.length === 0) {
    return (
      <EmptyState
        icon="cash-multiple"
        title={t('donations.ledger.emptyTitle')}
        message={t('donations.ledger.scopeNote')}
      />
    );
  }
  return (
    <>
      <TotalCard label={t('donations.ledger.recurring')} amountCents={totals.active_monthly_cents}>
        {t('donations.ledger.activeCount', { count: totals.active_monthly_count })}
      </TotalCard>
      <RowGroup title={t('donations.ledger.byMonth')}>
        {totals.months.map((total) => (
          <MonthRow
            key={total.month}
            total={total}
            maxCents={maxCents}
            isExporting={exportingMonth === total.month}
            onExport={() => onExport(total.month)}
          />
        ))}
      </RowGroup>
      <Footnote icon="information-outline">{t('donations.ledger.scopeNote')}</Footnote>
    </>
  );
}

/** The staff's monthly totals of card donations, and the export of the payment ledger. */
export function DonationLedgerScreen() {
  const { t } = useTranslation();
  const totalsQuery = useDonationTotals();
  const ledgerExport = useExportLedger();
  const exportingMonth = ledgerExport.isPending ? ledgerExport.variables : undefined;

  function exportLedger(month) {
    ledgerExport
      .mutateAsync(month)
      .catch((error) => showRetrySnackbar(error, () => exportLedger(month)));
  }

  function handleExport(month) {
    if (!ledgerExport.isPending) {
      exportLedger(month);
    }
  }

  const footer = totalsQuery.data && (
    <OnlineButton
      icon="tray-arrow-down"
      label={t('donations.ledger.exportAll')}
      note={t('donations.ledger.exportNote')}
      loading={exportingMonth === null}
      onPress={() => handleExport(null)}
    />
  );

  return (
    <Screen title={t('donations.sectionTitle')} footer={footer} onRefresh={totalsQuery.refetch}>
      <QueryContent query={totalsQuery}>
        {(totals) => (
          <LedgerContent totals={totals} exportingMonth={exportingMonth} onExport={handleExport} />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.XS, marginRight: -SPACING.MD },
  figures: { flex: 1, gap: SPACING.SM },
  heading: { flexDirection: 'row', gap: SPACING.SM },
  month: { flex: 1 },
  spinner: { width: SIZES.TOUCH_TARGET },
});

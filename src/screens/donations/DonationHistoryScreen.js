import { useTranslation } from 'react-i18next';

import { useDonationHistory, useDonationSummary } from '../../api/donations';
import {
  Badge,
  EmptyState,
  ListRow,
  QueryList,
  RowGroup,
  Screen,
  SignedOutState,
} from '../../components';
import { useIsSignedIn } from '../../stores/sessionStore';
import { formatDate, formatMoney } from '../../utils/format';
import { describeMonthlyStatus, formatDonationAmount, isRunningMonthly } from './donationRules';
import { MonthlyDonationRow } from './MonthlyDonationRow';
import { TotalCard } from './TotalCard';

const PAYMENT_TONES = { succeeded: 'success', pending: 'info', failed: 'error' };

function PaymentRow({ donation, payment, ...rowProps }) {
  const { t } = useTranslation();
  const statusLabel = t(`donations.paymentStatus.${payment.status}`);

  return (
    <ListRow
      title={formatMoney(donation.amount_cents)}
      subtitle={formatDate(payment.attempted_at)}
      detail={<Badge label={statusLabel} tone={PAYMENT_TONES[payment.status]} />}
      {...rowProps}
    />
  );
}

function DonationCard({ donation }) {
  if (donation.kind === 'one_time' || donation.status === 'failed') {
    return (
      <RowGroup>
        <PaymentRow donation={donation} payment={donation.payments[0]} icon="heart-outline" />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {isRunningMonthly(donation) ? (
        <MonthlyDonationRow donation={donation} />
      ) : (
        <ListRow
          icon="heart-off-outline"
          title={formatDonationAmount(donation)}
          subtitle={describeMonthlyStatus(donation)}
        />
      )}
      {donation.payments.map((payment) => (
        <PaymentRow key={payment.id} donation={donation} payment={payment} icon="calendar-sync" />
      ))}
    </RowGroup>
  );
}

export function DonationHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const historyQuery = useDonationHistory();
  const totalCents = useDonationSummary().data?.total_cents;

  const header = totalCents > 0 && (
    <TotalCard label={t('donations.history.totalLabel')} amountCents={totalCents}>
      {t('donations.history.thanks')}
    </TotalCard>
  );
  const empty = (
    <EmptyState
      icon="heart-outline"
      title={t('donations.history.emptyTitle')}
      message={t('donations.history.emptyMessage')}
      action={{ label: t('common.donate'), onPress: () => navigation.navigate('Donate') }}
    />
  );

  return (
    <Screen title={t('donations.history.title')} scrollable={!isSignedIn}>
      {isSignedIn ? (
        <QueryList
          query={historyQuery}
          header={header || null}
          empty={empty}
          renderItem={({ item }) => <DonationCard donation={item} />}
        />
      ) : (
        <SignedOutState />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDonationSummary } from '../../api/donations';
import { ListRow, Notice, RowGroup } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatMoney } from '../../utils/format';
import { describeMonthlyStatus, isRunningMonthly } from './donationRules';
import { MonthlyDonationRow } from './MonthlyDonationRow';

const STOPPED_NOTICE_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

function RenewalNotice({ donation }) {
  const { t } = useTranslation();
  const now = useNow();

  if (isRunningMonthly(donation) && donation.message !== null) {
    return (
      <Notice
        tone="warning"
        title={t('donations.renewalFailedTitle')}
        message={`${donation.message} ${t('donations.renewalFailedAdvice')}`}
      />
    );
  }
  const hasStoppedRecently =
    donation.end_reason === 'renewal_failed' &&
    now - new Date(donation.ended_at) < STOPPED_NOTICE_DURATION_MS;
  return hasStoppedRecently ? (
    <Notice
      tone="warning"
      title={describeMonthlyStatus(donation)}
      message={t('donations.stoppedAdvice')}
    />
  ) : null;
}

/** Profile's donations: the monthly donation, the history and Donate. A visitor sees only Donate. */
export function DonationsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summary, isError, isFetching, refetch } = useDonationSummary();
  const monthly = summary?.monthly;

  return (
    <>
      <RowGroup title={t('donations.sectionTitle')}>
        {isError && !summary && (
          <ListRow
            icon="alert-circle-outline"
            tone="error"
            title={t('donations.loadFailed')}
            subtitle={t('common.retry')}
            loading={isFetching}
            onPress={() => refetch()}
          />
        )}
        {isRunningMonthly(monthly) ? (
          <MonthlyDonationRow donation={monthly} />
        ) : (
          <ListRow
            icon="heart"
            tone="accent"
            title={t('donations.supportTitle')}
            subtitle={t('donations.supportSubtitle')}
            onPress={() => navigation.navigate('Donate')}
          />
        )}
        {summary?.donation_count > 0 && (
          <ListRow
            icon="history"
            title={t('donations.history.title')}
            subtitle={t('donations.history.total', { amount: formatMoney(summary.total_cents) })}
            onPress={() => navigation.navigate('DonationHistory')}
          />
        )}
      </RowGroup>
      {monthly && <RenewalNotice donation={monthly} />}
    </>
  );
}

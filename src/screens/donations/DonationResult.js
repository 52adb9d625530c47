import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useDonationSummary } from '../../api/donations';
import {
  Button,
  Celebration,
  EmptyState,
  Footnote,
  KeyValueRow,
  RowGroup,
  Screen,
} from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsSignedIn } from '../../stores/sessionStore';
import { formatDate, formatMoney } from '../../utils/format';
import { formatDonationAmount } from './donationRules';

/** Shows while the status of `donation`, a request body, is unknown or pending. */
export function DonationPending({ donation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const title = t(isOnline ? 'donations.pendingTitle' : 'common.needsConnection');
  const amount = formatDonationAmount(donation);
  useAnnouncement(title);

  const footer = (
    <>
      <Button loading label={t('donations.donateAmount', { amount })} />
      <Footnote centered icon="shield-check-outline">
        {t('donations.chargedOnceNote')}
      </Footnote>
    </>
  );

  return (
    <Screen title={t('common.donate')} leading="close" footer={footer}>
      <EmptyState
        icon={isOnline ? 'timer-sand' : 'cloud-off-outline'}
        title={title}
        message={t(isOnline ? 'donations.pendingMessage' : 'donations.pendingOfflineMessage')}
      />
    </Screen>
  );
}

/** Thanks the donor for `donation`, a request body. */
export function DonationSucceeded({ donation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isMonthly = donation.kind === 'monthly';
  const nextChargeDate = useDonationSummary().data?.monthly?.next_charge_date;

  return (
    <Screen
      leading="none"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Celebration
        icon="heart"
        title={t('donations.succeededTitle')}
        message={t('donations.succeededMessage')}
      />
      <RowGroup>
        <KeyValueRow label={t('donations.amount')} value={formatMoney(donation.amount_cents)} />
        <KeyValueRow
          label={t('donations.frequency')}
          value={t(`donations.kind.${donation.kind}`)}
        />
        {isMonthly && nextChargeDate && (
          <KeyValueRow label={t('donations.nextPayment')} value={formatDate(nextChargeDate)} />
        )}
      </RowGroup>
      {isSignedIn && (
        <Footnote centered>
          {t(isMonthly ? 'donations.cancelAnyTimeNote' : 'donations.historyNote')}
        </Footnote>
      )}
    </Screen>
  );
}

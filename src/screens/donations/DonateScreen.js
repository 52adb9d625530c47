import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfig } from '../../api/platform';
import { DetailSkeleton, QueryContent, Screen, UnavailableState } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { clearOutcome, useDonationStore } from '../../stores/donationStore';
import { BankTransferDetails } from './BankTransferDetails';
import { CardDonationForm } from './CardDonationForm';
import { DonationHero } from './DonationHero';
import { DonationPending, DonationSucceeded } from './DonationResult';
import { DEFAULT_FORM_VALUES } from './donationRules';

function TransferOnlyContent({ bankTransfer }) {
  const { t } = useTranslation();

  return bankTransfer ? (
    <>
      <DonationHero />
      <BankTransferDetails details={bankTransfer} />
    </>
  ) : (
    <UnavailableState
      icon="heart-outline"
      title={t('donations.unavailableTitle')}
      message={t('donations.unavailableMessage')}
    />
  );
}

/** Params: `formValues`, optional, to fill in the form. */
export function DonateScreen({ route }) {
  const { t } = useTranslation();
  const { paymentSheet } = useServices();
  const configQuery = useConfig();
  const { isRestored, attempt, outcome } = useDonationStore();
  const offersCard = Boolean(paymentSheet) && configQuery.data?.donation_methods.includes('card');

  useEffect(() => clearOutcome, []);

  if (attempt) {
    return <DonationPending donation={attempt.body} />;
  }
  if (outcome?.status === 'succeeded') {
    return <DonationSucceeded donation={outcome.body} />;
  }
  if (isRestored && offersCard) {
    return (
      <CardDonationForm
        defaultValues={outcome?.formValues ?? route.params?.formValues ?? DEFAULT_FORM_VALUES}
        offersTransfer={Boolean(configQuery.data.bank_transfer)}
      />
    );
  }
  return (
    <Screen title={t('common.donate')} leading="close">
      {isRestored ? (
        <QueryContent query={configQuery}>
          {(config) => <TransferOnlyContent bankTransfer={config.bank_transfer} />}
        </QueryContent>
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}

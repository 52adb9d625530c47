import { useTranslation } from 'react-i18next';

import { useConfig } from '../../api/platform';
import { QueryContent, Screen } from '../../components';
import { BankTransferDetails } from './BankTransferDetails';

/** Params: `amountCents`, optional. */
export function BankTransferScreen({ route }) {
  const { t } = useTranslation();
  const configQuery = useConfig();

  return (
    <Screen title={t('donations.transfer.title')}>
      <QueryContent query={configQuery}>
        {({ bank_transfer: details }) =>
          details && (
            <BankTransferDetails details={details} amountCents={route.params?.amountCents} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

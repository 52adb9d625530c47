import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { getReceiptListPath } from '../../api/campaign';
import { useSigningStatus } from '../../api/signatures';
import { Icon, ListRow, RowGroup } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbarStore';
import { ReceiptRow } from './ReceiptRow';

/** The detail's links to the user's receipt and to the public receipt list. */
export function VerificationSection({ initiativeId }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const receiptCode = useSigningStatus(initiativeId).data?.receipt_code;

  function handleListPress() {
    openURL(apiUrl + getReceiptListPath(initiativeId)).catch((error) =>
      showSnackbar(getErrorMessage(error)),
    );
  }

  return (
    <RowGroup title={t('campaign.verificationTitle')}>
      {receiptCode && <ReceiptRow initiativeId={initiativeId} />}
      <ListRow
        role="link"
        icon="format-list-checks"
        tone="info"
        title={t('campaign.publicList')}
        subtitle={t('campaign.publicListHint')}
        trailing={<Icon name="open-in-new" color="textSecondary" />}
        onPress={handleListPress}
      />
    </RowGroup>
  );
}

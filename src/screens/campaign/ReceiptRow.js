import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';

/** A row that opens the Receipt screen. It shows `receiptCode`, or a hint without one. */
export function ReceiptRow({ initiativeId, receiptCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="receipt-text-check-outline"
      tone="success"
      title={t('receipt.title')}
      subtitle={receiptCode ?? t('receipt.rowHint')}
      onPress={() => navigation.navigate('Receipt', { initiativeId })}
    />
  );
}

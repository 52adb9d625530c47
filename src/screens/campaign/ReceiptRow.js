import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';

/** A row that shows the user's receipt code and opens the Receipt screen. */
export function ReceiptRow({ initiativeId, receiptCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="receipt-text-check-outline"
      tone="success"
      title={t('receipt.title')}
      subtitle={[receiptCode, t('receipt.rowHint')].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Receipt', { initiativeId })}
    />
  );
}

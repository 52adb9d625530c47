import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useSignedInitiatives } from '../../api/signatures';
import { AppText, Icon, InitiativeCard, QueryList } from '../../components';
import { formatDate } from '../../utils/format';
import { ReceiptStrip } from '../campaign/ReceiptStrip';
import { EmptyActivity } from './EmptyActivity';

function SignedCard({ initiative }) {
  const { t } = useTranslation();

  return (
    <ReceiptStrip initiativeId={initiative.id} receiptCode={initiative.receipt_code}>
      <InitiativeCard initiative={initiative}>
        <Divider bold />
        <View style={styles.signature}>
          <Icon name="check-circle" size={16} color="success" />
          <AppText variant="captionStrong" color="success" style={styles.signatureText}>
            {t('signing.signedOn', { date: formatDate(initiative.signed_at) })}
          </AppText>
        </View>
      </InitiativeCard>
    </ReceiptStrip>
  );
}

export function SignedList() {
  const { t } = useTranslation();
  const signedQuery = useSignedInitiatives();

  return (
    <QueryList
      query={signedQuery}
      renderItem={({ item }) => <SignedCard initiative={item} />}
      empty={
        <EmptyActivity
          icon="draw"
          title={t('activity.noSignaturesTitle')}
          message={t('activity.noSignaturesMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  signature: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  signatureText: { flex: 1 },
});

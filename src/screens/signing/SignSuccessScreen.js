import { useTranslation } from 'react-i18next';

import { useInitiative } from '../../api/initiatives';
import {
  Badge,
  Button,
  Celebration,
  InitiativeCard,
  ListRow,
  RowGroup,
  Screen,
} from '../../components';
import { useCurrentUser } from '../../stores/sessionStore';
import { formatMissingSignatures } from '../../utils/initiatives';
import { getFirstName } from '../../utils/text';
import { ReceiptRow } from '../campaign/ReceiptRow';
import { useShareInitiative } from '../initiatives/useShareInitiative';

export function SignSuccessScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { initiativeId, signatureNumber, receiptCode } = route.params;
  const user = useCurrentUser();
  const { data: initiative } = useInitiative(initiativeId);
  const shareInitiative = useShareInitiative();

  const footer = (
    <>
      <Button
        icon="share-variant"
        label={t('signing.shareInitiative')}
        disabled={!initiative}
        onPress={() => shareInitiative(initiative)}
      />
      <Button variant="text" label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen leading="none" footer={footer}>
      <Celebration
        title={
          user
            ? t('signing.thankYouByName', { name: getFirstName(user.full_name) })
            : t('signing.thankYou')
        }
        message={t('signing.signatureNumber', { signatureNumber })}
      />
      {initiative && (
        <InitiativeCard
          initiative={initiative}
          badge={<Badge label={t('initiative.following')} />}
          detail={formatMissingSignatures(initiative)}
          onPress={null}
        />
      )}
      <RowGroup>
        <ReceiptRow initiativeId={initiativeId} receiptCode={receiptCode} />
        <ListRow
          icon="heart"
          tone="accent"
          title={t('signing.donateTitle')}
          subtitle={t('signing.donateSubtitle')}
          onPress={() => navigation.navigate('Donate')}
        />
      </RowGroup>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Notice, OnlineButton, Screen } from '../../components';
import { formatDate } from '../../utils/format';
import { InitiativeTitleCard } from './InitiativeTitleCard';
import { SignedButton } from './SignedButton';

const REFUSAL_TONES = { duplicate: 'info', session_expired: 'warning' };

/** Sign confirm for a user who cannot sign now: the reason, and what they can do instead. */
export function SignRefusal({ initiative, user, refusalCode, signedAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSessionExpired = refusalCode === 'session_expired';

  function identifyAgain() {
    navigation.replace('Identify', {
      next: { name: 'SignConfirm', params: { initiativeId: initiative.id } },
    });
  }

  const footer = hasSessionExpired ? (
    <OnlineButton label={t('signing.identifyAgain')} onPress={identifyAgain} />
  ) : (
    <>
      {signedAt && <SignedButton signedAt={signedAt} />}
      <Button
        variant="outline"
        label={t('signing.backToInitiative')}
        onPress={() => navigation.popTo('InitiativeDetail', { initiativeId: initiative.id })}
      />
    </>
  );

  return (
    <Screen title={t('signing.confirmTitle')} footer={footer}>
      {!hasSessionExpired && (
        <Notice tone="success" title={t('identity.identifiedAs', { name: user.full_name })} />
      )}
      <InitiativeTitleCard initiative={initiative} />
      <Notice
        tone={REFUSAL_TONES[refusalCode] ?? 'error'}
        title={t(`signing.refusals.${refusalCode}`, { date: signedAt && formatDate(signedAt) })}
        message={t(`signing.refusalDetails.${refusalCode}`)}
      />
    </Screen>
  );
}

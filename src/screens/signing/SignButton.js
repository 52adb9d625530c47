import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useSigningStatus } from '../../api/signatures';
import { Button, OnlineButton } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useIsSignedIn } from '../../stores/sessionStore';
import { isOpenForSigning } from '../../utils/initiatives';
import { SignedButton } from './SignedButton';
import { INELIGIBILITY_CODES } from './signingRules';

/** The detail's main action: Sign, "Signed on <date>", or disabled with the reason. */
export function SignButton({ initiative }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const statusQuery = useSigningStatus(initiative.id);
  const [isCheckingStatus, setIsCheckingStatus] = useState(false);
  const { signed_at: signedAt, refusal_code: refusalCode } = statusQuery.data ?? {};

  /** Asks the server, since the signing window may have ended while the user was reading. */
  async function checkNeedsIdentification() {
    setIsCheckingStatus(true);
    const { data: status, error } = await statusQuery.refetch();
    setIsCheckingStatus(false);
    return status?.refusal_code === 'session_expired' || error?.code === 'unauthenticated';
  }

  async function handleSignPress() {
    const confirmRoute = { name: 'SignConfirm', params: { initiativeId: initiative.id } };
    const needsIdentification = !isSignedIn || (await checkNeedsIdentification());
    if (!navigation.isFocused()) {
      return;
    }
    if (needsIdentification) {
      navigation.navigate('Identify', { next: confirmRoute });
    } else {
      navigation.navigate(confirmRoute.name, confirmRoute.params);
    }
  }

  if (signedAt) {
    return <SignedButton signedAt={signedAt} />;
  }
  if (refusalCode === 'closed' || !isOpenForSigning(initiative, now)) {
    return <Button icon="lock-outline" label={t('signing.refusals.closed')} disabled />;
  }
  if (INELIGIBILITY_CODES.includes(refusalCode)) {
    return <Button label={t(`signing.refusals.${refusalCode}`)} disabled />;
  }
  return (
    <OnlineButton
      icon={isOnline ? 'draw' : undefined}
      label={t('signing.sign')}
      loading={isOnline && (statusQuery.isLoading || isCheckingStatus)}
      onPress={handleSignPress}
    />
  );
}

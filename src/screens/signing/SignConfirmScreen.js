import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useInitiative } from '../../api/initiatives';
import { useSigningStatus, useSignInitiative } from '../../api/signatures';
import { QueryFallback, Screen } from '../../components';
import { useCurrentUser } from '../../stores/sessionStore';
import { SignForm } from './SignForm';
import { SignRefusal } from './SignRefusal';

/** The status is polled so that the end of the signing window shows before the user confirms. */
const STATUS_POLL_INTERVAL_MS = 30_000;

export function SignConfirmScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { initiativeId } = route.params;
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const initiativeQuery = useInitiative(initiativeId);
  const statusQuery = useSigningStatus(initiativeId, { refetchInterval: STATUS_POLL_INTERVAL_MS });
  const sign = useSignInitiative(initiativeId);
  const initiative = initiativeQuery.data;
  // A cached status may predate the identification that led here.
  const status = statusQuery.isFetchedAfterMount || !isOnline ? statusQuery.data : undefined;

  function handleConfirm(affirmations) {
    sign.mutate(affirmations, {
      onSuccess: (signature) =>
        navigation.replace('SignSuccess', {
          initiativeId,
          signatureNumber: signature.signature_count,
          receiptCode: signature.receipt_code,
        }),
    });
  }

  if (!initiative || (user && !status)) {
    return (
      <Screen title={t('signing.confirmTitle')}>
        <QueryFallback query={initiative ? statusQuery : initiativeQuery} />
      </Screen>
    );
  }

  // The user's own new signature makes the status `duplicate` just before the success screen opens.
  const isSigning = sign.isPending || sign.isSuccess;
  if (!user) {
    return <SignRefusal initiative={initiative} refusalCode="session_expired" />;
  }
  if (status.refusal_code && !isSigning) {
    return (
      <SignRefusal
        initiative={initiative}
        user={user}
        refusalCode={status.refusal_code}
        signedAt={status.signed_at}
      />
    );
  }
  return (
    <SignForm
      initiative={initiative}
      user={user}
      requiredAffirmations={status.required_affirmations}
      isSigning={isSigning}
      error={sign.error}
      onConfirm={handleConfirm}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useWithdrawSignature } from '../../api/campaign';
import { useIsOnline } from '../../api/connectivity';
import { ConfirmDialog, Footnote, ListRow, RowGroup } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../stores/sessionStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { isOpenForSigning } from '../../utils/initiatives';

function hasIdentifiedAgain(user, earlierUser) {
  return (
    user.id === earlierUser?.id &&
    user.signing_window_ends_at !== earlierUser.signing_window_ends_at
  );
}

/** Lets the user withdraw their signature while `initiative` is open, after a recent identification. */
export function WithdrawalSection({ initiative }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow();
  const user = useCurrentUser();
  const withdrawal = useWithdrawSignature(initiative.id);
  const [isConfirming, setIsConfirming] = useState(false);
  // The user as they were when the server asked for a new identification. The dialog reopens after it.
  const [expiredUser, setExpiredUser] = useState(null);

  function closeDialog() {
    setIsConfirming(false);
    setExpiredUser(null);
    withdrawal.reset();
  }

  // `mutateAsync`, because success unmounts this component, and `mutate` then skips its callbacks.
  async function handleConfirm() {
    try {
      await withdrawal.mutateAsync();
      showSnackbar(t('withdrawal.done'));
      navigation.popTo('InitiativeDetail', { initiativeId: initiative.id });
    } catch (error) {
      // The dialog shows any other error.
      if (error.code === 'session_expired') {
        closeDialog();
        setExpiredUser(user);
        navigation.navigate('Identify');
      }
    }
  }

  if (!isOpenForSigning(initiative, now)) {
    return <Footnote icon="lock-outline">{t('withdrawal.closed')}</Footnote>;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          destructive
          icon="undo-variant"
          title={t('withdrawal.title')}
          subtitle={t(isOnline ? 'withdrawal.hint' : 'common.needsConnection')}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        destructive
        visible={isConfirming || hasIdentifiedAgain(user, expiredUser)}
        title={t('withdrawal.confirmTitle')}
        message={t(expiredUser ? 'withdrawal.effect' : 'withdrawal.effectAndIdentification')}
        confirmLabel={t('withdrawal.confirm')}
        cancelLabel={t('withdrawal.keep')}
        loading={withdrawal.isPending}
        error={withdrawal.isError ? getErrorMessage(withdrawal.error) : undefined}
        onConfirm={handleConfirm}
        onDismiss={closeDialog}
      />
    </>
  );
}

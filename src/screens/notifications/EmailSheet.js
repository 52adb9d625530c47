import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useIsOnline } from '../../api/connectivity';
import { useResendEmailConfirmation } from '../../api/notifications';
import { useUpdateProfile } from '../../api/profile';
import { useProfileQuery } from '../../api/session';
import { BottomSheet, Button, FormTextField, Notice, OnlineButton } from '../../components';
import { showSnackbar } from '../../stores/snackbarStore';

/** The link opens outside the app, perhaps on another device, so only polling shows its effect. */
const CONFIRMATION_POLL_INTERVAL_MS = 4000;

function UnconfirmedNotice({ address, isResent }) {
  const { t } = useTranslation();
  useProfileQuery({ refetchInterval: CONFIRMATION_POLL_INTERVAL_MS });

  return (
    <Notice
      tone="warning"
      icon="email-fast-outline"
      title={t(isResent ? 'email.resentTitle' : 'email.unconfirmedTitle')}
      message={t('email.unconfirmedMessage', { address })}
    />
  );
}

/** Adds, changes or removes the e-mail address of `user`. Typed text outlives a dismissal. */
export function EmailSheet({ visible, user, onDismiss }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const saveAddress = useUpdateProfile();
  const removeAddress = useUpdateProfile();
  const resendLink = useResendEmailConfirmation();
  const storedAddress = user.email ?? '';
  const { control, handleSubmit, setError, clearErrors, formState } = useForm({
    values: { email: storedAddress },
  });
  const typedAddress = useWatch({ control, name: 'email' });

  const isStored = storedAddress !== '' && typedAddress.trim().toLowerCase() === storedAddress;
  const isConfirmed = user.email_confirmed_at !== null;

  // The server holds the rules for an address, and explains a refusal in the user's language.
  function showError(error) {
    setError(error.fields?.email ? 'email' : 'root', {
      message: error.fields?.email ?? getErrorMessage(error),
    });
  }

  const handleSave = handleSubmit(({ email }) => {
    resendLink.reset();
    saveAddress.mutate({ email }, { onError: showError });
  });

  function handleResend() {
    clearErrors();
    resendLink.mutate(undefined, { onError: showError });
  }

  function handleRemove() {
    function handleRemoved() {
      onDismiss();
      showSnackbar(t('email.removed'));
    }
    removeAddress.mutate({ email: null }, { onSuccess: handleRemoved, onError: showError });
  }

  const footer = (
    <>
      {!isStored && (
        <OnlineButton
          label={t('email.save')}
          loading={saveAddress.isPending}
          onPress={handleSave}
        />
      )}
      {isStored && !isConfirmed && (
        <OnlineButton
          variant="outline"
          label={t('email.resend')}
          loading={resendLink.isPending}
          onPress={handleResend}
        />
      )}
      {storedAddress !== '' && (
        <Button
          variant="destructiveText"
          label={t('email.remove')}
          loading={removeAddress.isPending}
          disabled={!isOnline}
          onPress={handleRemove}
        />
      )}
    </>
  );

  return (
    <BottomSheet visible={visible} title={t('email.label')} onDismiss={onDismiss} footer={footer}>
      <FormTextField
        control={control}
        name="email"
        rules={{ validate: (email) => email.trim() !== '' || t('email.required') }}
        label={t('email.fieldLabel')}
        hint={t('email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={handleSave}
      />
      {isStored && isConfirmed && <Notice tone="success" title={t('email.confirmed')} />}
      {isStored && !isConfirmed && (
        <UnconfirmedNotice address={storedAddress} isResent={resendLink.isSuccess} />
      )}
      {formState.errors.root && <Notice tone="error" message={formState.errors.root.message} />}
    </BottomSheet>
  );
}

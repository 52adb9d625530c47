import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useModerationAction } from '../../../api/moderation';
import { AppText, ConfirmDialog, DiscardDialog, FormFooter, Screen } from '../../../components';
import { showSnackbar } from '../../../stores/snackbarStore';

/**
 * The screen around the fields of a moderator's action. It confirms, sends, and closes on success.
 *
 * @param {object} props
 * @param {string} props.name Selects the texts under `moderation.<name>`.
 * @param {string} props.action The `action` of `useModerationAction`.
 * @param {object} props.form The result of `useForm`. Its values are the request body.
 * @param {(body: object) => string} [props.getConfirmation] Returns the question's text, for a final step.
 * @param {string} [props.returnRouteName] Where to go on success, if not the initiative.
 */
export function ActionForm({
  name,
  action,
  initiative,
  form,
  getConfirmation,
  destructive = false,
  returnRouteName = 'ModerationInitiative',
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending, isSuccess, error } = useModerationAction(initiative.id, action);
  const [unconfirmedBody, setUnconfirmedBody] = useState(null);

  // Leaving waits for the render in which `DiscardDialog` is inactive.
  useEffect(() => {
    if (isSuccess) {
      showSnackbar(t(`moderation.${name}.done`));
      navigation.popTo(returnRouteName, undefined, { merge: true });
    }
  }, [isSuccess, name, navigation, returnRouteName, t]);

  function sendBody(body) {
    mutate(body, { onSettled: () => setUnconfirmedBody(null) });
  }

  function handleValidSubmit(body) {
    Keyboard.dismiss();
    if (getConfirmation) {
      setUnconfirmedBody(body);
    } else {
      sendBody(body);
    }
  }

  const footer = (
    <FormFooter
      error={error}
      variant={destructive ? 'destructive' : 'primary'}
      label={t(`moderation.${name}.submit`)}
      loading={isPending}
      onPress={form.handleSubmit(handleValidSubmit)}
    />
  );

  return (
    <Screen title={t(`moderation.${name}.title`)} leading="close" footer={footer}>
      <AppText variant="title">{initiative.title}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t(`moderation.${name}.introduction`)}
      </AppText>
      {children}
      {unconfirmedBody && (
        <ConfirmDialog
          visible
          title={t(`moderation.${name}.confirmTitle`)}
          message={getConfirmation(unconfirmedBody)}
          confirmLabel={t('moderation.form.confirm')}
          destructive={destructive}
          loading={isPending}
          onConfirm={() => sendBody(unconfirmedBody)}
          onDismiss={() => setUnconfirmedBody(null)}
        />
      )}
      <DiscardDialog isActive={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}

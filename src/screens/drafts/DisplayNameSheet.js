import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useUpdateProfile } from '../../api/profile';
import { AppText, BottomSheet, FormTextField, OnlineButton } from '../../components';
import { TEXT_LIMITS } from '../../constants/drafts';
import { useCurrentUser } from '../../stores/sessionStore';
import { getLengthError } from './draftRules';

const FIELD = 'display_name';

function DisplayNameForm({ onSaved }) {
  const { t } = useTranslation();
  const displayName = useCurrentUser()?.display_name;
  const profileUpdate = useUpdateProfile();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { [FIELD]: displayName } });

  const handleSave = handleSubmit((changes) =>
    profileUpdate.mutate(changes, {
      onSuccess: onSaved,
      onError: (error) =>
        setError(FIELD, { message: error.fields?.[FIELD] ?? getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <AppText variant="bodySmall" color="textSecondary">
        {t('drafts.displayName.explanation')}
      </AppText>
      <FormTextField
        control={control}
        name={FIELD}
        rules={{ validate: (name) => getLengthError(FIELD, name) ?? true }}
        label={t('drafts.displayName.title')}
        hideLabel
        characterLimit={TEXT_LIMITS[FIELD].max}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      <OnlineButton
        label={t('drafts.displayName.save')}
        loading={profileUpdate.isPending}
        onPress={handleSave}
      />
    </>
  );
}

/** A bottom sheet that changes the signed-in user's public name. */
export function DisplayNameSheet({ visible, onDismiss }) {
  const { t } = useTranslation();

  return (
    <BottomSheet visible={visible} title={t('drafts.displayName.title')} onDismiss={onDismiss}>
      <DisplayNameForm onSaved={onDismiss} />
    </BottomSheet>
  );
}

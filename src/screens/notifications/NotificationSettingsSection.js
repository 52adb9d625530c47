import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { useIsOnline } from '../../api/connectivity';
import { useUpdateProfile } from '../../api/profile';
import { Footnote, RowGroup, SwitchRow } from '../../components';
import { useCurrentUser } from '../../stores/sessionStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { PushPermissionHint } from './PushPermissionHint';

const PREFERENCE_NAMES = ['new_initiatives', 'my_signatures', 'my_initiatives', 'news'];

function PreferenceRow({ name, storedValue, disabled }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();

  function handleValueChange(value) {
    updateProfile.mutate(
      { notification_preferences: { [name]: value } },
      { onError: (error) => showSnackbar(getErrorMessage(error)) },
    );
  }

  return (
    <SwitchRow
      title={t(`notificationSettings.${name}.title`)}
      subtitle={t(`notificationSettings.${name}.subtitle`)}
      value={
        updateProfile.isPending
          ? updateProfile.variables.notification_preferences[name]
          : storedValue
      }
      disabled={disabled}
      onValueChange={handleValueChange}
    />
  );
}

/** The signed-in user's notification preferences, for Profile. */
export function NotificationSettingsSection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();

  if (!user) {
    return null;
  }
  return (
    <>
      <RowGroup title={t('common.notifications')}>
        {PREFERENCE_NAMES.map((name) => (
          <PreferenceRow
            key={name}
            name={name}
            storedValue={user.notification_preferences[name]}
            disabled={!isOnline}
          />
        ))}
      </RowGroup>
      {!isOnline && <Footnote>{t('common.needsConnection')}</Footnote>}
      <PushPermissionHint />
    </>
  );
}

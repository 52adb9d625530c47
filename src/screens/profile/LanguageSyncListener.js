import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useUpdateProfile } from '../../api/profile';
import { useCurrentUser } from '../../stores/sessionStore';

/** Copies the app's language to the profile, which sets the language of pushes and e-mail. */
export function LanguageSyncListener() {
  const { language } = useTranslation().i18n;
  const profileLanguage = useCurrentUser()?.language;
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    if (isOnline && profileLanguage && profileLanguage !== language) {
      updateProfile({ language });
    }
  }, [isOnline, language, profileLanguage, updateProfile]);

  return null;
}

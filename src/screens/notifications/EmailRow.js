import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '../../components';
import { useCurrentUser } from '../../stores/sessionStore';
import { EmailSheet } from './EmailSheet';

/** The signed-in user's e-mail address, as a row of a `RowGroup`. It opens the sheet that edits it. */
export function EmailRow() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!user) {
    return null;
  }
  const isUnconfirmed = user.email !== null && user.email_confirmed_at === null;

  return (
    <>
      <KeyValueRow
        label={t('email.label')}
        value={isUnconfirmed ? t('email.unconfirmed') : (user.email ?? t('email.add'))}
        icon={isUnconfirmed ? 'clock-outline' : undefined}
        numberOfLines={1}
        iconColor="warning"
        onPress={() => setIsSheetVisible(true)}
      />
      <EmailSheet visible={isSheetVisible} user={user} onDismiss={() => setIsSheetVisible(false)} />
    </>
  );
}

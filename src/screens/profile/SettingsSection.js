import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfig } from '../../api/platform';
import { KeyValueRow, OptionSheet, RowGroup } from '../../components';
import { LANGUAGE_NAMES } from '../../i18n';
import { useCurrentUser } from '../../stores/sessionStore';
import { setLanguage } from '../../stores/settingsStore';
import { DisplayNameSheet } from '../drafts/DisplayNameSheet';
import { EmailRow } from '../notifications/EmailRow';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

/** The display name, e-mail address and language. A visitor has only the language. */
export function SettingsSection() {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const sendsEmail = useConfig().data?.sends_email;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        {user && (
          <KeyValueRow
            label={t('profile.displayName')}
            value={user.display_name}
            onPress={() => setOpenSheet('displayName')}
          />
        )}
        {user && (sendsEmail || user.email !== null) && <EmailRow />}
        <KeyValueRow
          label={t('common.language')}
          value={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setOpenSheet('language')}
        />
      </RowGroup>
      {user && <DisplayNameSheet visible={openSheet === 'displayName'} onDismiss={closeSheet} />}
      <OptionSheet
        visible={openSheet === 'language'}
        title={t('common.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onSelect={setLanguage}
        onDismiss={closeSheet}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfig } from '../../api/platform';
import { useSignOut } from '../../api/session';
import {
  Button,
  KeyValueRow,
  ListRow,
  Monogram,
  OptionSheet,
  RowGroup,
  ScrollContent,
} from '../../components';
import { LANGUAGE_NAMES } from '../../i18n';
import { useCurrentUser } from '../../stores/sessionStore';
import { setLanguage } from '../../stores/settingsStore';
import { getInitials } from '../../utils/text';
import { DonationsSection } from '../donations/DonationsSection';
import { ModerationEntry } from '../moderation/ModerationEntry';
import { EmailRow } from '../notifications/EmailRow';
import { NotificationSettingsSection } from '../notifications/NotificationSettingsSection';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function ProfileScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const sendsEmail = useConfig().data?.sends_email;
  const signOut = useSignOut();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <ScrollContent>
      {user && (
        <RowGroup>
          <ListRow
            leading={<Monogram letters={getInitials(user.full_name)} size={56} />}
            title={user.full_name}
            subtitle={t(`identificationMethod.${user.id_method}`)}
          />
        </RowGroup>
      )}
      <ModerationEntry />
      <RowGroup>
        {user && (sendsEmail || user.email !== null) && <EmailRow />}
        <KeyValueRow
          label={t('common.language')}
          value={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
      </RowGroup>
      <NotificationSettingsSection />
      <DonationsSection />
      {user ? (
        <Button
          variant="outline"
          label={t('common.signOut')}
          loading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      ) : (
        <Button label={t('common.identify')} onPress={() => navigation.navigate('Identify')} />
      )}
      <OptionSheet
        visible={isLanguageSheetVisible}
        title={t('common.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onSelect={setLanguage}
        onDismiss={() => setIsLanguageSheetVisible(false)}
      />
    </ScrollContent>
  );
}

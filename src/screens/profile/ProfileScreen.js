import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../api/session';
import { Button, ListRow, RowGroup, ScrollContent } from '../../components';
import { useCurrentUser } from '../../stores/sessionStore';
import { DonationsSection } from '../donations/DonationsSection';
import { ModerationEntry } from '../moderation/ModerationEntry';
import { NotificationSettingsSection } from '../notifications/NotificationSettingsSection';
import { DeletionNotice } from './DeletionNotice';
import { IdentityCard, VisitorCard } from './IdentityCard';
import { SettingsSection } from './SettingsSection';
import { YourDataSection } from './YourDataSection';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <ScrollContent>
      {user ? <IdentityCard user={user} /> : <VisitorCard />}
      {user?.deletion_due_at && <DeletionNotice dueAt={user.deletion_due_at} />}
      <ModerationEntry />
      <SettingsSection />
      <NotificationSettingsSection />
      <DonationsSection />
      <RowGroup title={t('profile.about')}>
        <ListRow
          icon="help-circle-outline"
          title={t('howItWorks.title')}
          onPress={() => navigation.navigate('HowItWorks')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('privacyNotice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </RowGroup>
      {user && (
        <>
          <YourDataSection user={user} />
          <Button
            variant="outline"
            label={t('common.signOut')}
            loading={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </>
      )}
    </ScrollContent>
  );
}

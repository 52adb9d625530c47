import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useInbox, useMarkInboxRead } from '../../api/notifications';
import { EmptyState, IconButton, QueryList, Screen, SignedOutState } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useIsSignedIn } from '../../stores/sessionStore';
import { NotificationCard } from './NotificationCard';
import { getSubjectRoute } from './notificationKinds';

function InboxList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const inboxQuery = useInbox({ refetchOnMount: 'always' });
  useMarkInboxRead(inboxQuery);

  function openSubject(notification) {
    const { name, params } = getSubjectRoute(notification);
    navigation.navigate(name, params);
  }

  return (
    <QueryList
      query={inboxQuery}
      renderItem={({ item }) => (
        <NotificationCard notification={item} now={now} onPress={() => openSubject(item)} />
      )}
      empty={
        <EmptyState
          icon="bell-outline"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
          action={{
            label: t('inbox.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Initiatives' }),
          }}
        />
      }
    />
  );
}

/** Everything that the user has been told of, whether or not a push reached them. */
export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  if (!isSignedIn) {
    return (
      <Screen title={t('common.notifications')}>
        <SignedOutState
          icon="bell-outline"
          title={t('inbox.signedOutTitle')}
          message={t('inbox.signedOutMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common.notifications')}
      scrollable={false}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('inbox.settings')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Profile' })}
        />
      }
    >
      <InboxList />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getLatestUnread, useInbox } from '../../api/notifications';
import { IconButton } from '../../components';

/** The header button that opens the inbox, with a mark while something in it is unread. */
export function InboxBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = getLatestUnread(useInbox().data) !== null;

  return (
    <IconButton
      icon="bell-outline"
      label={t(hasUnread ? 'inbox.bellUnread' : 'common.notifications')}
      hasDot={hasUnread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

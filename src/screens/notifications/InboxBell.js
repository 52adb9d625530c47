import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';

/** The header button that opens the inbox. */
export function InboxBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="bell-outline"
      label={t('common.notifications')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

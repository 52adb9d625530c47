import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useIsModerator } from '../../stores/sessionStore';

/** The header button from a public initiative to its moderation. It renders nothing for other roles. */
export function ModerateButton({ initiativeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return useIsModerator() ? (
    <IconButton
      icon="shield-edit-outline"
      label={t('moderation.moderate')}
      onPress={() => navigation.navigate('ModerationInitiative', { initiativeId })}
    />
  ) : null;
}

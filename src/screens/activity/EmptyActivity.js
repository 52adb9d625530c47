import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

/** The empty state of a segment that fills as the user browses initiatives. */
export function EmptyActivity(emptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      action={{ label: t('activity.browse'), onPress: () => navigation.navigate('Initiatives') }}
      {...emptyStateProps}
    />
  );
}

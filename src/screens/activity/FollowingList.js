import { useTranslation } from 'react-i18next';

import { useFollowedInitiatives } from '../../api/follows';
import { InitiativeCard, QueryList } from '../../components';
import { EmptyActivity } from './EmptyActivity';

export function FollowingList() {
  const { t } = useTranslation();
  const followedQuery = useFollowedInitiatives();

  return (
    <QueryList
      query={followedQuery}
      renderItem={({ item }) => <InitiativeCard initiative={item} />}
      empty={
        <EmptyActivity
          icon="bell-outline"
          title={t('activity.noFollowsTitle')}
          message={t('activity.noFollowsMessage')}
        />
      }
    />
  );
}

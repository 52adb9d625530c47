import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInitiativeSearch } from '../../api/initiatives';
import { EmptyState, InitiativeCard, QueryList, Screen, SearchField } from '../../components';

/** Finds a published initiative in any status, and opens its moderation. */
export function ModerationSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const listQuery = useInitiativeSearch(searchText);

  return (
    <Screen title={t('moderation.search.title')} scrollable={false}>
      <QueryList
        query={listQuery}
        renderItem={({ item }) => (
          <InitiativeCard
            initiative={item}
            onPress={() => navigation.navigate('ModerationInitiative', { initiativeId: item.id })}
          />
        )}
        header={
          <SearchField
            label={t('moderation.search.label')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        empty={
          <EmptyState
            icon="magnify"
            title={t('moderation.search.emptyTitle')}
            message={t('moderation.search.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

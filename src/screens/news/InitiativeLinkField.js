import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInitiativeSearch } from '../../api/initiatives';
import {
  BottomSheet,
  EmptyState,
  ListRow,
  QueryList,
  RadioRow,
  RowGroup,
  SearchField,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { formatTarget } from '../../utils/initiatives';

function InitiativeOptions({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const initiativesQuery = useInitiativeSearch(searchText);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('news.searchInitiatives')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <RadioRow
          title={t('news.noInitiative')}
          selected={!selectedId}
          onPress={() => onSelect(null)}
        />
      </View>
      <QueryList
        query={initiativesQuery}
        contentContainerStyle={styles.list}
        empty={<EmptyState icon="magnify" title={t('news.noInitiativeFound')} />}
        renderItem={({ item }) => (
          <RadioRow
            title={item.title}
            subtitle={formatTarget(item)}
            selected={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </>
  );
}

/** Shows which initiative `item` links to. `onChange` receives the item's new `initiative_*` members. */
export function InitiativeLinkField({ item, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(initiative) {
    setIsPickerOpen(false);
    onChange({
      initiative_id: initiative?.id ?? null,
      initiative_title: initiative?.title ?? null,
      initiative_topic: initiative?.topic ?? null,
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="link-variant"
          title={t('news.relatedInitiative')}
          subtitle={item.initiative_title ?? t('news.noInitiative')}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <BottomSheet
        visible={isPickerOpen}
        title={t('news.relatedInitiative')}
        scrollable={false}
        onDismiss={() => setIsPickerOpen(false)}
      >
        <InitiativeOptions selectedId={item.initiative_id} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.SM, paddingHorizontal: SPACING.LG },
  list: { gap: 0, paddingTop: 0 },
});

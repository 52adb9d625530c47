import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInitiativeList } from '../../api/initiatives';
import { getItems } from '../../api/pagination';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  InitiativeCard,
  QueryList,
  SearchField,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { FilterChips } from './FilterChips';
import { DEFAULT_FILTERS, hasCustomFilters, isTrendingList, toListParams } from './filters';
import { TrendingCard } from './TrendingCard';

function EmptyList({ canClearFilters, onClearFilters, onStart }) {
  const { t } = useTranslation();
  const startAction = { label: t('initiativeList.start'), onPress: onStart };
  const clearAction = { label: t('initiativeList.clearFilters'), onPress: onClearFilters };

  return (
    <EmptyState
      icon="magnify"
      title={t('initiativeList.emptyTitle')}
      message={t(canClearFilters ? 'initiativeList.emptyMessage' : 'initiativeList.beFirst')}
      action={canClearFilters ? clearAction : startAction}
      secondaryAction={canClearFilters ? startAction : undefined}
    />
  );
}

export function InitiativeListScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  // Clearing the search needs no delay.
  const params = toListParams(filters, search && debouncedSearch);
  const listQuery = useInitiativeList(params);
  // On a small phone the floating button would cover the buttons of the empty and error states.
  const hasInitiatives = getItems(listQuery.data).length > 0;
  const openWizard = () => navigation.navigate('DraftWizard');

  function clearFilters() {
    setFilters(DEFAULT_FILTERS);
    setSearch('');
  }

  function renderInitiative({ item: initiative, index }) {
    const isTrending = index === 0 && isTrendingList(params) && initiative.trending_score > 0;
    return isTrending ? (
      <TrendingCard initiative={initiative} />
    ) : (
      <InitiativeCard initiative={initiative} />
    );
  }

  return (
    <View style={styles.screen}>
      <QueryList
        query={listQuery}
        renderItem={renderInitiative}
        header={
          <View style={styles.header}>
            <SearchField
              label={t('initiativeList.search')}
              value={search}
              onChangeText={setSearch}
            />
            <FilterChips
              filters={filters}
              onChange={(changes) => setFilters({ ...filters, ...changes })}
            />
          </View>
        }
        empty={
          <EmptyList
            canClearFilters={hasCustomFilters(params)}
            onClearFilters={clearFilters}
            onStart={openWizard}
          />
        }
        contentContainerStyle={hasInitiatives && styles.listContent}
      />
      {hasInitiatives && (
        <FloatingButton icon="plus" label={t('initiativeList.create')} onPress={openWizard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The chips' touch targets already add space under them.
  header: { gap: 6, marginBottom: -SPACING.XS },
  listContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

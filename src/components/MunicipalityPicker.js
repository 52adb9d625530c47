import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMunicipalities } from '../api/platform';
import { SPACING } from '../constants/theme';
import { matchesSearch } from '../utils/text';
import { BottomSheet } from './BottomSheet';
import { EmptyState } from './EmptyState';
import { QueryContent } from './QueryContent';
import { RadioRow } from './RadioRow';
import { SearchField } from './SearchField';

/** The empty state of a municipality search. */
export function NoMunicipalityFound() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="map-search-outline"
      title={t('municipalityPicker.emptyTitle')}
      message={t('municipalityPicker.emptyMessage')}
    />
  );
}

function MunicipalityRows({ municipalities, selectedId, showThresholds, onSelect }) {
  const { t } = useTranslation();

  if (municipalities.length === 0) {
    return <NoMunicipalityFound />;
  }
  return municipalities.map((municipality) => (
    <RadioRow
      key={municipality.id}
      title={municipality.name}
      subtitle={
        showThresholds &&
        t('municipalityPicker.threshold', { count: municipality.signature_threshold })
      }
      selected={municipality.id === selectedId}
      onPress={() => onSelect(municipality)}
    />
  ));
}

function MunicipalityList({ header, ...rowProps }) {
  const { t } = useTranslation();
  const municipalitiesQuery = useMunicipalities();
  const [search, setSearch] = useState('');

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('municipalityPicker.search')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {search === '' && header}
        <QueryContent query={municipalitiesQuery}>
          {(municipalities) => (
            <MunicipalityRows
              municipalities={municipalities.filter(({ name }) => matchesSearch(name, search))}
              {...rowProps}
            />
          )}
        </QueryContent>
      </ScrollView>
    </>
  );
}

/**
 * A bottom sheet that picks a municipality and then closes. Its search ignores case and diacritics.
 *
 * @param {object} props
 * @param {(municipality: {id: number, name: string, signature_threshold: number}) => void} props.onSelect
 * @param {boolean} [props.showThresholds] Shows how many signatures each municipality needs.
 * @param {import('react').ReactElement} [props.header] Shown above the list while the search is empty.
 */
export function MunicipalityPicker({ visible, title, onSelect, onDismiss, ...listProps }) {
  const { t } = useTranslation();

  function handleSelect(municipality) {
    onDismiss();
    onSelect(municipality);
  }

  return (
    <BottomSheet
      visible={visible}
      title={title ?? t('municipalityPicker.title')}
      onDismiss={onDismiss}
      scrollable={false}
    >
      <MunicipalityList onSelect={handleSelect} {...listProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.LG, paddingBottom: SPACING.SM },
  list: { paddingHorizontal: SPACING.LG, paddingBottom: SPACING.LG },
});

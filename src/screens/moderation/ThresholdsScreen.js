import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMunicipalities } from '../../api/platform';
import {
  Footnote,
  ListRow,
  ListSkeleton,
  NoMunicipalityFound,
  QueryContent,
  RowGroup,
  Screen,
  SearchField,
} from '../../components';
import { matchesSearch } from '../../utils/text';
import { ThresholdSheet } from './ThresholdSheet';

function MunicipalityRows({ municipalities, onPress }) {
  const { t } = useTranslation();

  if (municipalities.length === 0) {
    return <NoMunicipalityFound />;
  }
  return (
    <RowGroup>
      {municipalities.map((municipality) => (
        <ListRow
          key={municipality.id}
          title={municipality.name}
          subtitle={t('initiative.signatureCount', { count: municipality.signature_threshold })}
          onPress={() => onPress(municipality)}
        />
      ))}
    </RowGroup>
  );
}

export function ThresholdsScreen() {
  const { t } = useTranslation();
  const municipalitiesQuery = useMunicipalities();
  const [search, setSearch] = useState('');
  const [editedMunicipality, setEditedMunicipality] = useState(null);

  return (
    <Screen title={t('moderation.thresholds.title')} onRefresh={municipalitiesQuery.refetch}>
      <SearchField label={t('municipalityPicker.search')} value={search} onChangeText={setSearch} />
      <Footnote icon="information-outline">{t('moderation.thresholds.scope')}</Footnote>
      <QueryContent query={municipalitiesQuery} skeleton={<ListSkeleton />}>
        {(municipalities) => (
          <MunicipalityRows
            municipalities={municipalities.filter(({ name }) => matchesSearch(name, search))}
            onPress={setEditedMunicipality}
          />
        )}
      </QueryContent>
      {editedMunicipality && (
        <ThresholdSheet
          municipality={editedMunicipality}
          onDismiss={() => setEditedMunicipality(null)}
        />
      )}
    </Screen>
  );
}

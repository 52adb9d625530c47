import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { MunicipalityPicker, RadioRow } from '../../components';

const TARGET_OPTIONS = [
  { targetType: null, icon: 'view-grid-outline' },
  { targetType: 'parliament', icon: 'bank-outline' },
  { targetType: 'municipality', icon: 'map-marker-multiple-outline' },
];

/** Filters by addressee: anyone, the Saeima, all municipalities, or one of them. */
export function TargetFilterSheet({ visible, filters, onChange, onDismiss }) {
  const { t } = useTranslation();

  function selectTargetType(targetType) {
    onDismiss();
    onChange({ targetType, municipality: null });
  }

  const targetTypeRows = (
    <View>
      {TARGET_OPTIONS.map(({ targetType, icon }) => (
        <RadioRow
          key={icon}
          icon={icon}
          title={t(`filters.targets.${targetType ?? 'all'}`)}
          selected={filters.targetType === targetType && !filters.municipality}
          onPress={() => selectTargetType(targetType)}
        />
      ))}
      <Divider bold />
    </View>
  );

  return (
    <MunicipalityPicker
      visible={visible}
      title={t('filters.target')}
      header={targetTypeRows}
      selectedId={filters.municipality?.id}
      onSelect={(municipality) => onChange({ targetType: 'municipality', municipality })}
      onDismiss={onDismiss}
    />
  );
}

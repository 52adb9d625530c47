import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, ChipRow, OptionSheet } from '../../components';
import { listTopicOptions } from '../../utils/initiatives';
import { DEFAULT_FILTERS, SORT_ICONS, STATUS_FILTERS } from './filters';
import { TargetFilterSheet } from './TargetFilterSheet';

function createOptions(t) {
  return {
    status: STATUS_FILTERS.map((status) => ({
      value: status,
      label: t(status === 'all' ? 'filters.allStatuses' : `status.${status}`),
      description: t(`filters.statusDescriptions.${status}`),
    })),
    topic: [
      { value: null, label: t('filters.allTopics'), icon: 'view-grid-outline' },
      ...listTopicOptions(),
    ],
    sort: Object.entries(SORT_ICONS).map(([sort, icon]) => ({
      value: sort,
      label: t(`filters.sorts.${sort}`),
      icon,
    })),
  };
}

/** The row of filter chips, and the sheets that they open. `onChange` receives the changed filters. */
export function FilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const options = createOptions(t);
  const closeSheet = () => setOpenSheetName(null);
  const getOptionLabel = (name) => options[name].find(({ value }) => value === filters[name]).label;

  const targetLabel = filters.municipality?.name ?? t(`filters.targets.${filters.targetType}`);
  const chips = [
    { name: 'status', value: getOptionLabel('status'), selected: filters.status !== 'all' },
    {
      name: 'target',
      value: filters.targetType && targetLabel,
      selected: filters.targetType !== null,
    },
    {
      name: 'topic',
      value: filters.topic && getOptionLabel('topic'),
      selected: filters.topic !== null,
    },
    {
      name: 'sort',
      value: getOptionLabel('sort'),
      selected: filters.sort !== DEFAULT_FILTERS.sort,
    },
  ];

  function openSheet(name) {
    Keyboard.dismiss();
    setOpenSheetName(name);
  }

  return (
    <>
      <ChipRow>
        {chips.map(({ name, value, selected }) => (
          <Chip
            key={name}
            dropdown
            label={value ?? t(`filters.${name}`)}
            aria-label={[t(`filters.${name}`), value].filter(Boolean).join(': ')}
            selected={selected}
            onPress={() => openSheet(name)}
          />
        ))}
      </ChipRow>
      {Object.keys(options).map((name) => (
        <OptionSheet
          key={name}
          visible={openSheetName === name}
          title={t(`filters.${name}`)}
          options={options[name]}
          value={filters[name]}
          onSelect={(value) => onChange({ [name]: value })}
          onDismiss={closeSheet}
        />
      ))}
      <TargetFilterSheet
        visible={openSheetName === 'target'}
        filters={filters}
        onChange={onChange}
        onDismiss={closeSheet}
      />
    </>
  );
}

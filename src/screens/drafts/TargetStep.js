import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError, ListRow, MunicipalityPicker, RadioRow, RowGroup } from '../../components';
import { getStepError } from './draftRules';
import { TipCard } from './TipCard';
import { useThreshold } from './useThreshold';

/** The choice between the Saeima and a municipality. `onChange` receives the changed fields. */
export function TargetStep({ content, isErrorVisible, onChange }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const threshold = useThreshold(content);
  const parliamentThreshold = useThreshold({ target_type: 'parliament' });
  const isMunicipal = content.target_type === 'municipality';

  function handleMunicipalityPress() {
    onChange({ target_type: 'municipality' });
    setIsPickerVisible(true);
  }

  return (
    <>
      <RowGroup>
        <RadioRow
          icon="bank-outline"
          tone="accent"
          title={t('target.parliament')}
          subtitle={
            parliamentThreshold &&
            t('drafts.steps.target.parliament', { threshold: parliamentThreshold })
          }
          selected={!isMunicipal}
          onPress={() =>
            onChange({ target_type: 'parliament', municipality_id: null, municipality_name: null })
          }
        />
        <RadioRow
          icon="home-city-outline"
          tone="info"
          title={t('target.municipality')}
          subtitle={t('drafts.steps.target.municipality')}
          selected={isMunicipal}
          onPress={handleMunicipalityPress}
        />
      </RowGroup>
      {isMunicipal && (
        <RowGroup>
          <ListRow
            icon="map-marker-outline"
            title={content.municipality_name ?? t('drafts.steps.target.choose')}
            subtitle={threshold && t('municipalityPicker.threshold', { count: threshold })}
            onPress={() => setIsPickerVisible(true)}
          />
        </RowGroup>
      )}
      <FieldError message={isErrorVisible && getStepError('target', content)} />
      <TipCard title={t('drafts.steps.target.tipTitle')} message={t('drafts.steps.target.tip')} />
      <MunicipalityPicker
        visible={isPickerVisible}
        selectedId={content.municipality_id}
        showThresholds
        onSelect={({ id, name }) => onChange({ municipality_id: id, municipality_name: name })}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}

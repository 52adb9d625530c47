import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, FormTextField, SectionLabel } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { createTextRules } from '../../../utils/textRules';
import { MAX_REMARK_LENGTH } from '../moderationRules';
import { ActionForm } from './ActionForm';

const REASON_NAMES = [
  'unclear',
  'competence',
  'duplicate',
  'personalData',
  'offensive',
  'language',
];

export function RejectionForm({ initiative }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { revision: initiative.revision, remark: '' } });

  function appendReason(reasonName) {
    const remark = form.getValues('remark').trim();
    const reasonText = t(`moderation.rejection.reasons.${reasonName}.text`);
    if (!remark.includes(reasonText)) {
      const newRemark = remark ? `${remark}\n\n${reasonText}` : reasonText;
      form.setValue('remark', newRemark, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <ActionForm
      name="rejection"
      action="rejection"
      initiative={initiative}
      form={form}
      returnRouteName="Moderation"
    >
      <FormTextField
        control={form.control}
        name="remark"
        rules={createTextRules(MAX_REMARK_LENGTH, t('moderation.rejection.remarkRequired'))}
        label={t('moderation.rejection.remark')}
        characterLimit={MAX_REMARK_LENGTH}
        multiline
      />
      <View>
        <SectionLabel>{t('moderation.rejection.commonReasons')}</SectionLabel>
        <View style={styles.reasons}>
          {REASON_NAMES.map((reasonName) => (
            <Chip
              key={reasonName}
              icon="plus"
              label={t(`moderation.rejection.reasons.${reasonName}.label`)}
              onPress={() => appendReason(reasonName)}
            />
          ))}
        </View>
      </View>
    </ActionForm>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.SM },
});

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField, RowGroup } from '../../../components';
import { createTextRules } from '../../../utils/textRules';
import { DateRow } from '../DateRow';
import { MAX_PUBLIC_NOTE_LENGTH } from '../moderationRules';

/** A `DateRow` bound to the react-hook-form field `name`. */
export function DateField({ control, name, ...dateRowProps }) {
  const { field } = useController({ control, name });

  return (
    <RowGroup>
      <DateRow date={field.value} onChange={field.onChange} {...dateRowProps} />
    </RowGroup>
  );
}

/** The field `public_note`. It is optional unless `requiredMessage` is given. */
export function PublicNoteField({ control, label, requiredMessage }) {
  const { t } = useTranslation();

  return (
    <FormTextField
      control={control}
      name="public_note"
      rules={createTextRules(MAX_PUBLIC_NOTE_LENGTH, requiredMessage)}
      label={label ?? t('moderation.form.publicNote')}
      hint={t('moderation.form.publicNoteHint')}
      characterLimit={MAX_PUBLIC_NOTE_LENGTH}
      multiline
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 120 },
});

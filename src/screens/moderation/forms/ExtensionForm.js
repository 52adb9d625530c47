import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { getLastSignableDate, toRigaDate } from '../../../utils/dates';
import { formatDate } from '../../../utils/format';
import { addToDate, MAX_COLLECTION_MONTHS } from '../moderationRules';
import { ActionForm } from './ActionForm';
import { DateField, PublicNoteField } from './fields';

const PRESET_MONTH_COUNTS = [1, 3, 6];

export function ExtensionForm({ initiative }) {
  const { t } = useTranslation();
  const today = toRigaDate(useNow());
  const currentDate = getLastSignableDate(initiative.deadline);
  // An initiative that reached its threshold stays in that status past its deadline.
  const baseDate = currentDate > today ? currentDate : today;
  const presets = PRESET_MONTH_COUNTS.map((count) => ({
    label: `+${t('moderation.date.months', { count })}`,
    date: addToDate(baseDate, count, 'month'),
  }));
  const form = useForm({ defaultValues: { deadline_date: presets[0].date, public_note: '' } });

  return (
    <ActionForm
      name="extension"
      action="deadline-extension"
      initiative={initiative}
      form={form}
      getConfirmation={(body) =>
        t('moderation.extension.confirmMessage', { date: formatDate(body.deadline_date) })
      }
    >
      <DateField
        control={form.control}
        name="deadline_date"
        title={t('moderation.extension.date')}
        minDate={addToDate(baseDate, 1, 'day')}
        maxDate={addToDate(today, MAX_COLLECTION_MONTHS, 'month')}
        presets={presets}
      />
      <Footnote>
        {t('moderation.extension.currentDate', { date: formatDate(currentDate) })}
      </Footnote>
      <PublicNoteField control={form.control} />
    </ActionForm>
  );
}

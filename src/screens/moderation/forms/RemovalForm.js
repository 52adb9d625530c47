import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionForm } from './ActionForm';
import { PublicNoteField } from './fields';

export function RemovalForm({ initiative }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { status: 'removed', public_note: '' } });

  return (
    <ActionForm
      name="removal"
      action="status"
      initiative={initiative}
      form={form}
      destructive
      getConfirmation={() => t('moderation.removal.confirmMessage')}
    >
      <PublicNoteField
        control={form.control}
        label={t('moderation.removal.reason')}
        requiredMessage={t('moderation.removal.reasonRequired')}
      />
    </ActionForm>
  );
}

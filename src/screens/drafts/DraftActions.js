import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/ApiError';
import { Button, ButtonRow, ConfirmDialog } from '../../components';
import { showSnackbar } from '../../stores/snackbarStore';
import { deleteDraft } from './draftSync';

/** The Delete and Edit buttons of a draft or a rejected initiative. */
export function DraftActions({ initiative, compact = false, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteDraft(queryClient, initiative.id),
    onSuccess() {
      setIsDialogVisible(false);
      showSnackbar(t('drafts.deletion.done'));
      onDeleted?.();
    },
  });

  function handleDeletePress() {
    deletion.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          compact={compact}
          label={t('common.delete')}
          onPress={handleDeletePress}
        />
        <Button
          compact={compact}
          label={t(initiative.status === 'rejected' ? 'drafts.editAndResubmit' : 'common.edit')}
          onPress={() => navigation.navigate('DraftWizard', { draftId: initiative.id })}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={isDialogVisible}
        title={t('drafts.deletion.title')}
        message={t('drafts.deletion.message', {
          title: initiative.title.trim() || t('drafts.untitled'),
        })}
        confirmLabel={t('drafts.deletion.confirm')}
        destructive
        loading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={deletion.mutate}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}

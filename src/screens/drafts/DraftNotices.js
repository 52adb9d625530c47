import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components';
import { updateDraft } from '../../stores/draftStore';

/** Tells the author of a conflict, or of a refused save, of the `LocalDraft`. */
export function DraftNotices({ draft }) {
  const { t } = useTranslation();

  return (
    <>
      {draft.isConflictCopy && (
        <Notice
          icon="content-copy"
          title={t('drafts.conflict.title')}
          message={t('drafts.conflict.message')}
          action={
            <Button
              variant="outline"
              compact
              label={t('drafts.conflict.dismiss')}
              onPress={() => updateDraft(draft.key, { isConflictCopy: false })}
            />
          }
        />
      )}
      {draft.refusalMessage && (
        <Notice tone="warning" title={t('drafts.refusedTitle')} message={draft.refusalMessage} />
      )}
    </>
  );
}

import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailSkeleton,
  EmptyState,
  QueryFallback,
  Screen,
  SignedOutState,
} from '../../components';
import { useAreDraftsRestored } from '../../stores/draftStore';
import { useIsSignedIn } from '../../stores/sessionStore';
import { isEditable } from './draftRules';
import { DraftWizard } from './DraftWizard';
import { showMyInitiatives } from './showMyInitiatives';
import { SubmissionSuccess } from './SubmissionSuccess';
import { useDraftEditor } from './useDraftEditor';

function DraftEditor({ navigation, title, initiativeId, isNew }) {
  const { t } = useTranslation();
  const editor = useDraftEditor(initiativeId, isNew);
  const { draft, initiative, query, submission } = editor;

  if (submission.data) {
    return <SubmissionSuccess onDone={() => showMyInitiatives(navigation)} />;
  }
  if (!draft) {
    return (
      <Screen leading="close" title={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (initiative && !isEditable(initiative.status) && !draft.isDirty && !submission.isPending) {
    return (
      <Screen leading="close" title={title}>
        <EmptyState
          icon="lock-outline"
          title={t('drafts.locked.title')}
          message={t('drafts.locked.message')}
          action={{
            label: t('drafts.showMine'),
            onPress: () => showMyInitiatives(navigation),
          }}
        />
      </Screen>
    );
  }
  return <DraftWizard title={title} editor={editor} isNew={isNew} />;
}

/** Params: `draftId`, the draft or rejected initiative to edit. Without it, a new one is started. */
export function DraftWizardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const areDraftsRestored = useAreDraftsRestored();
  // The id outlives the session, so an author whose token expires continues with the same draft.
  const [newId] = useState(() => randomUUID());
  const draftId = route.params?.draftId;
  const initiativeId = draftId ?? newId;
  const title = t(draftId ? 'drafts.editTitle' : 'drafts.newTitle');

  if (!areDraftsRestored) {
    return (
      <Screen leading="close" title={title}>
        {isSignedIn ? (
          <DetailSkeleton />
        ) : (
          <SignedOutState
            icon="lightbulb-on-outline"
            title={t('drafts.signedOut.title')}
            message={t('drafts.signedOut.message')}
          />
        )}
      </Screen>
    );
  }
  return (
    <DraftEditor
      key={initiativeId}
      navigation={navigation}
      title={title}
      initiativeId={initiativeId}
      isNew={!draftId}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Footnote,
  InitiativeMeta,
  InitiativeTimeline,
  SignatureProgress,
  Touchable,
} from '../../components';
import { OPEN_STATUSES } from '../../constants/initiatives';
import { SPACING } from '../../constants/theme';
import { useScaledLineCount } from '../../hooks/useFontScale';
import { formatDate } from '../../utils/format';
import { DraftActions } from './DraftActions';
import { DraftNotices } from './DraftNotices';
import { isEditable } from './draftRules';
import { getSaveState } from './localDraft';
import { RemarkNotice } from './RemarkNotice';

function PublishedCard({ initiative, onPress }) {
  const { t } = useTranslation();
  const isCounting = OPEN_STATUSES.includes(initiative.status);

  return (
    <Card onPress={onPress}>
      <InitiativeMeta
        initiative={initiative}
        detail={
          !isCounting && t('initiative.signatureCount', { count: initiative.signature_count })
        }
      />
      <AppText variant="cardTitle">{initiative.title}</AppText>
      {isCounting ? (
        <SignatureProgress initiative={initiative} />
      ) : (
        <InitiativeTimeline initiative={initiative} compact />
      )}
    </Card>
  );
}

function UnpublishedCard({ initiative, onPress }) {
  const { t } = useTranslation();
  const titleLineCount = useScaledLineCount(4);
  const { status, localDraft } = initiative;
  const title = initiative.title.trim();
  const date = formatDate(initiative.updated_at);

  return (
    <Card>
      <Touchable onPress={onPress} style={styles.summary}>
        <InitiativeMeta initiative={{ ...initiative, topic: null }} />
        <AppText
          variant="cardTitle"
          color={title ? 'text' : 'textSecondary'}
          numberOfLines={titleLineCount}
        >
          {title || t('drafts.untitled')}
        </AppText>
        {status === 'draft' && !localDraft?.isDirty && (
          <Footnote icon="cloud-check-outline">{t('drafts.editedOn', { date })}</Footnote>
        )}
        {localDraft?.isDirty && (
          <Footnote icon="cellphone">{t(`drafts.saveState.${getSaveState(localDraft)}`)}</Footnote>
        )}
        {status === 'in_review' && (
          <Footnote icon="clock-outline">{t('drafts.waitingSince', { date })}</Footnote>
        )}
        <RemarkNotice initiative={initiative} />
      </Touchable>
      {localDraft && <DraftNotices draft={localDraft} />}
      {isEditable(status) && <DraftActions initiative={initiative} compact />}
    </Card>
  );
}

/** One of the author's initiatives, as `mergeDrafts` returns it. A draft opens in the wizard. */
export function MyInitiativeCard({ initiative }) {
  const navigation = useNavigation();
  const StatusCard = initiative.published_at ? PublishedCard : UnpublishedCard;

  function handlePress() {
    if (initiative.status === 'draft') {
      navigation.navigate('DraftWizard', { draftId: initiative.id });
    } else {
      navigation.navigate('MyInitiativeDetail', { initiativeId: initiative.id });
    }
  }

  return <StatusCard initiative={initiative} onPress={handlePress} />;
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.MD },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  AppText,
  Badge,
  Button,
  Footnote,
  InitiativeHeading,
  InitiativeProgress,
  InitiativeText,
  ListRow,
  RowGroup,
} from '../../components';
import { RADIUS, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useCurrentUser } from '../../stores/sessionStore';
import { normalizeText } from '../../utils/text';
import { DisplayNameSheet } from './DisplayNameSheet';
import { TEXT_FIELDS } from './draftRules';
import { DraftTextField } from './DraftTextField';
import { useThreshold } from './useThreshold';

const EDITABLE_STEPS = ['target', ...TEXT_FIELDS];

function PagePreview({ content, authorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const threshold = useThreshold(content);
  const initiative = {
    ...content,
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, normalizeText(content[field])])),
    author_display_name: authorName,
    signature_count: 0,
    threshold,
  };

  return (
    <View style={[styles.page, { borderColor: colors.outline }]}>
      <InitiativeHeading
        initiative={initiative}
        badge={<Badge label={t('drafts.previewBadge')} />}
      />
      {threshold && <InitiativeProgress initiative={initiative} />}
      <InitiativeText initiative={initiative} />
    </View>
  );
}

/** The initiative as signers will see it, with the public name and the reply to the moderator. */
export function PreviewStep({ editor, onEditStep }) {
  const { t } = useTranslation();
  const { draft, initiative, editReply } = editor;
  const displayName = useCurrentUser().display_name;
  const isLargeText = useIsLargeText();
  const [isNameSheetVisible, setIsNameSheetVisible] = useState(false);

  return (
    <>
      <View style={styles.editButtons}>
        {EDITABLE_STEPS.map((step) => (
          <Button
            variant="outline"
            compact
            key={step}
            icon="pencil-outline"
            label={t(`drafts.steps.${step}.name`)}
            aria-label={t('drafts.editStep', { name: t(`drafts.steps.${step}.name`) })}
            onPress={() => onEditStep(step)}
            style={[styles.editButton, { flexBasis: isLargeText ? '100%' : '40%' }]}
          />
        ))}
      </View>
      <RowGroup>
        <ListRow
          icon="account-eye-outline"
          tone="info"
          title={displayName}
          subtitle={t('drafts.displayName.publicNote')}
          detail={<AppText variant="label">{t('drafts.displayName.change')}</AppText>}
          onPress={() => setIsNameSheetVisible(true)}
        />
      </RowGroup>
      {(initiative?.status === 'rejected' || draft.reply !== '') && (
        <DraftTextField
          field="reply"
          label={t('drafts.reply.label')}
          placeholder={t('drafts.reply.placeholder')}
          hint={t('drafts.reply.hint')}
          value={draft.reply}
          onChangeText={editReply}
          style={styles.reply}
        />
      )}
      <PagePreview content={draft.content} authorName={displayName} />
      <Footnote icon="lock-outline">{t('drafts.steps.preview.finalNote')}</Footnote>
      <DisplayNameSheet
        visible={isNameSheetVisible}
        onDismiss={() => setIsNameSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  editButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.SM },
  editButton: { flexGrow: 1 },
  page: { gap: SPACING.MD, padding: SPACING.LG, borderWidth: 1.5, borderRadius: RADIUS.HERO },
  reply: { minHeight: 100 },
});

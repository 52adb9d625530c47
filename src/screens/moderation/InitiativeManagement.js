import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconButton,
  InitiativeHeading,
  InitiativeProgress,
  InitiativeText,
  InitiativeTimelineCard,
  ListRow,
  Notice,
  OnlineButton,
  RowGroup,
  Screen,
} from '../../components';
import { HandoverDocuments } from './HandoverDocuments';
import { listFormNames } from './moderationRules';

/** The forms that open from a row. The next step of the state flow opens from the footer instead. */
const ROW_PROPS_BY_FORM_NAME = {
  extension: { icon: 'calendar-arrow-right' },
  removal: { icon: 'eye-off-outline', destructive: true },
};

/** The moderation screen of a published initiative: its progress and the actions of its status. */
export function InitiativeManagement({ initiative, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formNames = listFormNames(initiative);
  const rowFormNames = formNames.filter((formName) => formName in ROW_PROPS_BY_FORM_NAME);
  const nextStepName = formNames.find((formName) => !rowFormNames.includes(formName));
  const initiativeId = initiative.id;
  const openForm = (formName) => navigation.navigate('ModerationForm', { initiativeId, formName });

  return (
    <Screen
      title={t('moderation.title')}
      actions={
        <IconButton
          icon="eye-outline"
          label={t('moderation.openPublicPage')}
          onPress={() => navigation.navigate('InitiativeDetail', { initiativeId })}
        />
      }
      footer={
        nextStepName && (
          <OnlineButton
            label={t(`moderation.${nextStepName}.title`)}
            onPress={() => openForm(nextStepName)}
          />
        )
      }
      onRefresh={onRefresh}
    >
      <InitiativeHeading initiative={initiative} />
      {initiative.is_own && <Notice tone="warning" message={t('moderation.ownInitiative')} />}
      {initiative.status !== 'removed' && <InitiativeProgress initiative={initiative} />}
      {initiative.status === 'submitted' && !initiative.is_own && (
        <HandoverDocuments initiative={initiative} />
      )}
      {rowFormNames.length > 0 && (
        <RowGroup>
          {rowFormNames.map((formName) => (
            <ListRow
              key={formName}
              title={t(`moderation.${formName}.title`)}
              subtitle={t(`moderation.${formName}.summary`)}
              onPress={() => openForm(formName)}
              {...ROW_PROPS_BY_FORM_NAME[formName]}
            />
          ))}
        </RowGroup>
      )}
      <InitiativeTimelineCard initiative={initiative} />
      <Card>
        <InitiativeText initiative={initiative} />
      </Card>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Celebration, Screen, Timeline } from '../../components';

const STEP_STATES = { sent: 'done', review: 'pending', collection: 'pending' };

/** Confirms that an initiative was sent for review, and says what follows. */
export function SubmissionSuccess({ onDone }) {
  const { t } = useTranslation();
  const steps = Object.entries(STEP_STATES).map(([name, state]) => ({
    label: t(`drafts.success.${name}`),
    note: t(`drafts.success.${name}Note`),
    state,
  }));

  return (
    <Screen leading="none" footer={<Button label={t('drafts.showMine')} onPress={onDone} />}>
      <Celebration title={t('drafts.success.title')} message={t('drafts.success.message')} />
      <Card>
        <AppText variant="cardTitle" role="heading">
          {t('drafts.success.nextSteps')}
        </AppText>
        <Timeline steps={steps} />
      </Card>
    </Screen>
  );
}

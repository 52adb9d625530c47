import { useTranslation } from 'react-i18next';

import { AppText, Card, Timeline } from '../../components';
import { formatDate } from '../../utils/format';

/** An initiative's `review_history`, with its remarks and replies. It renders nothing for an empty array. */
export function ReviewHistory({ events }) {
  const { t } = useTranslation();

  if (events.length === 0) {
    return null;
  }
  const steps = events.map((event, index) => {
    const isRejection = event.kind === 'rejected';
    const submissionName = index === 0 ? 'submitted' : 'resubmitted';
    return {
      label: t(`drafts.history.${isRejection ? 'rejected' : submissionName}`),
      detail: formatDate(event.occurred_at),
      note: event.note,
      state: isRejection ? 'stopped' : 'done',
    };
  });

  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {t('drafts.history.title')}
      </AppText>
      <Timeline steps={steps} />
    </Card>
  );
}

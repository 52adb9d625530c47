import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { InitiativeTimeline } from './InitiativeTimeline';

/** An `InitiativeTimeline` in a card with its heading. */
export function InitiativeTimelineCard(timelineProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText variant="cardTitle" role="heading">
        {t('timeline.title')}
      </AppText>
      <InitiativeTimeline {...timelineProps} />
    </Card>
  );
}

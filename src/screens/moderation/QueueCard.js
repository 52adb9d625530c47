import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, Footnote, InitiativeMeta } from '../../components';
import { useWaitingText } from './useWaitingText';

function QueueBadge({ item }) {
  const { t } = useTranslation();

  if (item.is_own) {
    return <Badge label={t('moderation.queue.own')} />;
  }
  if (item.status === 'in_review' && item.is_resubmission) {
    return <Badge tone="warning" label={t('moderation.queue.resubmitted')} />;
  }
  return null;
}

/** A `QueueItem`. Pressing it opens the initiative's moderation. */
export function QueueCard({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waitingText = useWaitingText(item.waiting_since);
  const countText =
    item.status !== 'in_review' && t('initiative.signatureCount', { count: item.signature_count });

  return (
    <Card onPress={() => navigation.navigate('ModerationInitiative', { initiativeId: item.id })}>
      <InitiativeMeta initiative={item} detail={countText} badge={<QueueBadge item={item} />} />
      <AppText variant="cardTitle">{item.title}</AppText>
      <Footnote icon="clock-outline">{waitingText}</Footnote>
    </Card>
  );
}

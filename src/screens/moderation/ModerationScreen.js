import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQueue, useQueueCounts } from '../../api/moderation';
import { EmptyState, IconButton, QueryList, Screen, SegmentedControl } from '../../components';
import { SPACING } from '../../constants/theme';
import { formatNumber } from '../../utils/format';
import { QueueCard } from './QueueCard';
import { StaffTools } from './StaffTools';

const QUEUE_STATUSES = ['in_review', 'threshold_reached', 'submitted'];

export function ModerationScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('in_review');
  const countsQuery = useQueueCounts();
  const queueQuery = useQueue(status);

  function refetchScreen() {
    countsQuery.refetch();
    return queueQuery.refetch();
  }

  const segments = QUEUE_STATUSES.map((value) => {
    const name = t(`moderation.queue.${value}.name`);
    const count = countsQuery.data?.[value];
    return { value, label: count > 0 ? `${name} · ${formatNumber(count)}` : name };
  });

  return (
    <Screen
      title={t('moderation.title')}
      scrollable={false}
      actions={
        <IconButton
          icon="magnify"
          label={t('moderation.search.title')}
          onPress={() => navigation.navigate('ModerationSearch')}
        />
      }
    >
      <QueryList
        query={{ ...queueQuery, refetch: refetchScreen }}
        renderItem={({ item }) => <QueueCard item={item} />}
        header={
          <View style={styles.header}>
            <StaffTools />
            <SegmentedControl options={segments} value={status} onChange={setStatus} />
          </View>
        }
        empty={
          <EmptyState
            icon="check"
            title={t(`moderation.queue.${status}.emptyTitle`)}
            message={t(`moderation.queue.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.LG },
});

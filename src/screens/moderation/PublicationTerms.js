import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet, RowGroup } from '../../components';
import { TOPIC_ICONS } from '../../constants/initiatives';
import { listTopicOptions } from '../../utils/initiatives';
import { DateRow } from './DateRow';
import { addToDate, DEFAULT_COLLECTION_MONTHS, MAX_COLLECTION_MONTHS } from './moderationRules';

const PRESET_MONTH_COUNTS = [3, 6, DEFAULT_COLLECTION_MONTHS];

/** The rows in which a moderator chooses the `{topic, deadlineDate}` of an approval. */
export function PublicationTerms({ terms, today, onChange }) {
  const { t } = useTranslation();
  const [isTopicSheetVisible, setIsTopicSheetVisible] = useState(false);

  return (
    <>
      <RowGroup title={t('moderation.review.terms')}>
        <ListRow
          icon={TOPIC_ICONS[terms.topic]}
          tone={terms.topic}
          title={t('moderation.review.topic')}
          subtitle={t(`topic.${terms.topic}`)}
          onPress={() => setIsTopicSheetVisible(true)}
        />
        <DateRow
          title={t('moderation.review.deadline')}
          date={terms.deadlineDate}
          minDate={today}
          maxDate={addToDate(today, MAX_COLLECTION_MONTHS, 'month')}
          presets={PRESET_MONTH_COUNTS.map((count) => ({
            label: t('moderation.date.months', { count }),
            date: addToDate(today, count, 'month'),
          }))}
          onChange={(deadlineDate) => onChange({ ...terms, deadlineDate })}
        />
      </RowGroup>
      <OptionSheet
        visible={isTopicSheetVisible}
        title={t('moderation.review.topic')}
        options={listTopicOptions()}
        value={terms.topic}
        onSelect={(topic) => onChange({ ...terms, topic })}
        onDismiss={() => setIsTopicSheetVisible(false)}
      />
    </>
  );
}

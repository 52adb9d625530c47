import { useTranslation } from 'react-i18next';

import { AppText, ListRow, RowGroup } from '../../components';
import { TOPIC_ICONS } from '../../constants/initiatives';
import { formatLongDate } from '../../utils/format';
import { NewsCover } from './NewsCover';

/** A whole news item, on its detail screen and in the composer's preview. */
export function NewsArticle({ item, onInitiativePress }) {
  const { t } = useTranslation();

  return (
    <>
      <NewsCover item={item} />
      <AppText variant="caption" color="textSecondary">
        {formatLongDate(item.published_at)}
      </AppText>
      <AppText variant="heading" role="heading">
        {item.title}
      </AppText>
      <AppText selectable>{item.body}</AppText>
      {item.initiative_id && (
        <RowGroup title={t('news.relatedInitiative')}>
          <ListRow
            icon={TOPIC_ICONS[item.initiative_topic]}
            tone={item.initiative_topic}
            title={item.initiative_title}
            onPress={onInitiativePress}
          />
        </RowGroup>
      )}
    </>
  );
}

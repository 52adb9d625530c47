import { useTranslation } from 'react-i18next';

import { useNewsList } from '../../api/news';
import { getItems } from '../../api/pagination';
import { Button, SectionLabel } from '../../components';
import { NewsCard } from './NewsCards';

const PAGE_SIZE = 3;

/** The news that links to an initiative. It renders nothing until there is some. */
export function InitiativeNewsSection({ initiativeId }) {
  const { t } = useTranslation();
  const newsQuery = useNewsList({ initiative_id: initiativeId, limit: PAGE_SIZE });
  const items = getItems(newsQuery.data);

  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('news.ofInitiative')}</SectionLabel>
      {items.map((item) => (
        <NewsCard key={item.id} item={item} />
      ))}
      {newsQuery.hasNextPage && (
        <Button
          variant="text"
          label={t('news.showOlder')}
          loading={newsQuery.isFetchingNextPage}
          onPress={() => newsQuery.fetchNextPage()}
        />
      )}
    </>
  );
}

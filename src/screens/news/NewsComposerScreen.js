import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useNewsItem } from '../../api/news';
import { QueryFallback, Screen } from '../../components';
import { NewsComposer } from './NewsComposer';

/** The id is made here, so that a retry after a lost response publishes the item once. */
function createEmptyItem() {
  return {
    id: randomUUID(),
    title: '',
    body: '',
    image_id: null,
    image_url: null,
    initiative_id: null,
    initiative_title: null,
    initiative_topic: null,
    published_at: new Date().toISOString(),
  };
}

function NewItemComposer() {
  const [emptyItem] = useState(createEmptyItem);
  return <NewsComposer initialItem={emptyItem} isPublished={false} />;
}

function PublishedItemComposer({ newsId }) {
  const itemQuery = useNewsItem(newsId);

  return itemQuery.data ? (
    <NewsComposer initialItem={itemQuery.data} isPublished />
  ) : (
    <Screen leading="close">
      <QueryFallback query={itemQuery} />
    </Screen>
  );
}

export function NewsComposerScreen({ route }) {
  const newsId = route.params?.newsId;
  return newsId ? <PublishedItemComposer newsId={newsId} /> : <NewItemComposer />;
}

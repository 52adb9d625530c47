import { randomUUID } from 'node:crypto';

import { createNotFoundRefusal, createPage } from '../responses';

export default function registerNews(api) {
  const all = [];

  const getImageUrl = (imageId) => imageId && `https://rosini.example/news/images/${imageId}`;

  function create(fields) {
    const item = {
      id: randomUUID(),
      title: 'Committee backs a deposit on batteries',
      body: 'The committee heard the author and moved the proposal on.',
      image_id: null,
      initiative_id: null,
      published_at: '2027-01-08T10:00:00Z',
      ...fields,
    };
    all.unshift(item);
    return item;
  }

  function toResponse(item) {
    const initiative = api.initiatives.all.find(({ id }) => id === item.initiative_id);
    return {
      ...item,
      image_url: getImageUrl(item.image_id),
      initiative_title: initiative?.title ?? null,
      initiative_topic: initiative?.topic ?? null,
    };
  }

  const find = (newsId) => all.find(({ id }) => id === newsId);

  api.handle('listNews', ({ query }) => {
    const items = all.filter(
      (item) => !query.initiative_id || item.initiative_id === query.initiative_id,
    );
    return createPage(items.map(toResponse), query);
  });

  api.handle('getNewsItem', ({ params }) =>
    find(params.id) ? toResponse(find(params.id)) : createNotFoundRefusal(),
  );

  api.handle('publishNewsItem', ({ body }) => toResponse(find(body.id) ?? create(body)));

  api.handle('updateNewsItem', ({ params, body }) =>
    toResponse(Object.assign(find(params.id), body)),
  );

  api.handle('deleteNewsItem', ({ params }) => {
    all.splice(all.indexOf(find(params.id)), 1);
  });

  api.handle('uploadNewsImage', () => {
    const imageId = randomUUID();
    return { image_id: imageId, image_url: getImageUrl(imageId) };
  });

  return { all, create };
}

import { createPage } from '../responses';

export default function registerFollows(api) {
  let follows = [];

  const matches = (user, initiative) => (follow) =>
    follow.user === user && follow.initiative === initiative;

  const exists = (user, initiative) => follows.some(matches(user, initiative));

  function create(user, initiative) {
    if (!exists(user, initiative)) follows.unshift({ user, initiative });
  }

  api.handle('followInitiative', ({ user, params }) => {
    create(user, api.initiatives.findPublished(params.id));
  });

  api.handle('unfollowInitiative', ({ user, params }) => {
    const isRemoved = matches(user, api.initiatives.findPublished(params.id));
    follows = follows.filter((follow) => !isRemoved(follow));
  });

  api.handle('listFollowedInitiatives', ({ user, query }) => {
    const initiatives = follows
      .filter((follow) => follow.user === user)
      .map((follow) => api.initiatives.toSummary(follow.initiative));
    return createPage(initiatives, query);
  });

  return { create, exists };
}

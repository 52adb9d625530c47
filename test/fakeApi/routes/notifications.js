import { randomUUID } from 'node:crypto';

import { createNotFoundRefusal, createPage } from '../responses';

export default function registerNotifications(api) {
  const inboxes = new Map();
  /** Maps a device token to `{user, platform, sessionToken}`. */
  const pushTokens = new Map();

  function getInbox(user) {
    return inboxes.get(user.id) ?? [];
  }

  /** Adds an unread notification to the top of the user's inbox. */
  function create(user, fields = {}) {
    const notification = {
      id: randomUUID(),
      kind: 'threshold_reached',
      subject_id: randomUUID(),
      title: 'A deposit on single-use batteries',
      note: null,
      is_author: false,
      is_unread: true,
      created_at: new Date().toISOString(),
      ...fields,
    };
    inboxes.set(user.id, [notification, ...getInbox(user)]);
    return notification;
  }

  /** Returns the registration of a device token, unless its session has signed out. */
  function findPushToken(token) {
    const registration = pushTokens.get(token);
    return api.users.findByToken(registration?.sessionToken) && registration;
  }

  api.handle('listNotifications', ({ user, query }) => createPage(getInbox(user), query));
  api.handle(
    'getNotification',
    ({ user, params }) =>
      getInbox(user).find(({ id }) => id === params.id) ?? createNotFoundRefusal(),
  );
  api.handle('markNotificationsRead', ({ user, body }) => {
    for (const notification of getInbox(user)) {
      notification.is_unread &&= notification.created_at > body.read_at;
    }
  });
  api.handle('registerPushToken', ({ user, token, body }) => {
    pushTokens.set(body.token, { user, platform: body.platform, sessionToken: token });
  });
  api.handle('resendEmailConfirmation', () => {});

  return { create, findPushToken };
}

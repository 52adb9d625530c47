import { randomUUID } from 'node:crypto';

const SIGNING_WINDOW_MS = 10 * 60_000;

export default function registerUsers(api) {
  const usersByToken = new Map();

  /** Adds a user who has just identified, and returns the record that the API serves. */
  function create(fields = {}) {
    const user = {
      id: randomUUID(),
      full_name: 'Anna Bērziņa',
      birth_date: '1990-04-12',
      display_name: 'Anna B.',
      email: null,
      email_confirmed_at: null,
      notification_preferences: {
        new_initiatives: true,
        my_signatures: true,
        my_initiatives: true,
        news: true,
      },
      role: 'citizen',
      language: 'en',
      id_method: 'bank_1',
      deletion_requested_at: null,
      deletion_due_at: null,
    };
    openSigningWindow(user);
    return Object.assign(user, fields);
  }

  function createToken(user) {
    const token = randomUUID();
    usersByToken.set(token, user);
    return token;
  }

  function openSigningWindow(user) {
    user.identified_at = new Date().toISOString();
    user.signing_window_ends_at = new Date(Date.now() + SIGNING_WINDOW_MS).toISOString();
  }

  function expireSigningWindow(user) {
    user.identified_at = new Date(Date.now() - SIGNING_WINDOW_MS).toISOString();
    user.signing_window_ends_at = new Date().toISOString();
  }

  api.handle('getCurrentUser', ({ user }) => user);
  api.handle('deleteSession', ({ token }) => {
    usersByToken.delete(token);
  });

  return {
    create,
    createToken,
    openSigningWindow,
    expireSigningWindow,
    hasOpenSigningWindow: (user) => new Date(user.signing_window_ends_at) > new Date(),
    findByToken: (token) => usersByToken.get(token),
    revokeTokens: () => usersByToken.clear(),
  };
}

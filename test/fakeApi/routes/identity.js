import { createHash, randomUUID } from 'node:crypto';

import { createRefusal } from '../responses';

const SESSION_LIFETIME_MS = 10 * 60_000;

export default function registerIdentity(api) {
  const sessions = [];

  const findSession = (providerUrl) =>
    sessions.find((session) => session.provider_url === providerUrl);

  /** Identifies `user` on the provider's page, and returns the link back to the app. */
  function confirm(providerUrl, user) {
    const session = findSession(providerUrl);
    Object.assign(session, { user, authorization_code: randomUUID() });
    return `${session.return_url}?authorization_code=${session.authorization_code}`;
  }

  /** Returns the link back to the app for `cancelled`, `failed` or `session_expired`. */
  function fail(providerUrl, error) {
    return `${findSession(providerUrl).return_url}?error=${error}`;
  }

  api.handle('createIdentitySession', ({ body }) => {
    const id = randomUUID();
    const session = {
      id,
      provider_url: `${api.url}/provider/${id}`,
      expires_at: new Date(Date.now() + SESSION_LIFETIME_MS).toISOString(),
    };
    sessions.push({ ...session, ...body });
    return session;
  });

  api.handle('exchangeAuthorizationCode', ({ params, body }) => {
    const session = sessions.find(({ id }) => id === params.id);
    const codeChallenge = createHash('sha256').update(body.code_verifier).digest('base64url');
    if (
      session?.authorization_code !== body.authorization_code ||
      session.code_challenge !== codeChallenge
    ) {
      return createRefusal(403, 'identification_failed', 'Identification failed.');
    }

    const { user } = session;
    session.authorization_code = null;
    user.id_method = session.method;
    api.users.openSigningWindow(user);
    return { token: api.users.createToken(user), user };
  });

  return { sessions, confirm, fail };
}

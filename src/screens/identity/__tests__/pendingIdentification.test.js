import { secureStorage } from '../../../services/secureStorage';
import { claimPendingIdentification, savePendingIdentification } from '../pendingIdentification';

const PENDING = { sessionId: 'session-1', codeVerifier: 'verifier-1' };

beforeEach(() => savePendingIdentification(secureStorage, PENDING));

test('only one of two concurrent claims succeeds', async () => {
  const claims = await Promise.all([
    claimPendingIdentification(secureStorage),
    claimPendingIdentification(secureStorage),
  ]);

  expect(claims).toEqual([PENDING, null]);
});

test('a later claim finds nothing', async () => {
  await claimPendingIdentification(secureStorage);

  expect(await claimPendingIdentification(secureStorage)).toBeNull();
});

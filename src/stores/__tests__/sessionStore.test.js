import { secureStorage } from '../../services/secureStorage';
import {
  endSession,
  persistSession,
  restoreSession,
  startSession,
  updateSessionUser,
  useSessionStore,
} from '../sessionStore';

const SESSION = { token: 'token-1', user: { id: 'user-1', display_name: 'Anna B.' } };

beforeEach(() => endSession());

test('restores the session that an earlier run stored', async () => {
  const stopPersisting = persistSession(secureStorage);
  startSession(SESSION);
  stopPersisting();
  endSession();

  await restoreSession(secureStorage);

  expect(useSessionStore.getState()).toEqual(SESSION);
});

test('removes the stored token when the session ends', async () => {
  const stopPersisting = persistSession(secureStorage);
  startSession(SESSION);

  endSession();

  stopPersisting();
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('starts signed out when secure storage is unreadable', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  startSession(SESSION);

  await restoreSession({ getItem: () => Promise.reject(new Error('keychain is locked')) });

  expect(useSessionStore.getState().token).toBeNull();
  warn.mockRestore();
});

test('updates the profile of the signed-in user', () => {
  startSession(SESSION);

  updateSessionUser({ id: 'user-1', display_name: 'Anna' });

  expect(useSessionStore.getState().user.display_name).toBe('Anna');
});

test('ignores a profile that arrives after sign-out', () => {
  updateSessionUser(SESSION.user);

  expect(useSessionStore.getState().user).toBeNull();
});

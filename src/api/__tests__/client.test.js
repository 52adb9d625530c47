import { AxiosError, CanceledError } from 'axios';

import i18n from '../../i18n';
import { endSession, startSession, useSessionStore } from '../../stores/sessionStore';
import { apiClient, fetchFile } from '../client';

const USER = { id: 'user-1' };
const UNAUTHENTICATED = { code: 'unauthenticated', message: 'Identify to continue.' };

async function captureRequest(options) {
  const response = await apiClient.get('/me', {
    ...options,
    adapter: async (config) => ({ config }),
  });
  return response.config;
}

/** Sends a request that fails with the axios error `code`, or with `response`. Returns the error. */
function sendFailingRequest({ code, response }) {
  const adapter = async (config) => {
    throw new AxiosError('Request failed', code, config, {}, response);
  };
  return apiClient.get('/me', { adapter }).catch((error) => error);
}

beforeEach(async () => {
  startSession({ token: 'token-1', user: USER });
  await i18n.changeLanguage('en');
});

afterEach(() => endSession());

test('sends the bearer token', async () => {
  expect((await captureRequest()).headers.Authorization).toBe('Bearer token-1');
});

test('sends no token with an anonymous request', async () => {
  expect((await captureRequest({ anonymous: true })).headers.Authorization).toBeUndefined();
});

test("asks for the app's language", async () => {
  await i18n.changeLanguage('lv');

  expect((await captureRequest()).headers['Accept-Language']).toBe('lv');
});

test('times out after 15 seconds', async () => {
  expect((await captureRequest()).timeout).toBe(15_000);
});

test("rejects with the refusal's code, message and fields", async () => {
  const refusal = { code: 'invalid', message: 'Check the form.', fields: { title: 'Too short' } };

  const error = await sendFailingRequest({ response: { status: 422, data: refusal } });

  expect(error).toMatchObject({ ...refusal, status: 422 });
});

test.each([
  ['timeout', { code: 'ECONNABORTED' }],
  ['network', { code: 'ERR_NETWORK' }],
  ['unexpected', { response: { status: 502, data: '<html>Bad Gateway</html>' } }],
])('rejects with the code %s and a translated message', async (code, failure) => {
  expect(await sendFailingRequest(failure)).toMatchObject({
    code,
    message: i18n.t(`errors.${code}`),
  });
});

test('ends the session when its token is refused', async () => {
  await sendFailingRequest({ response: { status: 401, data: UNAUTHENTICATED } });

  expect(useSessionStore.getState().token).toBeNull();
});

test('keeps a newer session when an earlier token is refused', async () => {
  const request = sendFailingRequest({ response: { status: 401, data: UNAUTHENTICATED } });
  startSession({ token: 'token-2', user: USER });

  await request;

  expect(useSessionStore.getState().token).toBe('token-2');
});

describe('fetchFile', () => {
  /** Starts a download that the test drives. `result` resolves to the bytes or to the error. */
  function startDownload() {
    const download = {};
    const adapter = (config) =>
      new Promise((resolve, reject) => {
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
        download.reportProgress = config.onDownloadProgress;
        download.finish = (bytes) => resolve({ status: 200, headers: {}, data: bytes.buffer });
      });
    download.result = fetchFile('/me/export', { adapter }).catch((error) => error);
    return download;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('times out after 15 seconds without progress', async () => {
    const download = startDownload();

    jest.advanceTimersByTime(15_000);

    expect(await download.result).toMatchObject({
      code: 'timeout',
      message: i18n.t('errors.timeout'),
    });
  });

  test('continues past 15 seconds while data arrives', async () => {
    const download = startDownload();

    jest.advanceTimersByTime(14_000);
    download.reportProgress();
    jest.advanceTimersByTime(14_000);
    download.finish(Uint8Array.of(1, 2));

    expect(await download.result).toEqual(Uint8Array.of(1, 2));
  });
});

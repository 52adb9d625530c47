import { AxiosError, create as createAxios, isCancel } from 'axios';

import i18n from '../i18n';
import { endSession, useSessionStore } from '../stores/sessionStore';
import { showSnackbar } from '../stores/snackbarStore';
import { toApiError } from './ApiError';
import { checkConnectivity } from './connectivity';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/**
 * The app's HTTP client. A call rejects with an `ApiError`.
 * The request option `anonymous: true` sends the request without the bearer token.
 */
export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

function getRequestHeaders({ anonymous = false } = {}) {
  const { token } = useSessionStore.getState();
  return {
    'Accept-Language': i18n.language,
    ...(token && !anonymous && { Authorization: `Bearer ${token}` }),
  };
}

/** Sends a GET request and resolves to the response body. */
export async function fetchJson(path, options) {
  const response = await apiClient.get(path, options);
  return response.data;
}

/** Decodes the JSON of a refusal, which arrives as bytes like the file that was requested. */
function decodeFileResponse(buffer, headers, status) {
  const bytes = new Uint8Array(buffer);
  const isRefusal = status >= 400 && headers.hasContentType('application/json');
  return isRefusal ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}

/**
 * Sends a GET request and resolves to the response body as a `Uint8Array`. A large file can take
 * minutes, so the timeout limits the time without progress and not the whole request.
 */
export async function fetchFile(path, options) {
  const controller = new AbortController();
  let stallTimer;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartStallTimer();
  try {
    const response = await apiClient.get(path, {
      responseType: 'arraybuffer',
      transformResponse: decodeFileResponse,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: restartStallTimer,
      ...options,
    });
    return response.data;
  } catch (error) {
    if (isCancel(error)) {
      return handleResponseError(new AxiosError('Download stalled', AxiosError.ETIMEDOUT));
    }
    throw error;
  } finally {
    clearTimeout(stallTimer);
  }
}

function usesCurrentToken(request) {
  const { Authorization } = getRequestHeaders();
  return Authorization !== undefined && request.headers.Authorization === Authorization;
}

function handleResponseError(axiosError) {
  if (isCancel(axiosError)) {
    throw axiosError;
  }
  const error = toApiError(axiosError);
  if (error.status === null || GATEWAY_STATUSES.includes(error.status)) {
    checkConnectivity();
  }
  // A late refusal of an earlier token must not end the session that replaced it.
  if (error.code === 'unauthenticated' && usesCurrentToken(axiosError.config)) {
    endSession();
    showSnackbar(i18n.t('errors.signedOut'));
  }
  throw error;
}

apiClient.interceptors.request.use(
  (request) => {
    request.headers.set(getRequestHeaders({ anonymous: request.anonymous }), false);
    return request;
  },
  null,
  // The request then carries the token of the session in which it was made.
  { synchronous: true },
);

apiClient.interceptors.response.use(null, handleResponseError);

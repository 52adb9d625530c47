import { create as createAxios, isCancel } from 'axios';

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

/** Returns the language and authorization headers, for downloads that bypass `apiClient`. */
export function getRequestHeaders({ anonymous = false } = {}) {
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

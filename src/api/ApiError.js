import i18n from '../i18n';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** The error that every failed API call rejects with. `message` is in the user's language. */
export class ApiError extends Error {
  /**
   * @param {object} properties
   * @param {string} properties.code The server's refusal code, or `network`, `timeout` or `unexpected`.
   * @param {string} properties.message
   * @param {number | null} [properties.status] The HTTP status, or null if no response arrived.
   * @param {object} [properties.body] The whole refusal, for members such as `signed_at`.
   */
  constructor({ code, message, status = null, body = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.body = body;
    this.fields = body.fields ?? {};
  }
}

/** Converts an axios error. A response that is not a refusal, such as a proxy's page, is `unexpected`. */
export function toApiError({ response, code: axiosCode }) {
  if (!response) {
    const code = TIMEOUT_CODES.includes(axiosCode) ? 'timeout' : 'network';
    return new ApiError({ code, message: i18n.t(`errors.${code}`) });
  }
  const { status, data: body } = response;
  if (body?.code && body.message) {
    return new ApiError({ code: body.code, message: body.message, status, body });
  }
  return new ApiError({ code: 'unexpected', message: i18n.t('errors.unexpected'), status });
}

/** Returns text that is fit to show to the user for any thrown value. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
}

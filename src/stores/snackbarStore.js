import { create } from 'zustand';

import { getErrorMessage } from '../api/ApiError';
import i18n from '../i18n';

export const useSnackbarStore = create(() => ({
  id: 0,
  message: '',
  action: null,
  visible: false,
}));

/**
 * Shows a short message above the bottom bar, in place of any current one.
 *
 * @param {string} message
 * @param {{label: string, onPress: () => void}} [action]
 */
export function showSnackbar(message, action = null) {
  useSnackbarStore.setState(({ id }) => ({ id: id + 1, message, action, visible: true }));
}

/** Shows why a request failed, with Retry. The API client reports an expired token itself. */
export function showRetrySnackbar(error, onRetry) {
  if (error.code !== 'unauthenticated') {
    showSnackbar(getErrorMessage(error), { label: i18n.t('common.retry'), onPress: onRetry });
  }
}

export function hideSnackbar() {
  useSnackbarStore.setState({ visible: false });
}

import { create } from 'zustand';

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

export function hideSnackbar() {
  useSnackbarStore.setState({ visible: false });
}

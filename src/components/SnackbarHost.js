import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideSnackbar, useSnackbarStore } from '../stores/snackbarStore';

const DURATION_MS = 5000;

/** The height of the tab bar or of a footer with a button, which the snackbar must not cover. */
const BOTTOM_BAR_CLEARANCE = 96;

/** Renders the message of `showSnackbar`. It is mounted once, above the navigator. */
export function SnackbarHost() {
  const { id, message, action, visible } = useSnackbarStore();
  useAnnouncement(visible ? message : null);

  return (
    <Snackbar
      key={id}
      visible={visible}
      action={action ?? undefined}
      duration={DURATION_MS}
      onDismiss={hideSnackbar}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_BAR_CLEARANCE },
  snackbar: { marginHorizontal: SPACING.LG, borderRadius: RADIUS.CONTROL },
});

import { StyleSheet } from 'react-native';
import { Snackbar, Text, useTheme } from 'react-native-paper';

import { MAX_FOOTER_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { hideSnackbar, useSnackbarStore } from '../stores/snackbarStore';

const DURATION_MS = 5000;

/** The height of the tab bar or of a footer with a button, which the snackbar must not cover. */
const BOTTOM_BAR_CLEARANCE = 96;
const LARGE_TEXT_BOTTOM_BAR_CLEARANCE = 132;

/** Renders the message of `showSnackbar`. It is mounted once, above the navigator. */
export function SnackbarHost() {
  const { id, message, action, visible } = useSnackbarStore();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(visible ? message : null);

  return (
    <Snackbar
      key={id}
      visible={visible}
      action={action ? { ...action, maxFontSizeMultiplier: MAX_FOOTER_FONT_SCALE } : undefined}
      duration={DURATION_MS}
      onDismiss={hideSnackbar}
      wrapperStyle={{
        bottom: isLargeText ? LARGE_TEXT_BOTTOM_BAR_CLEARANCE : BOTTOM_BAR_CLEARANCE,
      }}
      style={[styles.snackbar, isLargeText && styles.wrappedSnackbar]}
      contentStyle={isLargeText && styles.wideContent}
    >
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
        style={{ color: colors.onFill }}
      >
        {message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACING.LG, borderRadius: RADIUS.CONTROL },
  wrappedSnackbar: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  // `minWidth` moves the action to the next line.
  wideContent: { minWidth: '80%' },
});

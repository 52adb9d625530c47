import { StyleSheet } from 'react-native';

import { SHADOWS } from '../constants/colors';
import { MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING } from '../constants/theme';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { Button } from './Button';

/** The bottom padding that keeps the end of a list clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.BUTTON + 2 * SPACING.LG;

/** A primary button that floats in the bottom right corner of its parent. */
export function FloatingButton(buttonProps) {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Button style={styles.button} {...buttonProps} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.LG,
    bottom: SPACING.LG,
    maxWidth: '90%',
    borderRadius: RADIUS.CARD,
    boxShadow: SHADOWS.floating,
  },
});

import { use } from 'react';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TYPOGRAPHY } from '../constants/theme';
import { MaxFontScaleContext } from '../hooks/useFontScale';

const HEADING_VARIANTS = ['heading', 'title'];
const HEADING_FONT_SCALE_LIMIT = 1.5;

/** At this share of the system font scale, a `title` is as large as body text. */
const MIN_HEADING_SCALE_RATIO = 0.75;

/** Large type grows less than body text, so that its words fit a line, but it is never smaller. */
function getMaxHeadingFontScale() {
  return Math.max(HEADING_FONT_SCALE_LIMIT, MIN_HEADING_SCALE_RATIO * PixelRatio.getFontScale());
}

/**
 * Text in the app's type scale. Further props go to `Text`.
 *
 * @param {object} props
 * @param {keyof typeof TYPOGRAPHY} [props.variant]
 * @param {string} [props.color] The name of a theme colour.
 * @param {boolean} [props.centered]
 */
export function AppText({ variant = 'body', color = 'text', centered, style, ...textProps }) {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={
        maxFontScale ?? (isHeading || variant === 'display' ? getMaxHeadingFontScale() : undefined)
      }
      style={[TYPOGRAPHY[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

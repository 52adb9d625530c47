import { use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TYPOGRAPHY } from '../constants/theme';
import { MaxFontScaleContext } from '../hooks/useFontScale';

const HEADING_VARIANTS = ['heading', 'title'];
const MAX_HEADING_FONT_SCALE = 1.5;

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
        maxFontScale ?? (isHeading || variant === 'display' ? MAX_HEADING_FONT_SCALE : undefined)
      }
      style={[TYPOGRAPHY[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

import { configureFonts, DefaultTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, ON_FILL_COLORS } from './colors';

export const SPACING = { XS: 4, SM: 8, MD: 12, LG: 16, XL: 24, XXL: 32 };

export const RADIUS = { BADGE: 8, CONTROL: 12, CARD: 16, HERO: 20, PILL: 999 };

export const SIZES = { BUTTON: 52, TOUCH_TARGET: 48, HEADER: 56 };

/** Font scale limit for text in bars of fixed width: headers, tabs and segments. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Font scale limit for footers and snackbars, which cover the content and do not scroll. */
export const MAX_FOOTER_FONT_SCALE = 2;

export const FONTS = {
  REGULAR: 'Inter-Regular',
  MEDIUM: 'Inter-Medium',
  SEMIBOLD: 'Inter-SemiBold',
  BOLD: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.BOLD, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  heading: { fontFamily: FONTS.BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  cardTitle: { fontFamily: FONTS.BOLD, fontSize: 17, lineHeight: 23, letterSpacing: -0.25 },
  body: { fontFamily: FONTS.REGULAR, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.SEMIBOLD, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  bodySmall: { fontFamily: FONTS.REGULAR, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.SEMIBOLD, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.MEDIUM, fontSize: 12, lineHeight: 16 },
};

/**
 * Maps the palette onto Paper's colour roles, so that no Paper component shows its default purple.
 * Paper's Babel plugin has no mapping for `MD3DarkTheme`, whose import would bundle all of Paper.
 */
function createTheme(palette, { dark }) {
  return {
    ...DefaultTheme,
    dark,
    fonts: configureFonts({
      config: { fontFamily: FONTS.MEDIUM, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      ...ON_FILL_COLORS,
      onBackground: palette.text,
      onSurface: palette.text,
      onSurfaceVariant: palette.textSecondary,
      surfaceDisabled: palette.outline,
      onSurfaceDisabled: palette.outlineStrong,
      onError: palette.onPrimary,
      onErrorContainer: palette.error,
      surfaceVariant: palette.neutralContainer,
      outlineVariant: palette.outline,
      primaryContainer: palette.neutralContainer,
      onPrimaryContainer: palette.text,
      secondary: palette.accent,
      secondaryContainer: palette.accentContainer,
      onSecondaryContainer: palette.accent,
      inverseSurface: palette.snackbar,
      inverseOnSurface: ON_FILL_COLORS.onFill,
      inversePrimary: ON_FILL_COLORS.onFill,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, { dark: false });
export const DARK_THEME = createTheme(DARK_COLORS, { dark: true });

import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Its value limits the font scale of every `AppText` inside it. */
export const MaxFontScaleContext = createContext(undefined);

/** Returns the system font scale, within the limit of the enclosing `MaxFontScaleContext`. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext) ?? Infinity);
}

/** Returns the `numberOfLines` that shows as much text as `lineCount` lines do at the default scale. */
export function useScaledLineCount(lineCount) {
  return Math.max(lineCount, Math.round(lineCount * useFontScale()));
}

import { MAX_BAR_FONT_SCALE } from '../constants/theme';
import { useFontScale } from './useFontScale';

/** Whether the font scale is too large for texts to share a line without splitting words. */
export function useIsLargeText() {
  return useFontScale() > MAX_BAR_FONT_SCALE;
}

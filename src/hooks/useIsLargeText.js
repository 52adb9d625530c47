import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../constants/theme';

/** Whether the system font scale is too large for texts to share a line without splitting words. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}

import { useRef } from 'react';

import { SPACING } from '../constants/theme';

/**
 * Returns `onLayout`, for a direct child of the scroll view in `scrollRef`, and `scrollIntoView`,
 * which brings that child to the top.
 */
export function useScrollTarget(scrollRef) {
  const offsetRef = useRef(0);

  return {
    onLayout({ nativeEvent }) {
      offsetRef.current = nativeEvent.layout.y;
    },
    scrollIntoView() {
      scrollRef.current?.scrollTo({ y: offsetRef.current - SPACING.LG });
    },
  };
}

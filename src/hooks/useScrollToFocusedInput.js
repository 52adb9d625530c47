import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** Leaves room for the hint or the error under an input. */
const BOTTOM_MARGIN = 40;

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) {
    return;
  }
  const viewRect = scrollView.getBoundingClientRect();
  const inputRect = input.getBoundingClientRect();
  const hiddenHeight = inputRect.bottom + BOTTOM_MARGIN - viewRect.bottom;
  // An input that is taller than the view keeps its top visible.
  const distance = Math.min(hiddenHeight, inputRect.top - viewRect.top);
  if (distance > 0) {
    scrollView.scrollTo({ y: scrollView.scrollTop + distance });
  }
}

/**
 * Scrolls the focused input into view when the keyboard has opened. iOS does not do so for a
 * scroll view that a `KeyboardAvoidingView` shrinks. Returns the view's `onContentSizeChange`,
 * which keeps a multiline input in view as it grows.
 */
export function useScrollToFocusedInput(scrollRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollRef.current),
    );
    return () => subscription.remove();
  }, [scrollRef]);

  return function handleContentSizeChange() {
    if (Keyboard.isVisible()) {
      scrollToFocusedInput(scrollRef.current);
    }
  };
}

import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from '../useScrollToFocusedInput';

/** Opens the keyboard for an input at `inputRect`, over a view from y = 100 to 400. */
function openKeyboard(inputRect, { isInsideView = true } = {}) {
  const scrollView = {
    scrollTop: 20,
    contains: () => isInsideView,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    scrollTo: jest.fn(),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => inputRect });
  const { result } = renderHook(() => useScrollToFocusedInput({ current: scrollView }));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return { scrollTo: scrollView.scrollTo, handleContentSizeChange: result.current };
}

test('scrolls a covered input and its hint into view', () => {
  expect(openKeyboard({ top: 450, bottom: 500 }).scrollTo).toHaveBeenCalledWith({ y: 160 });
});

test('keeps the top of a tall input visible', () => {
  expect(openKeyboard({ top: 300, bottom: 900 }).scrollTo).toHaveBeenCalledWith({ y: 220 });
});

test('does not scroll for a visible input', () => {
  expect(openKeyboard({ top: 150, bottom: 200 }).scrollTo).not.toHaveBeenCalled();
});

test("does not scroll for another screen's input", () => {
  expect(
    openKeyboard({ top: 450, bottom: 500 }, { isInsideView: false }).scrollTo,
  ).not.toHaveBeenCalled();
});

test('follows an input that grows while the keyboard is open', () => {
  const inputRect = { top: 200, bottom: 340 };
  const { scrollTo, handleContentSizeChange } = openKeyboard(inputRect);

  inputRect.bottom = 420;
  handleContentSizeChange();

  expect(scrollTo).toHaveBeenCalledWith({ y: 80 });
});

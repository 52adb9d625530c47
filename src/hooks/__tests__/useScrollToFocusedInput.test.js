import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useScrollToFocusedInput } from '../useScrollToFocusedInput';

/** Opens the keyboard for an input at `inputRect`, over a view from y = 100 to 400. Returns its `scrollTo`. */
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
  renderHook(() => useScrollToFocusedInput({ current: scrollView }));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('scrolls a covered input and its hint into view', () => {
  expect(openKeyboard({ top: 450, bottom: 500 })).toHaveBeenCalledWith({ y: 160 });
});

test('keeps the top of a tall input visible', () => {
  expect(openKeyboard({ top: 300, bottom: 900 })).toHaveBeenCalledWith({ y: 220 });
});

test('does not scroll for a visible input', () => {
  expect(openKeyboard({ top: 150, bottom: 200 })).not.toHaveBeenCalled();
});

test("does not scroll for another screen's input", () => {
  expect(openKeyboard({ top: 450, bottom: 500 }, { isInsideView: false })).not.toHaveBeenCalled();
});

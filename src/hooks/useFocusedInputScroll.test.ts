import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput, type HostInstance, type ScrollView } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

function showKeyboard({ inputBottom, isInputInside = true }: ShowKeyboardOptions) {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  const viewport = {
    scrollTop: 50,
    contains: () => isInputInside,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  renderHook(() => useFocusedInputScroll({ current: scrollView as unknown as ScrollView }));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView;
}

interface ShowKeyboardOptions {
  inputBottom: number;
  isInputInside?: boolean;
}

test('scrolls a covered input above the keyboard', () => {
  expect(showKeyboard({ inputBottom: 500 }).scrollTo).toHaveBeenCalledWith({ y: 178 });
});

test('does not scroll when the input is visible', () => {
  expect(showKeyboard({ inputBottom: 300 }).scrollTo).not.toHaveBeenCalled();
});

test('ignores an input in another scroll view', () => {
  expect(showKeyboard({ inputBottom: 500, isInputInside: false }).scrollTo).not.toHaveBeenCalled();
});

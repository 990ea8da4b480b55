import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** Returns the arguments of each `scrollTo` call in a scroll view that is 300 high. */
function showKeyboard({ inputTop, inputHeight }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, callback) => callback(0, inputTop, 320, inputHeight),
  });
  const scrollView = {
    getInnerViewRef: () => ({}),
    measure: (callback) => callback(0, 0, 320, 300),
    scrollTo: jest.fn(),
  };
  renderHook(() => useScrollToFocusedInput(() => scrollView));
  const [, handleKeyboardShow] = addListener.mock.lastCall;
  handleKeyboardShow();
  return scrollView.scrollTo.mock.calls.flat();
}

test('an input above the keyboard does not scroll', () => {
  expect(showKeyboard({ inputTop: 100, inputHeight: 56 })).toEqual([]);
});

test('a covered input scrolls to just above the footer', () => {
  expect(showKeyboard({ inputTop: 400, inputHeight: 56 })).toEqual([{ y: 188 }]);
});

test('an input taller than the viewport keeps its label in view', () => {
  expect(showKeyboard({ inputTop: 400, inputHeight: 500 })).toEqual([{ y: 368 }]);
});

import { useEffect, useEffectEvent } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

// Room for a field's label above it, and for its error or hint below.
const FIELD_MARGIN = 32;

function scrollToInput(scrollView, input) {
  // The callback does not run for an input outside `scrollView`.
  input.measureLayout(scrollView.getInnerViewRef(), (_left, inputTop, _width, inputHeight) => {
    scrollView.measure((_x, _y, _viewportWidth, viewportHeight) => {
      const overflow = inputTop + inputHeight + FIELD_MARGIN - viewportHeight;
      if (overflow > 0) {
        scrollView.scrollTo({ y: Math.min(overflow, inputTop - FIELD_MARGIN) });
      }
    });
  });
}

/**
 * Scrolls the focused input into view once the keyboard has shrunk the ScrollView that
 * `getScrollView()` returns. Android's ScrollView does this by itself.
 */
export function useScrollToFocusedInput(getScrollView) {
  const handleKeyboardShow = useEffectEvent(() => {
    const scrollView = getScrollView();
    const input = TextInput.State.currentlyFocusedInput();
    if (scrollView && input) {
      scrollToInput(scrollView, input);
    }
  });

  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);
}

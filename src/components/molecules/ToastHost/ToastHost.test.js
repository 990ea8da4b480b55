import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { showToast } from './ToastHost';

test.each([
  [false, 'bottom'],
  [true, 'top'],
])('with a visible keyboard %p, a toast appears at the %s', (isKeyboardVisible, position) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  const show = jest.spyOn(Toast, 'show');

  showToast('Saved');

  expect(show).toHaveBeenCalledWith(expect.objectContaining({ position }));
});

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ThemeProvider } from '../../../theme';
import { Sheet } from './Sheet';

test('Android’s back button closes the sheet instead of the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(
    <ThemeProvider>
      <BottomSheetModalProvider>
        <Sheet title="Options" isOpen onClose={onClose} />
      </BottomSheetModalProvider>
    </ThemeProvider>,
  );
  await screen.findByText('Options');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

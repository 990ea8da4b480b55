import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ThemeProvider } from '../../../theme';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

test('Android’s back button closes the sheet instead of the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(
    <ThemeProvider>
      <SheetProvider>
        <Sheet title="Options" isOpen onClose={onClose} />
      </SheetProvider>
    </ThemeProvider>,
  );
  await screen.findByText('Options');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

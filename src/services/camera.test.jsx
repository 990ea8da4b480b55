import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system’s permission %j is "%s"', async (response, expectedPermission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce(response);

  expect(await camera.getPermission()).toBe(expectedPermission);
});

test('the scanner reports the content of a QR code', () => {
  const onScan = jest.fn();
  render(<camera.Scanner isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  const [{ onBarcodeScanned }] = CameraView.mock.lastCall;

  onBarcodeScanned({ type: 'qr', data: 'dinewick:card:l1:ABCDEF' });

  expect(onScan).toHaveBeenCalledWith('dinewick:card:l1:ABCDEF');
});

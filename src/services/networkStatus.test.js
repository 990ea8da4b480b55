import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { networkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the network state is read again on a return to the foreground', () => {
  networkStatus.subscribe(() => {});
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

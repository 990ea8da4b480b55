import * as Linking from 'expo-linking';
import { io } from 'socket.io-client';

import { networkStatus } from './networkStatus';

/** Builds the real implementations of everything that `App` takes as `services`. */
export function createServices(apiUrl) {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    networkStatus,
    externalLinks: { openUrl: Linking.openURL, openSettings: Linking.openSettings },
    createSocket: (token) =>
      io(apiUrl, { transports: ['websocket'], auth: { token }, autoConnect: false }),
  };
}

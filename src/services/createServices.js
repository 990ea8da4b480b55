import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Share } from 'react-native';
import { io } from 'socket.io-client';

import { camera } from './camera';
import { haptics } from './haptics';
import { incomingLinks } from './incomingLinks';
import { networkStatus } from './networkStatus';
import { PushGateway } from './PushGateway';

/** Builds the real implementations of everything that `App` takes as `services`. */
export function createServices(apiUrl) {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    networkStatus,
    camera,
    haptics,
    externalLinks: { openUrl: Linking.openURL, openSettings: Linking.openSettings },
    // Android shares only `message`.
    sharing: { shareUrl: (url) => Share.share({ message: url }) },
    incomingLinks,
    createPushGateway: (api) => new PushGateway(api, Notifications),
    createSocket: (token) =>
      io(apiUrl, { transports: ['websocket'], auth: { token }, autoConnect: false }),
  };
}

import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { browserExternalLinks } from './browserExternalLinks';
import { browserNetworkStatus } from './browserNetworkStatus';
import { fakeCamera } from './fakeCamera';
import { FakePushGateway } from './FakePushGateway';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

function getDevelopmentApiUrl() {
  // The end-to-end tests run the API on a free port.
  if (globalThis.DINEWICK_API_URL) return globalThis.DINEWICK_API_URL;
  const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${host}:${API_PORT}`;
}

/** Replacements for the services that a browser lacks. */
const browserServices = {
  camera: fakeCamera,
  externalLinks: browserExternalLinks,
  networkStatus: browserNetworkStatus,
};

/** The end-to-end tests and the debugger's console reach the fake through these globals. */
function createFakePushGateway(api) {
  globalThis.DINEWICK_PUSH_GATEWAY = new FakePushGateway(api, globalThis.DINEWICK_PUSH_OPTIONS);
  return globalThis.DINEWICK_PUSH_GATEWAY;
}

const services = {
  ...createServices(process.env.EXPO_PUBLIC_API_URL || getDevelopmentApiUrl()),
  ...(isBrowser && browserServices),
  ...((isBrowser || isRunningInExpoGo()) && { createPushGateway: createFakePushGateway }),
};

registerRootComponent(() => <App services={services} />);

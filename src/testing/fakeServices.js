import { PushGateway } from '../services/PushGateway';
import { FakeCamera } from './FakeCamera';

class FakeSocket {
  listeners = [];

  connect = jest.fn();

  disconnect = jest.fn();

  on(eventName, listener) {
    this.listeners.push({ eventName, listener });
    return this;
  }

  off(_eventName, listener) {
    this.listeners = this.listeners.filter((entry) => entry.listener !== listener);
    return this;
  }

  /** Delivers an event from the server. */
  receive(eventName, payload) {
    this.listeners
      .filter((entry) => entry.eventName === eventName)
      .forEach(({ listener }) => listener(payload));
  }
}

class FakeNetworkStatus {
  listeners = new Set();

  constructor(isConnected) {
    this.isConnected = isConnected;
  }

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}

class FakeIncomingLinks {
  constructor(initialUrl) {
    this.initialUrl = initialUrl;
  }

  subscribe(listener) {
    this.openUrl = listener;
    if (this.initialUrl) {
      listener(this.initialUrl);
    }
    return () => {};
  }
}

/** The fake counterpart of `createServices`. Requests fail while the device or `server` is offline. */
export function createFakeServices(server, { isOnline, notifications, initialUrl }) {
  const socket = new FakeSocket();
  const networkStatus = new FakeNetworkStatus(isOnline);
  const sendRequest = server.api.adapter();
  return {
    apiUrl: 'https://api.example.com',
    httpAdapter: (config) =>
      networkStatus.isConnected && server.isReachable
        ? sendRequest(config)
        : Promise.reject(new Error('Network Error')),
    networkStatus,
    camera: new FakeCamera(),
    haptics: {
      playScan: jest.fn(),
      playStamp: jest.fn(),
      playReward: jest.fn(),
      playError: jest.fn(),
    },
    externalLinks: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    sharing: { shareUrl: jest.fn(async () => {}) },
    incomingLinks: new FakeIncomingLinks(initialUrl),
    createPushGateway: (api) => new PushGateway(api, notifications),
    createSocket: () => socket,
  };
}

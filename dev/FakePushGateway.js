import { registerPushToken } from '../src/api/notifications';

function createRandomToken() {
  const digits = Array.from({ length: 64 }, () => Math.floor(Math.random() * 16).toString(16));
  return { type: 'ios', data: digits.join('') };
}

/**
 * The PushGateway for a browser and for Expo Go, which have no remote push. It registers a made-up
 * token at the server, whose messages then show on the fake services' push page.
 */
export class FakePushGateway {
  /** The registered tokens, oldest first. */
  registrations = [];

  tokenHandlers = new Set();

  notificationHandlers = new Set();

  /** `initialTap` is the data of a notification whose tap started the app. */
  constructor(api, { permission = 'granted', token = createRandomToken(), initialTap } = {}) {
    this.api = api;
    this.permission = permission;
    this.token = token;
    this.initialTap = initialTap;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async getToken() {
    return this.token;
  }

  onTokenChange(handler) {
    this.tokenHandlers.add(handler);
    return () => this.tokenHandlers.delete(handler);
  }

  async register(token) {
    await registerPushToken(this.api, token);
    this.registrations.push(token);
  }

  async unregister(token) {
    this.registrations = this.registrations.filter(({ data }) => data !== token.data);
  }

  onReceive(handler) {
    this.notificationHandlers.add(handler);
    if (this.initialTap) {
      handler({ data: this.initialTap, isTap: true });
      this.initialTap = undefined;
    }
    return () => this.notificationHandlers.delete(handler);
  }

  /** Delivers a notification's `data` to the open app, or taps the notification. */
  fireNotification(data, { isTap = false } = {}) {
    this.notificationHandlers.forEach((handler) => handler({ data, isTap }));
  }

  rotateToken() {
    this.token = { ...createRandomToken(), type: this.token.type };
    this.tokenHandlers.forEach((handler) => handler(this.token));
  }
}

import { isRunningInExpoGo } from 'expo';

import { registerPushToken } from '../api/notifications';
import { toPermission } from './permissions';

// The server names this channel in every FCM message.
const ANDROID_CHANNEL_ID = 'default';

// The open app shows a toast instead of the system's banner.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** The device's notifications. A token is the native one of APNs or FCM, as `{type, data}`. */
export class PushGateway {
  /**
   * @param {import('axios').AxiosInstance} api
   * @param {typeof import('expo-notifications')} notifications
   */
  constructor(api, notifications) {
    this.api = api;
    this.notifications = notifications;
  }

  async getPermission() {
    return toPermission(await this.notifications.getPermissionsAsync());
  }

  async requestPermission() {
    // Android shows its dialog only once a channel exists.
    await this.createAndroidChannel();
    return toPermission(await this.notifications.requestPermissionsAsync());
  }

  /** Resolves to null in Expo Go. Rejects in an Android build without google-services.json. */
  async getToken() {
    if (isRunningInExpoGo()) {
      return null;
    }
    await this.createAndroidChannel();
    return this.notifications.getDevicePushTokenAsync();
  }

  /** Calls `handler(token)` when the provider issues one. Returns the unsubscribe function. */
  onTokenChange(handler) {
    const subscription = isRunningInExpoGo()
      ? undefined
      : this.notifications.addPushTokenListener(handler);
    return () => subscription?.remove();
  }

  /** Sends the signed-in member's alerts to this device. */
  register(token) {
    return registerPushToken(this.api, token);
  }

  /**
   * Removes the delivered alerts and invalidates the token at its provider, which also stops the
   * alerts of a session whose sign-out never reached the server. A device has only one token.
   */
  async unregister(_token) {
    await this.notifications.dismissAllNotificationsAsync();
    await this.notifications.unregisterForNotificationsAsync();
  }

  /**
   * Calls `handler({data, isTap})` for a notification that arrives in the open app, and once for
   * each tap, including the one that started the app. Returns the unsubscribe function.
   */
  onReceive(handler) {
    const { notifications } = this;
    const handleArrival = ({ request }) => handler({ data: request.content.data, isTap: false });
    function handleTap({ notification }) {
      notifications.clearLastNotificationResponse();
      handler({ data: notification.request.content.data, isTap: true });
    }

    notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscriptions = [
      notifications.addNotificationReceivedListener(handleArrival),
      notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const earlierTap = notifications.getLastNotificationResponse();
    if (earlierTap) {
      handleTap(earlierTap);
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  /** Does nothing on iOS. */
  createAndroidChannel() {
    return this.notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Alerts',
      importance: this.notifications.AndroidImportance.HIGH,
    });
  }
}

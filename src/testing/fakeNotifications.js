const PERMISSIONS = {
  granted: { granted: true, canAskAgain: true },
  undetermined: { granted: false, canAskAgain: true },
  denied: { granted: false, canAskAgain: false },
};

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/**
 * The part of expo-notifications that PushGateway uses. `answer` is the user's choice in the
 * system's permission dialog.
 */
export function createFakeNotifications({ permission = 'granted', answer = 'granted' } = {}) {
  const [arrivalListeners, tapListeners, tokenListeners] = [new Set(), new Set(), new Set()];
  const buildNotification = (data) => ({ request: { content: { data } } });
  let lastResponse = null;

  const fake = {
    permission,
    token: { type: 'ios', data: 'aa11' },
    receiveNotification: (data) =>
      arrivalListeners.forEach((listener) => listener(buildNotification(data))),
    tapNotification(data) {
      const response = { notification: buildNotification(data) };
      lastResponse = response;
      tapListeners.forEach((listener) => listener(response));
    },
    issueToken(data) {
      fake.token = { ...fake.token, data };
      tokenListeners.forEach((listener) => listener(fake.token));
    },

    AndroidImportance: { HIGH: 6 },
    addNotificationReceivedListener: (listener) => addListener(arrivalListeners, listener),
    addNotificationResponseReceivedListener: (listener) => addListener(tapListeners, listener),
    addPushTokenListener: jest.fn((listener) => addListener(tokenListeners, listener)),
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    getDevicePushTokenAsync: jest.fn(async () => {
      // The native module reports the token to its listeners too.
      fake.issueToken(fake.token.data);
      return fake.token;
    }),
    getLastNotificationResponse: () => lastResponse,
    getPermissionsAsync: async () => PERMISSIONS[fake.permission],
    requestPermissionsAsync: jest.fn(async () => {
      fake.permission = answer;
      return PERMISSIONS[answer];
    }),
    setNotificationChannelAsync: jest.fn(async () => {}),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(async () => {}),
  };
  return fake;
}

import NetInfo from '@react-native-community/netinfo';

export const networkStatus = {
  /** Calls `listener(isConnected)` now and on every change. Returns the unsubscribe function. */
  subscribe(listener) {
    // ApiProvider checks our own server; NetInfo's reachability check would contact Google.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

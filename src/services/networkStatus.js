import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const networkStatus = {
  /** Calls `listener(isConnected)` now and on every change. Returns the unsubscribe function. */
  subscribe(listener) {
    // ApiProvider checks our own server; NetInfo's reachability check would contact Google.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS does not report a change that happened while the app was in the background.
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && NetInfo.refresh(),
    );
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};

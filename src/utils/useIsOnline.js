import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** True while the phone has a network and the server responds. ApiProvider keeps it current. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}

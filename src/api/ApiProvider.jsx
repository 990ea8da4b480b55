import { focusManager, onlineManager } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createApiClient } from './client';

const PROBE_INTERVAL_MS = 3_000;

const ApiContext = createContext(null);

/** @returns {import('axios').AxiosInstance} See `createApiClient`. */
export function useApi() {
  return useContext(ApiContext);
}

/** Provides the API client, and tells TanStack Query when the app is online and in the foreground. */
export function ApiProvider({ getToken, onUnauthorized, children }) {
  const { apiUrl, httpAdapter, networkStatus } = useServices();
  const [isDeviceConnected, setIsDeviceConnected] = useState(true);
  const [isServerReachable, setIsServerReachable] = useState(true);

  const api = useMemo(
    () =>
      createApiClient({
        apiUrl,
        adapter: httpAdapter,
        getToken,
        onUnauthorized,
        onReachabilityChange: setIsServerReachable,
      }),
    [apiUrl, httpAdapter, getToken, onUnauthorized],
  );

  useEffect(() => networkStatus.subscribe(setIsDeviceConnected), [networkStatus]);

  useEffect(() => {
    onlineManager.setOnline(isDeviceConnected && isServerReachable);
  }, [isDeviceConnected, isServerReachable]);

  // Queries pause while offline, so only a probe can notice that the server is back.
  useEffect(() => {
    if (!isDeviceConnected || isServerReachable) {
      return undefined;
    }
    // The client reports the outcome through `onReachabilityChange`.
    const probeServer = () => api.get('/me').catch(() => {});
    probeServer();
    const interval = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [api, isDeviceConnected, isServerReachable]);

  useEffect(() => {
    // iOS is `inactive` under a system dialog or Control Centre, where the app keeps running.
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return <ApiContext value={api}>{children}</ApiContext>;
}

ApiProvider.propTypes = {
  getToken: PropTypes.func.isRequired,
  onUnauthorized: PropTypes.func.isRequired,
  children: PropTypes.node,
};

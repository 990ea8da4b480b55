import { QueryClientProvider } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ApiProvider, useApi } from '../api/ApiProvider';
import { createQueryClient } from '../api/queryClient';
import { useServices } from '../services/ServicesContext';
import { MemberProvider } from './MemberProvider';
import { PushGatewayContext } from './push';
import { expireSession } from './session';
import { createStores, StoresContext } from './stores';

function PushGatewayProvider({ children }) {
  const { createPushGateway } = useServices();
  const api = useApi();
  const [pushGateway] = useState(() => createPushGateway(api));
  return <PushGatewayContext value={pushGateway}>{children}</PushGatewayContext>;
}

PushGatewayProvider.propTypes = { children: PropTypes.node };

/** Restores the stored session, then provides the API client and the member's query cache. */
export function SessionProvider({ children }) {
  const [stores] = useState(createStores);
  const [signedOutQueryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);
  const { sessionStore } = stores;
  const session = useStore(sessionStore, (state) => state.session);

  useEffect(() => {
    const restorations = Object.values(stores).map((store) => store.persist.rehydrate());
    Promise.all(restorations).then(() => setIsRestored(true));
  }, [stores]);

  const getToken = useCallback(() => sessionStore.getState().session?.token, [sessionStore]);
  const handleUnauthorized = useCallback(() => expireSession(sessionStore), [sessionStore]);

  if (!isRestored) {
    return null;
  }
  return (
    <StoresContext value={stores}>
      <ApiProvider getToken={getToken} onUnauthorized={handleUnauthorized}>
        <PushGatewayProvider>
          {session ? (
            <MemberProvider key={session.token} session={session}>
              {children}
            </MemberProvider>
          ) : (
            <QueryClientProvider client={signedOutQueryClient}>{children}</QueryClientProvider>
          )}
        </PushGatewayProvider>
      </ApiProvider>
    </StoresContext>
  );
}

SessionProvider.propTypes = { children: PropTypes.node };

import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useLiveUpdates } from '../api/liveUpdates';
import { useMemberQuery } from '../api/member';
import { createPersistOptions } from '../api/persistence';
import { createQueryClient } from '../api/queryClient';
import { getKeyLocationId } from '../api/queryKeys';
import { MemberContext } from './member';
import { useStores } from './stores';

const providerPropTypes = { session: PropTypes.object.isRequired, children: PropTypes.node };

/** Gives one session its own persisted query cache. */
export function MemberProvider({ session, children }) {
  const { sessionStore } = useStores();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(session.member.id, () => sessionStore.getState().session === session),
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AfterRestore>
        <CurrentMember session={session}>{children}</CurrentMember>
      </AfterRestore>
    </PersistQueryClientProvider>
  );
}

MemberProvider.propTypes = providerPropTypes;

function AfterRestore({ children }) {
  return useIsRestoring() ? null : children;
}

AfterRestore.propTypes = { children: PropTypes.node };

function CurrentMember({ session, children }) {
  const { sessionStore } = useStores();
  const queryClient = useQueryClient();
  const { data: member } = useMemberQuery(session.member);
  const { id: memberId, locations, locationRoles } = member;
  const lastLocationId = useStore(sessionStore, (state) => state.locationIdByMember[memberId]);
  const socket = useLiveUpdates(session.token);

  const selectLocation = useCallback(
    (locationId) =>
      sessionStore.setState(({ locationIdByMember }) => ({
        locationIdByMember: { ...locationIdByMember, [memberId]: locationId },
      })),
    [sessionStore, memberId],
  );

  const location = useMemo(() => {
    const current = locations.find(({ id }) => id === lastLocationId) ?? locations[0];
    const role = current && locationRoles[current.id];
    return current && { ...current, role, isOwner: role === 'owner' };
  }, [locations, locationRoles, lastLocationId]);

  // Stores the fallback too, so that a newly granted location does not replace the one in use.
  useEffect(() => {
    if (location && location.id !== lastLocationId) {
      selectLocation(location.id);
    }
  }, [location, lastLocationId, selectLocation]);

  useEffect(() => {
    queryClient.removeQueries({
      predicate({ queryKey }) {
        const locationId = getKeyLocationId(queryKey);
        return locationId !== undefined && !(locationId in locationRoles);
      },
    });
  }, [queryClient, locationRoles]);

  const value = useMemo(
    () => ({ member, location, selectLocation, socket }),
    [member, location, selectLocation, socket],
  );
  return <MemberContext value={value}>{children}</MemberContext>;
}

CurrentMember.propTypes = providerPropTypes;

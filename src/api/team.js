import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { memberKeys } from './member';
import { buildLocationKey } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['TeamMember']} TeamMember */
/** @typedef {import('./schema').components['schemas']['InvitationInput']} InvitationInput */

export const teamKeys = {
  list: (locationId) => buildLocationKey(locationId, 'team'),
};

/** @returns {import('@tanstack/react-query').UseQueryResult<{items: TeamMember[]}>} */
export function useTeam(locationId) {
  const api = useApi();
  return useQuery({
    queryKey: teamKeys.list(locationId),
    queryFn: ({ signal }) => api.get(`/locations/${locationId}/members`, { signal }),
  });
}

function useTeamMutation(locationId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: teamKeys.list(locationId) });
      // The changed member can be the signed-in one.
      queryClient.invalidateQueries({ queryKey: memberKeys.profile });
    },
  });
}

export function useInviteMember(locationId) {
  const api = useApi();
  return useTeamMutation(
    locationId,
    /** @param {InvitationInput} invitation */
    (invitation) => api.post(`/locations/${locationId}/members`, invitation),
  );
}

export function useChangeRole(locationId) {
  const api = useApi();
  return useTeamMutation(locationId, ({ memberId, role }) =>
    api.patch(`/locations/${locationId}/members/${memberId}`, { role }),
  );
}

export function useRemoveMember(locationId) {
  const api = useApi();
  return useTeamMutation(locationId, (memberId) =>
    api.delete(`/locations/${locationId}/members/${memberId}`),
  );
}

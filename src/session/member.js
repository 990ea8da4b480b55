import { createContext, useContext } from 'react';

export const MemberContext = createContext({});

/** @returns {import('../api/member').Member | undefined} Undefined while signed out. */
export function useMember() {
  return useContext(MemberContext).member;
}

/** Returns the selected location with the member's `role` and `isOwner`; undefined without one. */
export function useCurrentLocation() {
  return useContext(MemberContext).location;
}

/** Returns `selectLocation(locationId)`, which also stores the choice for the next start. */
export function useSelectLocation() {
  return useContext(MemberContext).selectLocation;
}

/** Returns the session's Socket.IO client, for events other than `change`. */
export function useSocket() {
  return useContext(MemberContext).socket;
}

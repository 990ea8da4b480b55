import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useMember } from '../session';
import { countStamps } from './balance';
import { useStampQueue } from './StampQueueProvider';

function useEntries(predicate) {
  return useStore(
    useStampQueue().store,
    useShallow(({ entries }) => entries.filter(predicate)),
  );
}

function matchesCard(entry, locationId, code) {
  return entry.locationId === locationId && (code === undefined || entry.code === code);
}

/** Returns the entries still to be sent for `locationId`, or for its card `code`, oldest first. */
export function useUnsentEntries(locationId, code) {
  return useEntries((entry) => !entry.refusal && matchesCard(entry, locationId, code));
}

/** Returns the entries that the server refused for `locationId`, or for its card `code`. */
export function useRefusedEntries(locationId, code) {
  return useEntries((entry) => entry.refusal && matchesCard(entry, locationId, code));
}

/** Returns the number of stamps in the unsent and refused entries of `locationId`. */
export function useQueuedStampCount(locationId) {
  const entries = useEntries((entry) => matchesCard(entry, locationId));
  return entries.reduce((count, entry) => count + entry.amount, 0);
}

/** Returns the number of unsent stamps across the signed-in member's locations. */
export function useUnsentStampCount() {
  const { locationRoles } = useMember();
  return countStamps(useEntries((entry) => !entry.refusal && entry.locationId in locationRoles));
}

export function useHasUnreadableData() {
  return useStore(useStampQueue().store, (state) => state.hasUnreadableData);
}

const LOCATION_SCOPE = 'locations';

/** The key of a location's data starts with the location, so that a revoked role drops it all. */
export function buildLocationKey(locationId, ...parts) {
  return [LOCATION_SCOPE, locationId, ...parts];
}

export function getKeyLocationId(queryKey) {
  return queryKey[0] === LOCATION_SCOPE ? queryKey[1] : undefined;
}

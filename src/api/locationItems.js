import { ApiError } from './client';

const NOT_FOUND_RESPONSE = { status: 404, data: { code: 'not_found', message: 'Not found' } };

/**
 * Requests the item at `path`, and rejects as after a 404 unless it belongs to `locationId`. The
 * server returns an item of any of the member's locations, and a link can pair the wrong two ids.
 */
export async function fetchLocationItem(api, path, locationId, signal) {
  const item = await api.get(path, { signal });
  if (item.locationId !== locationId) {
    throw new ApiError(NOT_FOUND_RESPONSE);
  }
  return item;
}

import { create as createAxios } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { buildMember, buildPage } from './builders';

function toReviewRow({ id, reviewerName, stars, text, createdAt, state }) {
  return { id, reviewerName, stars, snippet: text, createdAt, state, isUnread: false };
}

function matchesFilter(review, filter) {
  return filter === 'all' || (review.state === 'published') === (filter === 'published');
}

/**
 * Returns `{api, member, reviews, counts, googleStatus, isReachable}`. `api` is an
 * axios-mock-adapter that answers the signed-in app's first requests from the other fields, which
 * a test may change. A handler registered for the same URL string replaces the default.
 */
export function createFakeServer({
  member = buildMember(),
  reviews = [],
  counts = [],
  googleStatus = 'connected',
} = {}) {
  const api = new MockAdapter(createAxios());
  const server = { api, member, reviews, counts, googleStatus, isReachable: true };

  api.onGet('/me').reply(() => [200, server.member]);
  api.onGet('/me/counts').reply(() => [200, { items: server.counts }]);
  api.onPost('/auth/logout').reply(204);
  api.onPost(/\/read$/).reply(204);

  for (const { id: locationId } of member.locations) {
    api
      .onGet(`/locations/${locationId}/google-connection`)
      .reply(() => [200, { status: server.googleStatus, lastSyncedAt: null }]);
    api.onGet(`/locations/${locationId}/reviews`).reply(({ params }) => {
      const matches = server.reviews.filter(
        (review) => review.locationId === locationId && matchesFilter(review, params.filter),
      );
      return [200, buildPage(matches.map(toReviewRow))];
    });
  }

  api.onGet(/^\/reviews\/[^/]+$/).reply(({ url }) => {
    const review = server.reviews.find(({ id }) => url === `/reviews/${id}`);
    return review ? [200, review] : [404, { code: 'not_found', message: 'Not found' }];
  });

  return server;
}

/** Returns the parsed bodies of the requests that `server` received for `method` and `url`. */
export function getRequestBodies(server, method, url) {
  return server.api.history[method]
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}

import { create as createAxios } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { buildMember, buildPage, buildReviewRow } from './builders';

/** The result of a request that is never answered. */
export const NO_RESPONSE = new Promise(() => {});

function matchesFilter(review, filter) {
  return filter === 'all' || (review.state === 'published') === (filter === 'published');
}

function acceptReply(server, reviewId, { text, version }) {
  const index = server.reviews.findIndex(({ id }) => id === reviewId);
  if (server.reviews[index].version !== version) {
    return [409, { code: 'stale_version', message: 'This review has changed' }];
  }
  const review = { ...server.reviews[index], state: 'posting', pendingReply: text };
  server.reviews = server.reviews.with(index, review);
  return [200, review];
}

/**
 * Returns `{api, member, reviews, counts, googleStatus, isReachable}`. `api` is an
 * axios-mock-adapter that answers session and review requests from the other fields, which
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
  api.onPost('/auth/login').reply(() => [200, { token: 'token-2', member: server.member }]);
  api.onPost('/auth/logout').reply(204);
  api.onPut('/me/push-token').reply(204);
  api.onPatch('/me/prefs').reply(({ data }) => {
    server.member = { ...server.member, prefs: { ...server.member.prefs, ...JSON.parse(data) } };
    return [200, server.member.prefs];
  });
  api.onPost(/\/read$/).reply(204);

  for (const { id: locationId } of member.locations) {
    api
      .onGet(`/locations/${locationId}/google-connection`)
      .reply(() => [200, { status: server.googleStatus, lastSyncedAt: null }]);
    api.onGet(`/locations/${locationId}/reviews`).reply(({ params }) => {
      const matches = server.reviews.filter(
        (review) => review.locationId === locationId && matchesFilter(review, params.filter),
      );
      return [200, buildPage(matches.map(buildReviewRow))];
    });
  }

  api.onGet(/^\/reviews\/[^/]+$/).reply(({ url }) => {
    const review = server.reviews.find(({ id }) => url === `/reviews/${id}`);
    return review ? [200, review] : [404, { code: 'not_found', message: 'Not found' }];
  });

  for (const { id } of reviews) {
    api
      .onPost(`/reviews/${id}/reply`)
      .reply(({ data }) => acceptReply(server, id, JSON.parse(data)));
  }

  return server;
}

/** Returns the parsed bodies of the requests that `server` received for `method` and `url`. */
export function getRequestBodies(server, method, url) {
  return server.api.history[method]
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}

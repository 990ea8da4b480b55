import dayjs from 'dayjs';

import { RIVERSIDE } from './builders';
import { createFakeServer } from './fakeServer';

/** The 12 months up to January 2027. `months` maps "YYYY-MM" to the fields of that month. */
export function buildStats({ months = {}, ...fields } = {}) {
  const monthlyStats = Array.from({ length: 12 }, (_, index) => {
    const month = dayjs('2026-02-15').add(index, 'month').format('YYYY-MM');
    const noReviews = { avgRating: null, reviewCount: 0 };
    return { month, ...noReviews, peerCount: 0, peerAvg: null, percentile: null, ...months[month] };
  });
  return { rating: 4.5, reviewCount: 1284, change: null, months: monthlyStats, ...fields };
}

export function buildTopic(topic, kind, mentions, quotation = 'A quotation') {
  const times = { quotedAt: '2027-01-08T12:00:00Z', periodEnd: '2027-01-11' };
  return { topic, kind, mentions, quotation, ...times };
}

export function buildPeer(fields) {
  return {
    id: 'p1',
    name: 'Casa Lumina',
    rating: 4.1,
    enteredAt: '2026-09-03T12:00:00Z',
    ...fields,
  };
}

/** A fake server that also answers RIVERSIDE's requests from `stats`, `topics` and `peers`. */
export function createReputationServer({
  stats = buildStats(),
  topics = [],
  peers = [],
  ...options
} = {}) {
  const server = Object.assign(createFakeServer(options), { stats, topics, peers });
  const path = `/locations/${RIVERSIDE.id}`;
  server.api.onGet(`${path}/stats`).reply(() => [200, server.stats]);
  server.api.onGet(`${path}/topics`).reply(() => [200, { items: server.topics }]);
  server.api.onGet(`${path}/peers`).reply(() => [200, { items: server.peers, maxCount: 20 }]);
  return server;
}

import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { buildMember, buildReview, press, renderApp, RIVERSIDE, UPTOWN } from '../../testing';
import { buildStats, buildTopic, createReputationServer } from '../../testing/fakeReputation';

const TWO_MONTHS = {
  '2026-10': { avgRating: 4.25, reviewCount: 4 },
  '2026-12': { avgRating: 5, reviewCount: 1 },
};
const TOPICS = [
  buildTopic('food', 'praise', 64),
  buildTopic('service', 'praise', 41),
  buildTopic('wait_time', 'improve', 14),
  buildTopic('atmosphere', 'praise', 9),
  buildTopic('drinks', 'praise', 1, 'Lovely negroni'),
];

async function openReputation(options) {
  const app = await renderApp({ server: createReputationServer(options) });
  await press('Reputation', 'tab');
  return app;
}

function getLastReviewsParams(server) {
  return server.api.history.get.findLast(({ url }) => url.endsWith('/reviews')).params;
}

test('the tab shows Google’s rating and review count', async () => {
  await openReputation();

  expect(await screen.findByRole('img', { name: '4.5 out of 5 stars' })).toBeOnTheScreen();
  expect(screen.getByText('1,284 Google reviews')).toBeOnTheScreen();
});

test.each([
  [{ fromMonth: '2026-10', toMonth: '2026-12', difference: 0.7 }, '+0.7', 'Dec vs Oct'],
  [{ fromMonth: '2026-12', toMonth: '2027-01', difference: 0 }, 'Steady', 'Jan vs Dec'],
  [{ fromMonth: '2026-01', toMonth: '2027-01', difference: -1 }, '−1.0', 'Jan 2027 vs Jan 2026'],
])('the change %j names its months', async (change, expectedAmount, expectedMonths) => {
  await openReputation({ stats: buildStats({ change }) });

  expect(await screen.findByText(expectedAmount)).toBeOnTheScreen();
  expect(screen.getByText(expectedMonths)).toBeOnTheScreen();
});

test('a month without reviews has no value in the chart', async () => {
  await openReputation({ stats: buildStats({ months: TWO_MONTHS }) });
  const chart = await screen.findByLabelText('Chart of the monthly rating');

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 240 } } });

  const { data, interpolateMissingValues } = screen.UNSAFE_getByType(LineChart).props;
  expect(data.slice(-4).map(({ value }) => value)).toEqual([0.25, undefined, 1, undefined]);
  expect(interpolateMissingValues).toBe(false);
});

test('the latest month with reviews is selected at first', async () => {
  await openReputation({ stats: buildStats({ months: TWO_MONTHS }) });

  expect(await screen.findByText('5.0 average · 1 review')).toBeOnTheScreen();
});

test('tapping a month shows its average and count', async () => {
  await openReputation({ stats: buildStats({ months: TWO_MONTHS }) });

  await press('October 2026: 4.3 average · 4 reviews');

  expect(screen.getByText('4.3 average · 4 reviews')).toBeOnTheScreen();
});

test('Previous month steps to a month without reviews', async () => {
  await openReputation({ stats: buildStats({ months: TWO_MONTHS }) });

  await press('Previous month');

  expect(screen.getByText('November 2026')).toBeOnTheScreen();
  expect(screen.getByText('No reviews')).toBeOnTheScreen();
});

test.each([
  [{ rating: null, reviewCount: 0 }, 'No rating yet'],
  [{ months: {} }, /^No reviews in the last 12 months/],
  [{ months: { '2027-01': { avgRating: 4, reviewCount: 2 } } }, /^One month so far/],
])('the stats %j are explained with %s', async (fields, expectedText) => {
  await openReputation({ stats: buildStats(fields) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ peerCount: 0 }, 'Compare with similar businesses'],
  [{ peerCount: 2, peerAvg: 4.15 }, 'Similar businesses average 4.2'],
  [{ peerCount: 3, peerAvg: 4.8, percentile: 0 }, 'Behind all similar businesses'],
  [{ peerCount: 3, peerAvg: 4.1, percentile: 100 }, 'Ahead of all similar businesses'],
  [{ peerCount: 5, peerAvg: 4.2, percentile: 80 }, 'Ahead of 80% of similar businesses'],
])('the comparison %j reads %p', async (comparison, expectedText) => {
  await openReputation({ stats: buildStats({ months: { '2027-01': comparison } }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the dashed line is explained with fewer than three similar businesses', async () => {
  const months = { ...TWO_MONTHS, '2027-01': { peerCount: 2, peerAvg: 4.1 } };
  await openReputation({ stats: buildStats({ months }) });

  expect(await screen.findByText('Similar businesses average 4.1 (dashed line)')).toBeOnTheScreen();
});

test('without a chart, no dashed line is mentioned', async () => {
  const months = { '2027-01': { peerCount: 5, peerAvg: 4.2, percentile: 80 } };
  await openReputation({ stats: buildStats({ months }) });

  expect(await screen.findByText('Their average is 4.2')).toBeOnTheScreen();
});

test('without Google, the missing rating is explained by the connection', async () => {
  const stats = buildStats({ rating: null, reviewCount: 0 });

  await openReputation({ stats, googleStatus: 'not_connected' });

  expect(await screen.findByText(/appear once Google is connected\.$/)).toBeOnTheScreen();
});

test('staff are not invited to add similar businesses', async () => {
  await openReputation({ member: buildMember({ role: 'staff' }) });

  await screen.findByText('No similar businesses yet');

  expect(screen.queryByRole('button', { name: /similar businesses/ })).toBeNull();
});

test('a socket event refreshes the figures', async () => {
  const { server, receiveEvent } = await openReputation();
  await screen.findByText('1,284 Google reviews');
  server.stats = buildStats({ reviewCount: 1285 });

  await receiveEvent('change', { locationId: RIVERSIDE.id, resource: 'reputation', id: null });

  expect(await screen.findByText('1,285 Google reviews')).toBeOnTheScreen();
});

test('the figures are shown offline after a restart', async () => {
  const { restart } = await openReputation();
  await screen.findByText('1,284 Google reviews');

  await restart({ isOnline: false });
  await press('Reputation', 'tab');

  expect(await screen.findByText('1,284 Google reviews')).toBeOnTheScreen();
});

test('the tab lists the top three topics of each kind', async () => {
  await openReputation({ topics: TOPICS });

  const rows = await screen.findAllByRole('button', { name: /, (Praise|To improve), / });

  expect(rows).toHaveLength(4);
  expect(screen.queryByText('Drinks')).toBeNull();
});

test('the topic sheet lists the remaining topics with a quotation', async () => {
  await openReputation({ topics: TOPICS });

  await press('All topics');

  expect(await screen.findByText('“Lovely negroni” · 8 Jan')).toBeOnTheScreen();
});

test('a topic opens all of its reviews, whichever state filter was chosen', async () => {
  const { server } = await renderApp({ server: createReputationServer({ topics: TOPICS }) });
  await press('Published', 'tab');
  await press('Reputation', 'tab');

  await press('Waiting time, To improve, 14 reviews');

  await screen.findByRole('button', { name: 'Remove filter: Waiting time, To improve' });
  expect(getLastReviewsParams(server)).toMatchObject({
    filter: 'all',
    topic: 'wait_time',
    kind: 'improve',
  });
});

test('removing the chip restores the unfiltered list', async () => {
  const { server } = await openReputation({ topics: TOPICS, reviews: [buildReview()] });
  await press('Food, Praise, 64 reviews');

  await press(/^Remove filter/);

  expect(await screen.findByRole('tab', { name: 'All' })).toBeSelected();
  expect(getLastReviewsParams(server).topic).toBeUndefined();
});

test('switching the location removes the topic filter', async () => {
  await openReputation({ topics: TOPICS, member: buildMember({ locations: [RIVERSIDE, UPTOWN] }) });
  await press('Food, Praise, 64 reviews');

  await press(/switch location/i);
  await press(/^Olivo Uptown/);

  expect(await screen.findByRole('tab', { name: 'All' })).toBeSelected();
});

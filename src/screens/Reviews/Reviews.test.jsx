import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  buildReview,
  buildReviewRow,
  createFakeServer,
  press,
  renderApp,
} from '../../testing';
import * as textUtils from '../../utils/text';

const MAYA = buildReview();
const JONAS = buildReview({ id: 'r2', reviewerName: 'Jonas Berg', stars: 5, state: 'published' });

const renderReviews = (serverOptions) => renderApp({ server: createFakeServer(serverOptions) });

test('a location without reviews says so', async () => {
  await renderReviews();

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test('a row announces its reviewer, stars, state, day and snippet', async () => {
  await renderReviews({ reviews: [MAYA] });

  expect(await screen.findByRole('button', { name: /^Maya/ })).toHaveAccessibleName(
    'Maya Keller, 4 out of 5 stars, Needs reply, Today, Lovely risotto, but a long wait.',
  );
});

test('an anonymous review without text has placeholder labels', async () => {
  await renderReviews({ reviews: [buildReview({ reviewerName: null, text: null })] });

  expect(await screen.findByText('A Google user')).toBeOnTheScreen();
  expect(screen.getByText('Rating only')).toBeOnTheScreen();
});

test('the Published filter hides unanswered reviews', async () => {
  await renderReviews({ reviews: [MAYA, JONAS] });

  await press('Published', 'tab');

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Keller')).toBeNull();
});

test('the filter and the tab show how many reviews need a reply', async () => {
  await renderReviews({ counts: [{ locationId: 'l1', unreadCount: 1, needsReplyCount: 3 }] });

  expect(await screen.findByRole('tab', { name: 'Needs reply, 3' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Reviews, 3 to answer' })).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  const server = createFakeServer();
  server.api
    .onGet('/locations/l1/reviews')
    .reply(({ params }) => [
      200,
      params.cursor === 'c1'
        ? buildPage([buildReviewRow(JONAS)])
        : buildPage([buildReviewRow(MAYA)], 'c1'),
    ]);
  await renderApp({ server });

  fireEvent(await screen.findByText('Maya Keller'), 'endReached');

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
});

test('Try again loads the list after a server error', async () => {
  const server = createFakeServer();
  server.api.onGet('/locations/l1/reviews').reply(500);
  await renderApp({ server });
  await screen.findByText('Something went wrong on our side. Please try again.');
  server.api.onGet('/locations/l1/reviews').reply(200, buildPage([buildReviewRow(MAYA)]));

  await press('Try again');

  expect(await screen.findByText('Maya Keller')).toBeOnTheScreen();
});

test('a change event shows a new review', async () => {
  const app = await renderReviews();
  await screen.findByText('No reviews yet');
  app.server.reviews = [MAYA];

  await app.receiveEvent('change', { locationId: 'l1', resource: 'review', id: 'r1' });

  expect(await screen.findByText('Maya Keller')).toBeOnTheScreen();
});

test('one changed review re-renders only its row', async () => {
  const app = await renderReviews({ reviews: [MAYA, JONAS] });
  await screen.findByText('Jonas Berg');
  // Every render of a row formats that row's rating.
  const formatRating = jest.spyOn(textUtils, 'formatRating');
  app.server.reviews = [buildReview({ state: 'failed' }), JONAS];

  await app.receiveEvent('change', { locationId: 'l1', resource: 'review', id: 'r1' });
  await screen.findByText('Failed');

  expect(new Set(formatRating.mock.calls.flat())).toEqual(new Set([4]));
});

test('Connect opens Google’s consent page', async () => {
  const { server, services } = await renderReviews({ googleStatus: 'not_connected' });
  server.api
    .onPost('/locations/l1/google-connection/link')
    .reply(200, { url: 'https://example.com/oauth' });

  await press('Connect');

  await waitFor(() =>
    expect(services.externalLinks.openUrl).toHaveBeenCalledWith('https://example.com/oauth'),
  );
});

test('staff get no Connect button', async () => {
  await renderReviews({ googleStatus: 'not_connected', member: buildMember({ role: 'staff' }) });

  await screen.findByText('Google isn’t connected');

  expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
});

test('a running import replaces the empty state', async () => {
  await renderReviews({ googleStatus: 'importing' });

  expect(await screen.findByText('Your reviews are on their way')).toBeOnTheScreen();
});

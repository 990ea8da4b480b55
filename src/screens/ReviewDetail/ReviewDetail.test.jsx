import { screen } from '@testing-library/react-native';

import {
  buildMember,
  buildReview,
  createFakeServer,
  getRequestBodies,
  press,
  renderApp,
} from '../../testing';

const FAILED = {
  state: 'failed',
  pendingReply: 'Sorry, Maya.',
  error: 'Google is having trouble.',
};

async function openReview(fields, member) {
  const server = createFakeServer({ member, reviews: [buildReview(fields)] });
  const app = await renderApp({ server });
  await press(/^Maya Keller/);
  await screen.findByRole('heading', { name: 'Review' });
  return app;
}

test('Approve & post sends the suggestion with the version on screen', async () => {
  const { server } = await openReview({ version: 3 });

  await press('Approve & post');

  expect(getRequestBodies(server, 'post', '/reviews/r1/reply')).toEqual([
    { text: 'Thank you, Maya!', version: 3 },
  ]);
});

test('an approved review shows as posting, then published, in the list without a socket event', async () => {
  const { server } = await openReview();

  await press('Approve & post');
  expect(await screen.findByRole('button', { name: /^Maya Keller.*Posting/ })).toBeOnTheScreen();
  server.reviews = [buildReview({ state: 'published', reply: 'Thank you, Maya!' })];

  expect(await screen.findByRole('button', { name: /^Maya Keller.*Published/ })).toBeOnTheScreen();
});

test.each([
  [{ state: 'published', reply: 'Thank you, Maya!' }, 'Your reply to Maya Keller is published'],
  [FAILED, 'Your reply to Maya Keller wasn’t posted. Open the review to retry.'],
])('the result of posting is announced after leaving the review (%#)', async (fields, message) => {
  const { server } = await openReview();
  await press('Approve & post');

  server.reviews = [buildReview(fields)];

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a refused approval shows the server’s message', async () => {
  const { server } = await openReview();
  server.api
    .onPost('/reviews/r1/reply')
    .reply(409, { code: 'google_not_connected', message: 'Connect Google first' });

  await press('Approve & post');

  expect(await screen.findByRole('alert')).toHaveTextContent('Connect Google first');
});

test('opening a review marks it read', async () => {
  const { server } = await openReview();

  await screen.findByText('Suggested reply');

  expect(getRequestBodies(server, 'post', '/reviews/r1/read')).toHaveLength(1);
});

test('New suggestion replaces the suggested reply', async () => {
  const { server } = await openReview();
  server.api.onPost('/reviews/r1/suggestions').reply(() => {
    server.reviews = [buildReview({ suggestion: 'Grazie, Maya!', suggestionCount: 1 })];
    return [200, server.reviews[0]];
  });

  await press('New suggestion');

  expect(await screen.findByText('Grazie, Maya!')).toBeOnTheScreen();
});

test('after five suggestions the link is disabled and reads Write your own', async () => {
  await openReview({ suggestionCount: 5 });

  expect(await screen.findByRole('button', { name: 'Write your own' })).toBeDisabled();
});

test('a posting review has a disabled main button', async () => {
  await openReview({ state: 'posting', pendingReply: 'Thanks!' });

  expect(await screen.findByRole('button', { name: 'Posting…' })).toBeDisabled();
});

test('a failed review shows the reason', async () => {
  await openReview(FAILED);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Google is having trouble\./);
});

test('Retry posts the reply that failed', async () => {
  const { server } = await openReview(FAILED);

  await press('Retry');

  expect(getRequestBodies(server, 'post', '/reviews/r1/reply')).toEqual([
    { text: 'Sorry, Maya.', version: 1 },
  ]);
});

test('an edited review still shows the live reply', async () => {
  await openReview({ reply: 'See you soon!', editedAt: '2027-01-11T13:55:00Z' });

  expect(await screen.findByText('See you soon!')).toBeOnTheScreen();
});

test('the translation is one tap away', async () => {
  await openReview({ text: 'Sehr lecker', translatedText: 'Very tasty' });

  await press('Show translation');

  expect(screen.getByText('Very tasty')).toBeOnTheScreen();
});

test('a topic is announced with its kind', async () => {
  await openReview({ topics: [{ topic: 'wait_time', kind: 'improve' }] });

  expect(await screen.findByLabelText('To improve: Waiting time')).toBeOnTheScreen();
});

test('staff get no reply controls', async () => {
  await openReview({}, buildMember({ role: 'staff' }));

  await screen.findByText('Only owners can reply to reviews.');

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
});

test('offline, posting is disabled and says why', async () => {
  const app = await openReview();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve & post' })).toBeDisabled();
  expect(screen.getByText('You can post once you’re back online.')).toBeOnTheScreen();
});

test('a review deleted while open says so and leads back', async () => {
  const app = await openReview();
  app.server.reviews = [];

  await app.receiveEvent('change', { locationId: 'l1', resource: 'review', id: 'r1' });
  await screen.findByText('This review is no longer available');
  await press('Go back');

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import {
  buildReview,
  createFakeServer,
  enterText,
  getRequestBodies,
  press,
  renderApp,
  signIn,
} from '../../testing';
import * as textUtils from '../../utils/text';

const getPostedReplies = (server) => getRequestBodies(server, 'post', '/reviews/r1/reply');

async function openEditor(fields, linkName = 'Edit') {
  const app = await renderApp({ server: createFakeServer({ reviews: [buildReview(fields)] }) });
  await press(/^Maya Keller/);
  await press(linkName);
  return app;
}

async function reopenDraft() {
  await press(/^Maya Keller/);
  await press(/^Continue draft/);
}

async function changeReview(app, fields) {
  app.server.reviews = [buildReview(fields)];
  await app.receiveEvent('change', { locationId: 'l1', resource: 'review', id: 'r1' });
}

test('the editor starts from the suggestion', async () => {
  await openEditor();

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Thank you, Maya!');
});

test('Edit reply starts from the published reply', async () => {
  await openEditor({ state: 'published', reply: 'See you soon!' }, 'Edit reply');

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('See you soon!');
});

test('the counter counts an emoji as one character', async () => {
  await openEditor();

  await enterText('Reply', 'Hi 🍕');

  expect(screen.getByText('4 / 4,096')).toBeOnTheScreen();
});

test('posting sends the trimmed text and returns to the list', async () => {
  const { server } = await openEditor();
  await enterText('Reply', ' Grazie! \n');

  await press('Post reply');

  expect(await screen.findByRole('button', { name: /^Maya Keller.*Posting/ })).toBeOnTheScreen();
  expect(getPostedReplies(server)).toEqual([{ text: 'Grazie!', version: 1 }]);
});

test.each([
  ['a blank reply', '  \n', 'Write a reply before posting'],
  ['a reply over the character limit', 'a'.repeat(4097), 'Use at most 4,096 characters'],
  ['a reply over the byte limit', 'é'.repeat(2049), /This reply is 2 bytes too long/],
])('%s is refused before posting', async (_, text, message) => {
  const { server } = await openEditor();
  await enterText('Reply', text);

  await press('Post reply');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(getPostedReplies(server)).toEqual([]);
});

test('typing does not re-render the review', async () => {
  await openEditor();
  await enterText('Reply', 'G');
  // Every render of a review card or row formats its rating.
  const formatRating = jest.spyOn(textUtils, 'formatRating');

  await enterText('Reply', 'Gr');

  expect(formatRating).not.toHaveBeenCalled();
});

test('a draft survives a restart', async () => {
  const app = await openEditor();
  await enterText('Reply', 'Grazie!');

  await app.restart();
  await reopenDraft();

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Grazie!');
});

test('a draft survives an expired session', async () => {
  const { server } = await openEditor();
  server.api.onPost('/reviews/r1/reply').reply(401, { code: 'unauthorized', message: 'Sign in' });
  await enterText('Reply', 'Grazie!');

  await press('Post reply');
  await signIn();
  await reopenDraft();

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Grazie!');
});

test('a discarded draft is gone', async () => {
  await openEditor();
  await enterText('Reply', 'Grazie!');

  await press('Discard draft');
  await press('Yes, discard');
  await press('Edit');

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Thank you, Maya!');
});

test('approving the suggestion asks before it deletes a draft', async () => {
  const { server } = await openEditor();
  await enterText('Reply', 'Grazie!');
  await press('Back');

  await press('Approve & post');

  expect(screen.getByText('Post this reply instead of your draft?')).toBeOnTheScreen();
  expect(getPostedReplies(server)).toEqual([]);
});

test('a stale version keeps the text and shows the changed review', async () => {
  const app = await openEditor();
  await enterText('Reply', 'Grazie!');
  await changeReview(app, { text: 'Now I feel ill.', version: 2 });

  await press('Post reply');

  expect(await screen.findByText('This review has changed')).toBeOnTheScreen();
  expect(await screen.findByText('Now I feel ill.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Grazie!');
});

test('posting again after a conflict sends the new version', async () => {
  const app = await openEditor();
  await changeReview(app, { version: 2 });
  await press('Post reply');
  await screen.findByText('This review has changed');

  await press('Post reply');

  expect(getPostedReplies(app.server).map(({ version }) => version)).toEqual([1, 2]);
});

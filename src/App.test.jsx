import { focusManager } from '@tanstack/react-query';
import { act, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import {
  buildMember,
  buildReview,
  createFakeServer,
  enterText,
  NO_RESPONSE,
  press,
  renderApp,
  signIn,
} from './testing';

const REVIEW_EVENT = { locationId: 'l1', resource: 'review', id: 'r1' };

async function renderWithReview() {
  const app = await renderApp({ server: createFakeServer({ reviews: [buildReview()] }) });
  await screen.findByText('Maya Keller');
  return app;
}

async function expireSession({ server, receiveEvent }) {
  server.api.onGet('/me/counts').reply(401, { code: 'unauthorized', message: 'Sign in' });
  await receiveEvent('change', REVIEW_EVENT);
  await screen.findByRole('heading', { name: 'Welcome back' });
  server.api.onGet('/me/counts').reply(200, { items: [] });
}

describe('offline', () => {
  test('the app starts with the cached list under the Offline banner', async () => {
    const app = await renderWithReview();

    await app.restart({ isOnline: false });

    expect(await screen.findByText('Maya Keller')).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent(/Offline.*Last updated \d\d:\d\d/);
  });

  test('a new review opens although it was never opened online', async () => {
    const app = await renderWithReview();
    await app.restart({ isOnline: false });

    await press(/^Maya Keller/);

    expect(await screen.findByText('Thank you, Maya!')).toBeOnTheScreen();
  });

  test('a list that was never loaded says so', async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  });

  test('an unreachable server counts as offline until it responds again', async () => {
    const app = await renderWithReview();
    app.server.isReachable = false;
    await app.receiveEvent('disconnect', 'transport close');
    await screen.findByText('Offline');

    app.server.isReachable = true;

    await waitForElementToBeRemoved(() => screen.queryByText('Offline'));
    expect(screen.getByText('Maya Keller')).toBeOnTheScreen();
  });

  test('reconnecting refetches the list', async () => {
    const app = await renderWithReview();
    await app.setOnline(false);
    app.server.reviews = [buildReview({ reviewerName: 'Jonas Berg' })];

    await app.setOnline(true);

    expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
  });
});

test('the app starts with the cached list before any response', async () => {
  const app = await renderWithReview();

  await app.restart({ services: { httpAdapter: () => NO_RESPONSE } });

  expect(screen.getByText('Maya Keller')).toBeOnTheScreen();
});

describe('the socket', () => {
  afterEach(() => focusManager.setFocused(undefined));

  test('closes in the background', async () => {
    const { services } = await renderWithReview();

    await act(async () => focusManager.setFocused(false));

    expect(services.createSocket().disconnect).toHaveBeenCalledTimes(1);
  });

  test('opens again in the foreground', async () => {
    const { services } = await renderWithReview();
    await act(async () => focusManager.setFocused(false));

    await act(async () => focusManager.setFocused(true));

    expect(services.createSocket().connect).toHaveBeenCalledTimes(2);
  });
});

describe('session', () => {
  test('requests carry the token', async () => {
    const { server } = await renderWithReview();

    expect(server.api.history.get[0].headers.Authorization).toBe('Bearer token-1');
  });

  test('a 401 returns to sign-in with an explanation', async () => {
    await expireSession(await renderWithReview());

    expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
  });

  test('another member does not see the previous member’s draft', async () => {
    const app = await renderWithReview();
    await press(/^Maya Keller/);
    await press('Edit');
    await enterText('Reply', 'Grazie!');
    await expireSession(app);
    app.server.member = buildMember({ id: 'm2' });

    await signIn();
    await press(/^Maya Keller/);
    await press('Edit');

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Thank you, Maya!');
  });
});

test('the app recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createFakeServer({ reviews: [buildReview({ state: 'unknown' })] });
  await renderApp({ server });
  await screen.findByText('Something went wrong');
  server.reviews = [buildReview()];

  await press('Try again');

  expect(await screen.findByText('Maya Keller')).toBeOnTheScreen();
});

test('recovering from a render error does not reopen the link that caused it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createFakeServer({ reviews: [buildReview({ topics: null })] });
  await renderApp({ server, initialUrl: 'dinewick://locations/l1/reviews/r1' });
  await screen.findByText('Something went wrong');

  await press('Try again');

  expect(await screen.findByRole('button', { name: /^Maya Keller/ })).toBeOnTheScreen();
});

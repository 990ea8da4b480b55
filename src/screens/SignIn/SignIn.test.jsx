import { screen } from '@testing-library/react-native';

import {
  buildMember,
  createFakeServer,
  enterText,
  getRequestBodies,
  press,
  renderApp,
  signIn,
} from '../../testing';

const renderSignedOut = (options) => renderApp({ isSignedIn: false, ...options });

test('signing in opens Reviews', async () => {
  await renderSignedOut();

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Reviews' })).toBeOnTheScreen();
});

test('the email address is trimmed and the password is not', async () => {
  const { server } = await renderSignedOut();

  await signIn({ email: ' sofia@example.com ', password: ' secret ' });

  expect(getRequestBodies(server, 'post', '/auth/login')).toEqual([
    { email: 'sofia@example.com', password: ' secret ' },
  ]);
});

test('a wrong password shows the server’s message', async () => {
  const { server } = await renderSignedOut();
  server.api
    .onPost('/auth/login')
    .reply(401, { code: 'invalid_credentials', message: 'Email or password is wrong' });

  await signIn();

  expect(await screen.findByRole('alert')).toHaveTextContent('Email or password is wrong');
});

test('empty fields each show their error', async () => {
  await renderSignedOut();

  await press('Sign in');

  expect(screen.getByText('Enter an email address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('a field error from the server is shown', async () => {
  const { server } = await renderSignedOut();
  server.api.onPost('/auth/login').reply(422, {
    code: 'invalid_input',
    message: 'Invalid',
    errors: { email: ['Not a valid address'] },
  });

  await signIn();

  expect(await screen.findByRole('alert')).toHaveTextContent('Not a valid address');
});

test('signing in offline says that the server cannot be reached', async () => {
  await renderSignedOut({ isOnline: false });

  await signIn();

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/);
});

test('a member with no location is told to add one', async () => {
  await renderSignedOut({ server: createFakeServer({ member: buildMember({ locations: [] }) }) });

  await signIn();

  expect(
    await screen.findByText('No location is linked to this account; add one on the web'),
  ).toBeOnTheScreen();
});

test('Forgot password requests a link for the typed address', async () => {
  const { server } = await renderSignedOut();
  server.api.onPost('/auth/password-reset').reply(204);
  await enterText('Email', 'sofia@example.com');

  await press('Forgot password?');
  await press('Send reset link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(getRequestBodies(server, 'post', '/auth/password-reset')).toEqual([
    { email: 'sofia@example.com' },
  ]);
});

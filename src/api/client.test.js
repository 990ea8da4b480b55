import { create as createAxios } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { createApiClient } from './client';

function createClient(getToken = () => 'token-1') {
  const mock = new MockAdapter(createAxios());
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    adapter: mock.adapter(),
    getToken,
    onUnauthorized,
    onReachabilityChange: () => {},
  });
  return { mock, client, onUnauthorized };
}

test('a 401 for an earlier token does not end the current session', async () => {
  let token = 'token-1';
  const { mock, client, onUnauthorized } = createClient(() => token);
  mock.onGet('/me').reply(() => {
    token = 'token-2';
    return [401];
  });

  await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a proxy’s error page counts as unreachable', async () => {
  const { mock, client } = createClient();
  mock.onGet('/me').reply(502, '<h1>Bad Gateway</h1>');

  await expect(client.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a timeout counts as unreachable', async () => {
  const { mock, client } = createClient();
  mock.onGet('/me').timeout();

  await expect(client.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
});

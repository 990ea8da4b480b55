import { screen } from '@testing-library/react-native';

import { buildMember, enterText, getRequestBodies, press, renderApp } from '../../testing';
import { buildPeer, buildStats, createReputationServer } from '../../testing/fakeReputation';

const PEERS_URL = '/locations/l1/peers';

async function openPeers({ peers = [buildPeer()], member } = {}) {
  const stats = buildStats({ months: { '2027-01': { peerCount: peers.length, peerAvg: 4.1 } } });
  const app = await renderApp({ server: createReputationServer({ stats, peers, member }) });
  await press('Reputation', 'tab');
  await press(/^Similar businesses average/);
  await screen.findByText('Your Google rating');
  return app;
}

async function addPeer(name, rating) {
  await press('Add a business');
  await enterText('Business name', name);
  await enterText('Google rating', rating);
  await press('Save');
}

test('the location is ranked among the similar businesses', async () => {
  await openPeers({
    peers: [buildPeer({ id: 'p2', name: 'Bellamonte', rating: 4.7 }), buildPeer()],
  });

  const ratings = screen.getAllByText(/^\d\.\d$/).map(({ props }) => props.children);

  expect(ratings).toEqual(['4.7', '4.5', '4.1']);
});

test('a rating with a decimal comma is sent as a number', async () => {
  const { server } = await openPeers();

  await addPeer(' The Copper Heron ', '4,3');

  expect(getRequestBodies(server, 'post', PEERS_URL)).toEqual([
    { name: 'The Copper Heron', rating: 4.3 },
  ]);
});

test('offline, the editor says when the business was loaded', async () => {
  const app = await openPeers();
  await press(new RegExp(buildPeer().name));

  await app.setOnline(false);

  expect(screen.getByRole('status')).toHaveTextContent(/Offline.*Last updated \d\d:\d\d/);
});

test('the list shows a changed rating after the save', async () => {
  const { server } = await openPeers();
  server.api.onPut('/peers/p1').reply(({ data }) => {
    server.peers = [buildPeer(JSON.parse(data))];
    return [200, server.peers[0]];
  });
  await press(/^Casa Lumina/);

  await enterText('Google rating', '3.9');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Casa Lumina, 3.9/ })).toBeOnTheScreen();
});

test('a refused name is explained, and the typed text is kept', async () => {
  const { server } = await openPeers();
  const message = 'This business is already on your list';
  server.api.onPost(PEERS_URL).reply(422, { code: 'invalid_input', errors: { name: [message] } });

  await addPeer('Casa Lumina', '4,3');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Google rating')).toHaveDisplayValue('4,3');
});

test('a business is removed after confirmation', async () => {
  const { server } = await openPeers();
  server.api.onDelete('/peers/p1').reply(() => {
    server.peers = [];
    return [204];
  });
  await press(/^Casa Lumina/);

  await press('Remove business');
  await press('Yes, remove');

  expect(
    await screen.findByRole('heading', { name: 'No similar businesses yet' }),
  ).toBeOnTheScreen();
});

test('leaving the editor with typed text asks first', async () => {
  await openPeers();
  await press('Add a business');
  await enterText('Business name', 'Bellamonte');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a full list says so instead of offering Add', async () => {
  const peers = Array.from({ length: 20 }, (_, index) => buildPeer({ id: `p${index}` }));

  await openPeers({ peers });

  expect(screen.getByText(/^You can compare up to 20 businesses/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a business' })).toBeNull();
});

test('staff see the list without the editors', async () => {
  await openPeers({ member: buildMember({ role: 'staff' }) });

  expect(screen.getByText('Casa Lumina')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Casa Lumina|Add a business/ })).toBeNull();
});

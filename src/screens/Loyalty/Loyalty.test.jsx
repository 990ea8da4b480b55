import { screen } from '@testing-library/react-native';

import { buildMember, enterText, getRequestBodies, press } from '../../testing';
import { buildCard, createLoyaltyServer, openLoyalty } from '../../testing/fakeLoyalty';

const STAFF = buildMember({ role: 'staff' });

test('the summary shows the reward, the stamps needed and the holders', async () => {
  await openLoyalty();

  expect(await screen.findByText('Free pizza')).toBeOnTheScreen();
  expect(screen.getByText('10 stamps needed')).toBeOnTheScreen();
  expect(screen.getByText('Reaches 284 of 412 holders')).toBeOnTheScreen();
});

test('staff have neither Send update nor Edit card', async () => {
  await openLoyalty({ server: createLoyaltyServer({ member: STAFF }) });
  await screen.findByText('Free pizza');

  expect(screen.queryByRole('button', { name: /^(Send update|Edit card)/ })).toBeNull();
});

test('staff at a location without a card can neither create one nor scan', async () => {
  await openLoyalty({ server: createLoyaltyServer({ member: STAFF, card: null }) });
  await screen.findByText('No stamp card yet');

  expect(screen.queryByRole('button', { name: /^(Create stamp card|Scan)$/ })).toBeNull();
});

test('Scan is offered offline before the card has ever loaded', async () => {
  await openLoyalty({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Scan' })).toBeEnabled();
});

test('Invite a guest shares the join link', async () => {
  const { services } = await openLoyalty();

  await press(/^Invite a guest/);
  await press('Share link');

  expect(services.sharing.shareUrl).toHaveBeenCalledWith('https://example.com/join/l1');
});

test('an edited card is saved and shown on the tab', async () => {
  const { server } = await openLoyalty();
  server.api
    .onPut('/locations/l1/card')
    .reply(({ data }) => [200, { card: buildCard(JSON.parse(data)) }]);
  await press('Edit card');

  await enterText('Reward', ' Free coffee ');
  await press('Fewer stamps');
  await press('Save card');

  await screen.findByRole('button', { name: 'Scan' });
  expect(await screen.findByText('9 stamps needed')).toBeOnTheScreen();
  expect(getRequestBodies(server, 'put', '/locations/l1/card')).toEqual([
    { rewardName: 'Free coffee', stampsRequired: 9 },
  ]);
});

test('offline, the editor says when the card was loaded', async () => {
  const app = await openLoyalty();
  await press('Edit card');

  await app.setOnline(false);

  expect(screen.getByRole('status')).toHaveTextContent(/Offline.*Last updated \d\d:\d\d/);
});

test('a card without a reward is refused', async () => {
  await openLoyalty({ server: createLoyaltyServer({ card: null }) });
  await press('Create stamp card');

  await press('Create card');

  expect(await screen.findByText('Enter a reward')).toBeOnTheScreen();
});

test('leaving the editor with a change asks first', async () => {
  await openLoyalty();
  await press('Edit card');
  await press('More stamps');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildMember, press } from '../../testing';
import {
  advanceTime,
  buildHolder,
  buildStampEvent,
  findStampDots,
  listEvents,
  openHolder,
} from '../../testing/fakeLoyalty';

const getButton = (name) => screen.getByRole('button', { name });

function openHolderWithRewards(rewardsAvailable) {
  return openHolder({ holder: buildHolder({ rewardsAvailable }) });
}

test('the stepper adds up to five stamps at once', async () => {
  const { server } = await openHolder();
  for (let tapCount = 0; tapCount < 4; tapCount += 1) {
    await press('More stamps');
  }
  expect(getButton('More stamps')).toBeDisabled();

  await press('+5 stamps');

  await screen.findByText(/· Sofia Rossi$/);
  expect(listEvents(server)).toEqual(['stamp 5']);
});

test('the last stamp of a card celebrates the reward, also offline', async () => {
  const app = await openHolder({ holder: buildHolder({ stamps: 9 }) });
  await app.setOnline(false);

  await press('+1 stamp');

  expect(await findStampDots('0 of 10 stamps')).toBeOnTheScreen();
  expect(screen.getByText('1 stamp added. Reward earned!')).toBeOnTheScreen();
  expect(app.services.haptics.playReward).toHaveBeenCalledTimes(1);
});

test('Undo reverses a recorded stamp', async () => {
  const { server } = await openHolder();
  await press('+1 stamp');
  await screen.findByText(/· Sofia Rossi$/);

  await press('Undo last action');

  expect(await findStampDots('3 of 10 stamps')).toBeOnTheScreen();
  expect(listEvents(server)).toEqual(['undo 1', 'stamp 1']);
});

test('a refused Undo shows the server’s reason', async () => {
  const { server } = await openHolder({ events: [buildStampEvent()] });
  server.api.resetHandlers();
  server.api.onPost().reply(409, { code: 'reward_redeemed', message: 'Already redeemed' });

  await press(/^Undo 1 stamp/);

  expect(await screen.findByText('Already redeemed')).toBeOnTheScreen();
});

test('Undo disappears at its deadline', async () => {
  await openHolder({ events: [buildStampEvent({ undoableUntil: '2027-01-11T14:00:30Z' })] });
  await screen.findByRole('button', { name: /^Undo 1 stamp/ });

  await advanceTime(45_000);

  expect(screen.queryByRole('button', { name: /^Undo/ })).toBeNull();
});

test('a second tap right after a redemption redeems no second reward', async () => {
  const { server } = await openHolderWithRewards(2);
  await press('Redeem reward');
  await screen.findByText('1 reward');

  await press('Redeem reward');
  await advanceTime(100);

  expect(listEvents(server)).toEqual(['redeem 1']);
});

test('a retry after a lost response redeems no second reward', async () => {
  const { server } = await openHolderWithRewards(2);
  server.api.onPost('/holders/h1/redeem').reply((request) => {
    server.acceptRedemption(request);
    return [500];
  });
  await press('Redeem reward');
  await screen.findByText(/^Something went wrong/);
  server.api.onPost('/holders/h1/redeem').reply(server.acceptRedemption);

  await press('Redeem reward');

  await screen.findByRole('button', { name: 'Undo last action' });
  expect(listEvents(server)).toEqual(['redeem 1']);
});

test('a later tap redeems the second reward', async () => {
  await openHolderWithRewards(2);
  await press('Redeem reward');
  await screen.findByText('1 reward');
  await advanceTime(2_000);

  await press('Redeem reward');

  expect(await screen.findByText('0 rewards')).toBeOnTheScreen();
});

test('Undo gives a redeemed reward back', async () => {
  await openHolderWithRewards(1);
  await press('Redeem reward');
  await screen.findByText('0 rewards');

  await press('Undo last action');

  expect(await screen.findByText('1 reward')).toBeOnTheScreen();
});

test('without a reward, Redeem reward is disabled', async () => {
  await openHolderWithRewards(0);

  expect(getButton('Redeem reward')).toBeDisabled();
});

test('offline, Redeem reward is disabled and says why', async () => {
  const app = await openHolderWithRewards(1);

  await app.setOnline(false);

  expect(getButton('Redeem reward')).toBeDisabled();
  expect(screen.getByText('Not while offline')).toBeOnTheScreen();
});

test('a card stamped in the last 10 minutes says so', async () => {
  await openHolder({ holder: buildHolder({ lastStampedAt: '2027-01-11T13:51:00Z' }) });

  expect(screen.getByText('Already stamped 9 minutes ago')).toBeOnTheScreen();
});

test('a card stamped 10 minutes ago has no warning', async () => {
  await openHolder({ holder: buildHolder({ lastStampedAt: '2027-01-11T13:50:00Z' }) });

  expect(screen.queryByText(/^Already stamped/)).toBeNull();
});

test('another device’s stamp appears after its socket event', async () => {
  const app = await openHolder();
  app.server.holder = buildHolder({ stamps: 6 });

  await app.receiveEvent('change', { locationId: 'l1', resource: 'holder', id: 'h1' });

  expect(await findStampDots('6 of 10 stamps')).toBeOnTheScreen();
});

test('an owner shows a new link to the card', async () => {
  const { server, services } = await openHolder();
  server.api.onPost('/holders/h1/link').reply(200, { url: 'https://example.com/card/new' });

  await press('Manage card');
  await press(/^New link/);
  await press('Yes, create link');
  await press('Share link');

  expect(services.sharing.shareUrl).toHaveBeenCalledWith('https://example.com/card/new');
});

test('an owner deletes the card and returns to the scanner', async () => {
  const { server } = await openHolder();
  server.api.onDelete('/holders/h1').reply(204);

  await press('Manage card');
  await press(/^Delete card/);
  await press('Yes, delete card');

  expect(await screen.findByRole('heading', { name: 'Scan a card' })).toBeOnTheScreen();
  expect(server.api.history.delete).toHaveLength(1);
});

test('staff cannot manage the card', async () => {
  await openHolder({ member: buildMember({ role: 'staff' }) });

  expect(screen.queryByRole('button', { name: 'Manage card' })).toBeNull();
});

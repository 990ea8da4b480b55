import { act, screen } from '@testing-library/react-native';

import { buildPage, RIVERSIDE } from './builders';
import { createFakeServer } from './fakeServer';
import { press, renderApp } from './renderApp';

export const PRIYA_QR_CONTENT = 'dinewick:card:l1:ABCDEF';

export function buildCard(fields) {
  return {
    stampsRequired: 10,
    rewardName: 'Free pizza',
    holderCount: 412,
    stampsThisWeek: 86,
    recipientCount: 284,
    lastUpdateAt: null,
    joinUrl: 'https://example.com/join/l1',
    ...fields,
  };
}

export function buildHolder(fields) {
  return {
    id: 'h1',
    locationId: RIVERSIDE.id,
    code: 'ABCDEF',
    name: 'Priya Nair',
    stamps: 3,
    rewardsAvailable: 0,
    pushEnabled: false,
    lastStampedAt: null,
    ...fields,
  };
}

export function buildStampEvent(fields) {
  return {
    id: 'e1',
    type: 'stamp',
    amount: 1,
    rewardsEarned: 0,
    memberName: 'Sofia Rossi',
    at: new Date().toISOString(),
    clientId: null,
    isUndone: false,
    undoneEventId: null,
    undoneType: null,
    canUndo: true,
    undoableUntil: null,
    ...fields,
  };
}

/** Changes the balance of `server.holder` by `stampDelta`, where a reward counts as a full card. */
function appendEvent(server, fields, stampDelta) {
  const { stampsRequired } = server.card;
  const total = server.holder.rewardsAvailable * stampsRequired + server.holder.stamps + stampDelta;
  const event = buildStampEvent({ id: `e${server.events.length + 1}`, ...fields });
  server.events = [event, ...server.events];
  server.holder = {
    ...server.holder,
    stamps: total % stampsRequired,
    rewardsAvailable: Math.floor(total / stampsRequired),
  };
  return event;
}

function recordOnce(server, fields, stampDelta) {
  const repeatedEvent = server.events.find(({ clientId }) => clientId === fields.clientId);
  const event = repeatedEvent ?? appendEvent(server, fields, stampDelta);
  return [200, { holder: server.holder, event }];
}

function undoEvent(server, eventId) {
  const { type, amount } = server.events.find(({ id }) => id === eventId);
  server.events = server.events.map((event) =>
    event.id === eventId ? { ...event, isUndone: true, canUndo: false } : event,
  );
  const fields = { type: 'undo', amount, undoneEventId: eventId, undoneType: type, canUndo: false };
  const event = appendEvent(
    server,
    fields,
    type === 'stamp' ? -amount : server.card.stampsRequired,
  );
  return [200, { holder: server.holder, event }];
}

/**
 * Extends `createFakeServer` with `card`, one `holder`, its `events` and `updates` at RIVERSIDE.
 * `acceptStamps(request)` is the default handler of a stamp, for handlers that replace it.
 */
export function createLoyaltyServer({
  member,
  card = buildCard(),
  holder = buildHolder(),
  events = [],
  updates = [],
} = {}) {
  const server = Object.assign(createFakeServer({ member }), { card, holder, events, updates });
  const { api } = server;

  server.acceptStamps = ({ data }) => recordOnce(server, JSON.parse(data), JSON.parse(data).amount);
  server.acceptRedemption = ({ data }) =>
    recordOnce(server, { type: 'redeem', ...JSON.parse(data) }, -server.card.stampsRequired);

  api.onGet('/locations/l1/card').reply(() => [200, { card: server.card }]);
  api.onGet('/locations/l1/updates').reply(() => [200, buildPage(server.updates)]);
  api.onGet('/locations/l1/holders').reply(({ params: { code, name = '' } }) => {
    const isMatch = code ? server.holder?.code === code : server.holder?.name.startsWith(name);
    return [200, buildPage(isMatch ? [server.holder] : [])];
  });
  api.onGet('/holders/h1/events').reply(() => [200, buildPage(server.events)]);
  api.onPost('/holders/h1/stamps').reply(server.acceptStamps);
  api.onPost('/holders/h1/redeem').reply(server.acceptRedemption);
  api.onPost(/^\/stamp-events\//).reply(({ url }) => undoEvent(server, url.split('/')[2]));
  return server;
}

/** Returns the ledger of `server`, newest first, as strings such as "stamp 2". */
export function listEvents(server) {
  return server.events.map(({ type, amount }) => `${type} ${amount}`);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on the Loyalty tab. `options` are those of `renderApp`. */
export async function openLoyalty({ server = createLoyaltyServer(), ...options } = {}) {
  const app = await renderApp({ server, ...options });
  await press(/^Loyalty/, 'tab');
  await advanceTime(0);
  return app;
}

/** Holds a QR code with `content` in front of the mounted scanner. */
export async function showToCamera(app, content) {
  await screen.findByRole('button', { name: /^Turn torch/ });
  await act(async () => app.services.camera.scanner.onScan(content));
}

/** Renders the app on Priya's card, once it has loaded. `fields` are those of `createLoyaltyServer`. */
export async function openHolder(fields) {
  const app = await openLoyalty({ server: createLoyaltyServer(fields) });
  await press('Scan');
  await showToCamera(app, PRIYA_QR_CONTENT);
  await screen.findByRole('heading', { name: 'Priya Nair' });
  await advanceTime(0);
  return app;
}

/** `label` is such as "9 of 10 stamps". */
export function findStampDots(label) {
  return screen.findByRole('img', { name: label });
}

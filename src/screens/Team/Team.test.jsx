import { screen } from '@testing-library/react-native';

import {
  buildMember,
  createFakeServer,
  enterText,
  getRequestBodies,
  press,
  renderApp,
} from '../../testing';
import { createSettingsServer, MARCO, SOFIA, TEAM_URL } from '../../testing/fakeSettings';

async function openTeam() {
  const server = createSettingsServer();
  await renderApp({ server });
  await press('Settings');
  await press(/^Team/);
  return server;
}

async function submitInvitation() {
  await press('Invite a member');
  await enterText('Name', 'Léa Petit');
  await enterText('Email', 'lea@example.com');
  await press(/^Owner/, 'radio');
  await press('Send invitation');
}

test('an invited member appears in the team', async () => {
  const server = await openTeam();
  server.api.onPost(TEAM_URL).reply(({ data }) => {
    const member = { id: 'm3', isInvited: true, ...JSON.parse(data) };
    server.team = [...server.team, member];
    return [200, member];
  });

  await submitInvitation();

  expect(await screen.findByRole('button', { name: /^Léa Petit/ })).toHaveTextContent(/Invited/);
});

test('an invitation carries the chosen role', async () => {
  const server = await openTeam();
  server.api.onPost(TEAM_URL).reply(200, MARCO);

  await submitInvitation();

  expect(getRequestBodies(server, 'post', TEAM_URL)).toEqual([
    { displayName: 'Léa Petit', email: 'lea@example.com', role: 'owner' },
  ]);
});

test('a refused address is explained beside its field', async () => {
  const server = await openTeam();
  const message = 'Léa Petit is already on this team';
  server.api.onPost(TEAM_URL).reply(422, { code: 'invalid_input', errors: { email: [message] } });

  await submitInvitation();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a member is removed after confirmation', async () => {
  const server = await openTeam();
  server.api.onDelete(`${TEAM_URL}/m2`).reply(() => {
    server.team = [SOFIA];
    return [204];
  });

  await press(/^Marco Silva/);
  await press('Remove from team');
  await press('Yes, remove');

  expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
});

test('Make owner changes the role', async () => {
  const server = await openTeam();
  server.api.onPatch(`${TEAM_URL}/m2`).reply(200, { ...MARCO, role: 'owner' });

  await press(/^Marco Silva/);
  await press(/^Make owner/);

  expect(getRequestBodies(server, 'patch', `${TEAM_URL}/m2`)).toEqual([{ role: 'owner' }]);
});

test('staff have no Team row', async () => {
  await renderApp({ server: createFakeServer({ member: buildMember({ role: 'staff' }) }) });

  await press('Settings');
  await screen.findByText('Sign out');

  expect(screen.queryByText('Team')).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { press } from '../../testing';
import { buildCase, openFeedbackTab } from '../../testing/fakeFeedback';

const CASES = [
  buildCase(),
  buildCase({ id: 'c2', guestName: 'Ana Ruiz', status: 'in_progress' }),
  buildCase({ id: 'c3', guestName: 'Tom Hale', status: 'closed' }),
];

const findRow = (name) => screen.findByRole('button', { name });

test('the Open filter lists open and in-progress cases', async () => {
  await openFeedbackTab({ cases: CASES });

  expect(await findRow(/^Daniel Roth, 2 out of 5 stars, Open/)).toBeOnTheScreen();
  expect(await findRow(/^Ana Ruiz.*In progress/)).toBeOnTheScreen();
  expect(screen.queryByText('Tom Hale')).toBeNull();
});

test('the Closed filter lists closed cases', async () => {
  await openFeedbackTab({ cases: CASES });

  await press('Closed', 'tab');

  expect(await findRow(/^Tom Hale.*Closed/)).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Roth')).toBeNull();
});

test('the tab’s badge counts the open cases', async () => {
  await openFeedbackTab({ counts: [{ locationId: 'l1', openCaseCount: 3 }] });

  expect(await screen.findByRole('tab', { name: 'Feedback, 3 open' })).toBeOnTheScreen();
});

test('a new case replaces the empty state after a socket event', async () => {
  const { server, receiveEvent } = await openFeedbackTab();
  await screen.findByText('No open cases');

  server.cases = [buildCase()];
  await receiveEvent('change', { locationId: 'l1', resource: 'feedback', id: 'c1' });

  expect(await findRow(/^Daniel Roth/)).toBeOnTheScreen();
});

test('the guest page’s link can be shared', async () => {
  const { services } = await openFeedbackTab();

  await press(/^Ask for feedback/);
  await press('Share link');

  expect(services.sharing.shareUrl).toHaveBeenCalledWith('https://example.com/f/l1');
});

test('a listed case opens offline without having been opened before', async () => {
  const { setOnline } = await openFeedbackTab({ cases: CASES });
  await findRow(/^Ana Ruiz/);
  await setOnline(false);

  await press(/^Ana Ruiz/);

  expect(await screen.findByText('+44 20 7946 0123')).toBeOnTheScreen();
});

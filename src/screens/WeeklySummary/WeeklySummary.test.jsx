import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../testing';
import { createSettingsServer, SUMMARY } from '../../testing/fakeSettings';

async function openSummary(summary) {
  await renderApp({ server: createSettingsServer({ summary }) });
  await press('Settings');
  await press(/^Latest weekly summary/);
}

test.each([
  'New reviews: 12, Up from 9',
  'Average stars: 4.0, Down from 4.5',
  'Open cases: 2, No change',
  'Stamps given: 1,200, Up from 86',
])('the summary shows "%s"', async (name) => {
  await openSummary(SUMMARY);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a week without reviews has no average', async () => {
  await openSummary({ ...SUMMARY, reviewCount: 0, averageStars: null });

  expect(await screen.findByLabelText('Average stars: –, No reviews')).toBeOnTheScreen();
});

test('a figure leads to its tab', async () => {
  await openSummary(SUMMARY);

  await press(/^New reviews:/);

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test('before the first Monday the screen says when to expect a summary', async () => {
  await openSummary(null);

  expect(await screen.findByText('Your first summary is on its way')).toBeOnTheScreen();
});

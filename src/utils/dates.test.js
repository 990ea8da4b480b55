import { formatDateTime, formatRelativeTime } from './dates';

// The fake clock is set to 2027-01-11T14:00:00Z.

test.each([
  ['2027-01-11T14:00:30Z', 'Just now'],
  ['2027-01-11T13:48:00Z', '12 min'],
  ['2027-01-11T11:00:00Z', '3 h'],
  ['2027-01-10T23:30:00Z', 'Yesterday'],
  ['2027-01-08T12:00:00Z', '8 Jan'],
  ['2026-12-19T12:00:00Z', '19 Dec 2026'],
])('%s is shown in London as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, 'Europe/London')).toBe(expected);
});

test('the day and time are those of the location’s timezone', () => {
  expect(formatDateTime('2027-01-11T02:10:00Z', 'America/New_York')).toBe('Yesterday, 21:10');
});

test('a summer timestamp uses daylight saving time', () => {
  expect(formatDateTime('2026-07-01T23:30:00Z', 'Europe/London')).toBe('2 Jul 2026, 00:30');
});

test('the time does not depend on formatToParts, which is unreliable on iOS', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(() => {
    throw new Error('formatToParts was called');
  });

  expect(formatDateTime('2027-01-11T08:15:00Z', 'Asia/Kolkata')).toBe('Today, 13:45');
});

test('a timezone that the phone does not know still gives a date', () => {
  expect(formatDateTime('2026-07-15T12:00:00Z', 'Europe/Atlantis')).toMatch(/^1[56] Jul 2026, /);
});

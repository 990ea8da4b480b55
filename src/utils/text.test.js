import { formatAverage, getInitials } from './text';

test.each([
  ['Maya Keller', 'MK'],
  ['  ana maría ruiz ', 'AR'],
  ['Émile', 'É'],
  ['🍕 Tom', 'T'],
  ['ليلى الحسن', 'ل\u200Cا'],
  ['123', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [4.35, '4.4'],
  [4.25, '4.3'],
  [4.449, '4.4'],
  [5, '5.0'],
])('the average %p is shown as %p', (rating, expected) => {
  expect(formatAverage(rating)).toBe(expected);
});

import { getInitials } from './text';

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

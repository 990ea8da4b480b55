import { parseRating, RATING_RULES } from './peerRules';

test.each(['4.3', '4,3', ' 4,30 ', '4.3 stars', '4,3★', '4.3/5'])('%p is read as 4.3', (text) => {
  expect(parseRating(text)).toBe(4.3);
});

test.each(['1', '4,', '5.0'])('%p is accepted', (text) => {
  expect(RATING_RULES.validate(text)).toBe(true);
});

test.each(['', '0,9', '5.1', '43', '-4', '4.3.1', '4e0', 'good'])('%p is refused', (text) => {
  expect(RATING_RULES.validate(text)).toBe('Enter a rating from 1 to 5, like 4.3');
});

test('two decimals are refused', () => {
  expect(RATING_RULES.validate('4,35')).toBe('Use one decimal, as Google shows it, like 4.3');
});

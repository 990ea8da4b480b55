import { formatAxisLabel, getAxisValues, getPeerLineValues } from './figures';

test.each([
  [[5], [4, 4.5, 5]],
  [[3.9], [3.5, 4, 4.5, 5]],
  [[3.5], [3, 3.5, 4, 4.5, 5]],
  [[3], [2, 3, 4, 5]],
  [
    [5, 1],
    [0, 1, 2, 3, 4, 5],
  ],
])('the axis for the ratings %j is %j', (ratings, expected) => {
  expect(getAxisValues(ratings)).toEqual(expected);
});

test('the axis has no label below one star', () => {
  expect([0, 1, 2].map(formatAxisLabel)).toEqual([' ', '1.0', '2.0']);
});

test.each([
  [
    [null, 4.1, 4.3],
    [null, 4.1, 4.3],
  ],
  [
    [null, null, 4.3],
    [4.3, 4.3, 4.3],
  ],
  [
    [null, null, null],
    [null, null, null],
  ],
])('the peer line for the averages %j is %j', (averages, expected) => {
  expect(getPeerLineValues(averages.map((peerAvg) => ({ peerAvg })))).toEqual(expected);
});

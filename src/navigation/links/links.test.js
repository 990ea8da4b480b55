import { parseLinkUrl } from './links';

test.each([
  ['dinewick://locations/l1/reviews/r1', 'review', 'r1'],
  ['dinewick:///locations/l1/reviews/r1/?from=mail', 'review', 'r1'],
  ['dinewick://locations/l1/reviews', 'review_batch', null],
  ['dinewick://locations/l1/feedback/c1', 'feedback', 'c1'],
  ['dinewick://locations/l1/summaries/s1', 'weekly_summary', 's1'],
  ['exp://192.168.1.5:8081/--/locations/l1/reviews/r1', 'review', 'r1'],
])('%s is a link of type %s', (url, type, id) => {
  expect(parseLinkUrl(url)).toEqual({ type, locationId: 'l1', id });
});

test.each([
  'dinewick://',
  'dinewick://locations/l1/bookings/b1',
  'dinewick://locations/l1/constructor',
  'dinewick://locations/l1/reviews/../../auth/logout',
  'https://example.com/locations/l1/reviews/r1',
])('%s is not a link', (url) => {
  expect(parseLinkUrl(url)).toBeUndefined();
});

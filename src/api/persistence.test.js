import { serializeCache } from './persistence';

const DAY_MS = 86_400_000;

function buildQuery(name, data, ageMs = 0) {
  return { queryKey: [name], state: { data, dataUpdatedAt: Date.now() - ageMs } };
}

function getStoredQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

test('only the first two pages of a list are stored', () => {
  const list = buildQuery('list', { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] });

  expect(getStoredQueries([list])[0].state.data).toEqual({
    pages: [1, 2],
    pageParams: [null, 'a'],
  });
});

test('past the size limit the least recently updated query is dropped', () => {
  const largeData = 'x'.repeat(400_000);

  const queries = getStoredQueries([
    buildQuery('old', largeData, 1_000),
    buildQuery('new', largeData),
  ]);

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['new']]);
});

test('a query older than a week is dropped', () => {
  expect(getStoredQueries([buildQuery('old', 'data', 8 * DAY_MS)])).toEqual([]);
});

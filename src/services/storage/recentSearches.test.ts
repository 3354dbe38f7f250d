import { prependRecentSearch } from './recentSearches';

function getQueriesAfterAdding(queries) {
  return queries
    .reduce(
      (searches, query) => prependRecentSearch(searches, query, new Date()),
      [],
    )
    .map(search => search.query);
}

test('a repeated query moves to the front', () => {
  expect(
    getQueriesAfterAdding(['marlow deli', 'tacos', ' Marlow  Deli ']),
  ).toEqual(['Marlow Deli', 'tacos']);
});

test('a blank query is ignored', () => {
  expect(getQueriesAfterAdding(['  '])).toEqual([]);
});

test('only the newest 20 queries are kept', () => {
  const queries = Array.from({ length: 21 }, (_, index) => `query ${index}`);
  expect(getQueriesAfterAdding(queries)).toEqual(queries.slice(1).reverse());
});

import { parseLink } from './links';

const LINK_BASE_URL = 'https://placard.example';

const parseRoute = url => parseLink(url, LINK_BASE_URL)?.routes[0];

test.each([
  'placard://p/nyc-1',
  'placard:///p/nyc-1',
  'https://placard.example/p/nyc-1',
  'HTTPS://Placard.Example/p/nyc-1',
  'https://placard.example/p/nyc-1/',
  'https://placard.example/p/nyc-1).',
  'https://placard.example/p/nyc%2D1',
  'https://placard.example/p/nyc-1?fbclid=a=b&discount=100%',
  'https://placard.example/p/nyc-1/?placeId=nyc-2#top',
])('%s opens the place', url => {
  const { name, params } = parseRoute(url);
  expect([name, params]).toEqual(['PlaceDetail', { placeId: 'nyc-1' }]);
});

test('a place ID is decoded once', () => {
  expect(parseRoute('placard://p/las-vegas-a%2520b').params).toEqual({
    placeId: 'las-vegas-a%20b',
  });
});

test.each([
  'placard://p',
  'placard://p/',
  'placard://p/nearby',
  'placard://p/nyc-%E0%A4%A',
  'placard://p/nyc-100%',
  'placard://p/nyc-1/history',
  'placard://menu',
  'placard://Settings',
  'https://placard.example.org/p/nyc-1',
])('%s is an unknown link', url => {
  expect(parseRoute(url).name).toBe('UnknownLink');
});

test.each([
  ['placard://scan', { name: 'Scan' }],
  ['placard://search/', { name: 'Search', params: { shouldFocus: true } }],
])('%s opens its tab', (url, expected) => {
  expect(parseRoute(url)).toMatchObject({
    name: 'Tabs',
    state: { routes: [expected] },
  });
});

test('a URL without a path has no destination', () => {
  expect(parseLink('placard://', LINK_BASE_URL)).toBeNull();
});

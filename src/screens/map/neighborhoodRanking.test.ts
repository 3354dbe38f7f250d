import {
  filterNeighborhoods,
  getCleanPercent,
  getCleanShareLowerBound,
  sortNeighborhoods,
} from './neighborhoodRanking';

const createCounts = (clean, cooked, unrated = 0) => ({
  clean,
  mid: 0,
  cooked,
  unrated,
});
const createNeighborhood = (name, clean = 1, cooked = 0) => ({
  name,
  verdictCounts: createCounts(clean, cooked),
});
const getNames = neighborhoods => neighborhoods.map(({ name }) => name);
const rankByCleanShare = (...neighborhoods) =>
  getNames(sortNeighborhoods(neighborhoods, 'cleanest'));

test.each([
  ['ignores unrated places', createCounts(3, 1, 10), 75],
  ['is below 100 with one cooked place', createCounts(999, 1), 99],
  ['is 100 when all are clean', createCounts(4, 0), 100],
  ['is null without rated places', createCounts(0, 0, 2), null],
])('the clean percentage %s', (_, counts, expected) => {
  expect(getCleanPercent(counts)).toBe(expected);
});

test('the lower bound for 90 of 100 is that of the Wilson interval', () => {
  expect(getCleanShareLowerBound(createCounts(90, 10))).toBeCloseTo(0.8256, 4);
});

test('a higher clean share ranks first', () => {
  expect(
    rankByCleanShare(
      createNeighborhood('Ash', 70, 30),
      createNeighborhood('Birch', 90, 10),
    ),
  ).toEqual(['Birch', 'Ash']);
});

test('a large sample outranks a slightly cleaner small one', () => {
  expect(
    rankByCleanShare(
      createNeighborhood('Ash', 24, 1),
      createNeighborhood('Birch', 470, 30),
    ),
  ).toEqual(['Birch', 'Ash']);
});

test('a few clean places rank below any large sample, and no ratings rank last', () => {
  expect(
    rankByCleanShare(
      createNeighborhood('Ash', 0, 0),
      createNeighborhood('Birch', 10, 0),
      createNeighborhood('Cedar', 120, 80),
    ),
  ).toEqual(['Cedar', 'Birch', 'Ash']);
});

test('name order ignores case and accents', () => {
  const neighborhoods = ['Fenn', 'Élan', 'de Vere'].map(name =>
    createNeighborhood(name),
  );
  expect(getNames(sortNeighborhoods(neighborhoods, 'name'))).toEqual([
    'de Vere',
    'Élan',
    'Fenn',
  ]);
});

test.each([
  ['hells', "Hell's Kitchen"],
  ['Hell’s  kitchen ', "Hell's Kitchen"],
  ['lakeview', 'Lake View'],
  ['canada', 'La Cañada'],
  ['st james and park', "St. James's & Park"],
  ['view lake', 'Lake View'],
])('the filter %j finds %s', (text, expectedName) => {
  const neighborhoods = [
    "Hell's Kitchen",
    'Lake View',
    'La Cañada',
    "St. James's & Park",
  ].map(name => createNeighborhood(name));
  expect(getNames(filterNeighborhoods(neighborhoods, text))).toEqual([
    expectedName,
  ]);
});

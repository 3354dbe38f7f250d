import { createPlace } from '../../../dev/fixture-server/places';
import { createSavedFixture } from '../../../dev/testing/savedPlaces';
import { sortSavedPlaces } from './sortOrder';

const SAVED_PLACES = [
  ['FIG & FENNEL', 'cooked', 3],
  ['Éclair Lane', 'unrated', 1],
  ["'Zola's Deli", 'clean', 2],
  ['amber Grill', 'mid', 4],
  ['Birch Cafe', 'clean', 5],
].map(([name, verdict, ageDays]) =>
  createSavedFixture(createPlace({ id: name, name, verdict }), ageDays),
);

test.each([
  [
    'savedDate',
    [
      'Éclair Lane',
      "'Zola's Deli",
      'FIG & FENNEL',
      'amber Grill',
      'Birch Cafe',
    ],
  ],
  [
    'name',
    [
      'amber Grill',
      'Birch Cafe',
      'Éclair Lane',
      'FIG & FENNEL',
      "'Zola's Deli",
    ],
  ],
  [
    'verdict',
    [
      'Birch Cafe',
      "'Zola's Deli",
      'amber Grill',
      'FIG & FENNEL',
      'Éclair Lane',
    ],
  ],
])('sorts by %s', (order, expected) => {
  const sortedPlaces = sortSavedPlaces(SAVED_PLACES, order);
  expect(sortedPlaces.map(({ snapshot }) => snapshot.name)).toEqual(expected);
});

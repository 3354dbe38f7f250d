import {
  CHICAGO,
  FIXTURE_AREAS,
  NEW_YORK,
} from '../../../dev/fixture-server/areas';
import {
  findAreaInView,
  findPinNear,
  getStreetBounds,
  getUncoveringBounds,
  listPlacesInView,
} from './mapRegions';

describe('findAreaInView', () => {
  test('returns the area under the center', () => {
    expect(findAreaInView(FIXTURE_AREAS, getStreetBounds(CHICAGO.center))).toBe(
      CHICAGO,
    );
  });

  test('returns the nearest visible area when the center is in none', () => {
    expect(findAreaInView(FIXTURE_AREAS, [-90, 35, -62, 45])).toBe(NEW_YORK);
  });

  test('returns undefined outside coverage', () => {
    expect(findAreaInView(FIXTURE_AREAS, [2, 48, 3, 49])).toBeUndefined();
  });
});

test('places in view exclude those outside and start at the center', () => {
  const edge = { lat: 0.9, lng: 0 };
  const center = { lat: 0, lng: 0.1 };
  const outside = { lat: 1.1, lng: 0 };
  expect(listPlacesInView([edge, outside, center], [-1, -1, 1, 1])).toEqual([
    center,
    edge,
  ]);
});

describe('findPinNear', () => {
  // 400 points wide, so one point is 0.00001°.
  const view = [0, 0, 0.004, 0.008];
  const pins = [
    { id: 'west', lat: 0.004, lng: 0.001 },
    { id: 'east', lat: 0.004, lng: 0.0013 },
  ];

  test.each([
    ['21 points from a pin', 0.00079, 'west'],
    ['23 points from a pin', 0.00077, undefined],
    ['in two touch targets', 0.00117, 'east'],
  ])('resolves a tap %s', (_, lng, expectedId) => {
    expect(findPinNear(pins, { lat: 0.004, lng }, view, 400)?.id).toBe(
      expectedId,
    );
  });
});

test.each([
  ['moves the view for a covered point', 41, [0, 38.5, 10, 48.5]],
  ['keeps the view for a point above the card', 43, null],
])('getUncoveringBounds %s', (_, lat, expected) => {
  expect(getUncoveringBounds([0, 40, 10, 50], { lat, lng: 5 }, 0.25)).toEqual(
    expected,
  );
});

import * as fc from 'fast-check';

import { NEW_YORK } from '../../../dev/fixture-server/areas';
import {
  createPlaceAt,
  offsetPoint,
} from '../../../dev/fixture-server/scanPlaces';
import { computeTargets, GPS_NOISE_METERS } from './targets';

const PROPERTY_OPTIONS = { seed: 150, numRuns: 200 };

const createPosition = (bearing = 0, distance = 0, accuracyMeters = 5) => ({
  ...offsetPoint(NEW_YORK.center, bearing, distance),
  accuracyMeters,
});
const getIds = targets => targets.map(target => target.place.id);
const followPositions = (places, positions) =>
  positions.reduce(
    (targets, position) => computeTargets(places, position, targets),
    [],
  );

const polarPoints = (minDistance, maxDistance) =>
  fc.array(
    fc.tuple(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: minDistance, max: maxDistance }),
    ),
    { minLength: 1, maxLength: 40, size: 'max' },
  );
const createPlaces = points =>
  points.map((point, index) => createPlaceAt(`place-${index}`, ...point));
const createPositions = points => points.map(point => createPosition(...point));

test('targets are the places within 150 m, nearest first', () => {
  const places = [
    createPlaceAt('far', 0, 149),
    createPlaceAt('beyond', 0, 151),
    createPlaceAt('near', 90, 30),
  ];
  expect(getIds(computeTargets(places, createPosition(), []))).toEqual([
    'near',
    'far',
  ]);
});

test("distance and bearing come from the user's position, not from the response", () => {
  const [target] = computeTargets(
    [createPlaceAt('place', 0, 40)],
    createPosition(90, 40),
    [],
  );
  expect(target.distanceMeters).toBeCloseTo(56.6, 1);
  expect(target.bearingDegrees).toBeCloseTo(315, 1);
});

test('a place without coordinates is no target', () => {
  const place = createPlaceAt('place', 0, 40, { lat: null, lng: null });
  expect(computeTargets([place], createPosition(), [])).toEqual([]);
});

test.each([
  [0, 0, false],
  [8, 10, false],
  [8, 5, true],
  [16, 50, true],
])(
  'a place %d m away at an accuracy of %d m has a bearing: %s',
  (distance, accuracy, expected) => {
    const [target] = computeTargets(
      [createPlaceAt('place', 0, distance)],
      createPosition(0, 0, accuracy),
      [],
    );
    expect(target.bearingDegrees !== null).toBe(expected);
  },
);

test("a place at the user's position gains no bearing from a small drift", () => {
  const positions = [createPosition(), createPosition(0, 8)];
  const [target] = followPositions([createPlaceAt('place', 0, 0)], positions);
  expect(target.bearingDegrees).toBeNull();
});

test.each([
  [8, ['place']],
  [13, []],
])(
  'after a step of %d m away from a place at 148 m, the targets are %j',
  (step, expected) => {
    const positions = [createPosition(), createPosition(180, step)];
    expect(
      getIds(followPositions([createPlaceAt('place', 0, 148)], positions)),
    ).toEqual(expected);
  },
);

test('a place missing from a new response is dropped', () => {
  const previousTargets = computeTargets(
    [createPlaceAt('place', 0, 40)],
    createPosition(),
    [],
  );
  expect(computeTargets([], createPosition(), previousTargets)).toEqual([]);
});

test('position noise under 5 m never changes the order', () => {
  const property = fc.property(
    polarPoints(0, 145),
    polarPoints(0, 4),
    (placePoints, noisePoints) => {
      const places = createPlaces(placePoints);
      const positions = [createPosition(), ...createPositions(noisePoints)];
      expect(getIds(followPositions(places, positions))).toEqual(
        getIds(computeTargets(places, positions[0], [])),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('after any movement, no target precedes one that is nearer by more than the noise tolerance', () => {
  const property = fc.property(
    polarPoints(0, 200),
    polarPoints(0, 80),
    (placePoints, pathPoints) => {
      const distances = followPositions(
        createPlaces(placePoints),
        createPositions(pathPoints),
      ).map(target => target.distanceMeters);
      distances.forEach((distance, index) =>
        expect(distance).toBeLessThanOrEqual(
          Math.min(...distances.slice(index)) + GPS_NOISE_METERS,
        ),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

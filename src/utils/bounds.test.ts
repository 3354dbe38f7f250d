import * as fc from 'fast-check';

import {
  clampBounds,
  createBoundsAround,
  expandBounds,
  getBoundsCenter,
  intersectsBounds,
  snapBoundsToGrid,
} from './bounds';
import { getDistanceMeters } from './geo';

const LONDON = { lat: 51.5136, lng: -0.1325 };
// Whole microdegrees, because arbitrary doubles include subnormal values that underflow when divided.
const createRange = (min, max) =>
  fc
    .integer({ min: Math.round(min * 1e6), max: max * 1e6 })
    .map(microdegrees => microdegrees / 1e6);
const VIEWS = fc
  .tuple(
    createRange(-540, 540),
    createRange(-95, 95),
    createRange(1e-5, 400),
    createRange(1e-5, 190),
  )
  .map(([west, south, width, height]) => [
    west,
    south,
    west + width,
    south + height,
  ]);

test('bounds around a point have the same side in meters on both axes', () => {
  const [west, south, east, north] = createBoundsAround(LONDON, 400);
  expect(
    getDistanceMeters({ ...LONDON, lng: west }, { ...LONDON, lng: east }),
  ).toBeCloseTo(400);
  expect(
    getDistanceMeters({ ...LONDON, lat: south }, { ...LONDON, lat: north }),
  ).toBeCloseTo(400);
});

test('a single point expands to the minimum span', () => {
  const { lat, lng } = LONDON;
  expect(expandBounds([lng, lat, lng, lat], 0.1, 300)).toEqual(
    createBoundsAround(LONDON, 300),
  );
});

test('large bounds expand by the margin alone', () => {
  expect(expandBounds([0, 40, 10, 50], 0.1, 300)).toEqual([-1, 39, 11, 51]);
});

test.each([
  ['overlapping', [5, 5, 15, 15], true],
  ['enclosing', [-5, -5, 15, 15], true],
  ['eastern', [11, 0, 12, 10], false],
  ['southern', [0, -5, 10, -1], false],
])('intersection with %s bounds', (_, bounds, expected) => {
  expect(intersectsBounds([0, 0, 10, 10], bounds)).toBe(expected);
});

test.each([
  ['an ordinary view', [-74.1, 40.7, -73.9, 40.8], [-74.1, 40.7, -73.9, 40.8]],
  ['a world-sized view', [-250, -100, 250, 100], [-180, -85, 180, 85]],
  ['a view past 180° east', [150, 20, 250, 60], [-180, 20, -110, 60]],
  ['a view past 180° west', [-210, 20, -110, 60], [-180, 20, -110, 60]],
  ['a view one revolution east', [285, 40, 287, 41], [-75, 40, -73, 41]],
])('clamping %s', (_, view, expected) => {
  expect(clampBounds(view)).toEqual(expected);
});

test('any view gives a valid bbox that covers its clamped bounds', () => {
  fc.assert(
    fc.property(VIEWS, view => {
      const clamped = clampBounds(view);
      const [west, south, east, north] = snapBoundsToGrid(clamped);
      const longitudes = [-180, west, clamped[0], clamped[2], east, 180];
      const latitudes = [-90, south, clamped[1], clamped[3], north, 90];
      for (const values of [longitudes, latitudes]) {
        expect(values).toEqual([...values].sort((a, b) => a - b));
      }
    }),
  );
});

test('snapping gives views centered 10 m apart the same bbox', () => {
  const neighbor = { ...LONDON, lat: LONDON.lat + 0.00009 };
  const bbox = snapBoundsToGrid(createBoundsAround(LONDON, 350));
  expect(snapBoundsToGrid(createBoundsAround(neighbor, 350))).toEqual(bbox);
  expect(getDistanceMeters(getBoundsCenter(bbox), LONDON)).toBeGreaterThan(1);
});

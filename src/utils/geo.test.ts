import {
  findAreaContaining,
  getBearingDegrees,
  getDistanceMeters,
} from './geo';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const NEW_YORK = { lat: 40.7128, lng: -74.006 };

test('getDistanceMeters returns the great-circle distance', () => {
  expect(getDistanceMeters(LONDON, NEW_YORK) / 1000).toBeCloseTo(5570, 0);
});

test.each([
  [0.001, 0, 0],
  [0, 0.001, 90],
  [-0.001, 0, 180],
  [0, -0.001, 270],
])(
  'an offset of lat %d, lng %d has bearing %d',
  (latOffset, lngOffset, expected) => {
    const target = { lat: LONDON.lat + latOffset, lng: LONDON.lng + lngOffset };
    expect(getBearingDegrees(LONDON, target)).toBeCloseTo(expected, 1);
  },
);

test('findAreaContaining matches on the bounding box', () => {
  const area = { bbox: [-0.52, 51.28, 0.34, 51.7] };
  expect(findAreaContaining([area], LONDON)).toBe(area);
  expect(findAreaContaining([area], NEW_YORK)).toBeUndefined();
});

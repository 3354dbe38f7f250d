import { getDeclinationDegrees, smoothHeading, wrapDegrees } from './heading';

test.each([
  [0, 0],
  [179, 179],
  [180, -180],
  [359, -1],
  [-181, 179],
  [725, 5],
])('wrapDegrees(%d) is %d', (degrees, expected) => {
  expect(wrapDegrees(degrees)).toBe(expected);
});

describe('getDeclinationDegrees', () => {
  // NOAA's WMM2025 test values for 2025.0 at sea level.
  test.each([
    [80, 0, 1.28],
    [0, 120, -0.16],
    [-80, 240, 68.78],
  ])('matches the model at latitude %d, longitude %d', (lat, lng, expected) => {
    const date = new Date('2025-01-01T00:00:00Z');
    expect(getDeclinationDegrees({ lat, lng }, date)).toBeCloseTo(expected, 2);
  });

  test.each([
    ['Seattle', 47.61, -122.33, 15],
    ['New York', 40.73, -74, -12.5],
    ['London', 51.51, -0.13, 1],
  ])('is positive east in %s', (_city, lat, lng, expected) => {
    const date = new Date('2026-01-01T00:00:00Z');
    expect(getDeclinationDegrees({ lat, lng }, date)).toBeCloseTo(expected, 0);
  });
});

describe('smoothHeading', () => {
  function runFilter(start, target, frameCount, frameMs) {
    const headings = [start];
    while (headings.length <= frameCount) {
      headings.push(smoothHeading(headings.at(-1), target, frameMs));
    }
    return headings;
  }

  test('crosses north by the shorter arc', () => {
    const headings = runFilter(359, 1, 60, 16);
    expect(
      headings.filter(heading => Math.abs(wrapDegrees(heading)) > 1),
    ).toEqual([]);
    expect(headings.at(-1)).toBeCloseTo(1, 1);
  });

  test('moves equally far in equal time at 60 Hz and 120 Hz', () => {
    expect(runFilter(0, 90, 6, 16).at(-1)).toBeCloseTo(
      runFilter(0, 90, 12, 8).at(-1),
    );
  });

  test('stops changing once settled', () => {
    const headings = runFilter(0, 90, 60, 16);
    expect(headings.at(-1)).toBe(headings.at(-2));
  });
});

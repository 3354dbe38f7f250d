import { formatDistance } from './distance';

test.each([
  [37, 'auto', 'US', '120 ft'],
  [37, 'auto', 'GB', '40 m'],
  [37, 'metric', 'US', '40 m'],
  [37, 'imperial', 'GB', '120 ft'],
  [0, 'metric', 'GB', '10 m'],
  [150, 'imperial', 'US', '490 ft'],
  [160, 'imperial', 'US', '0.1 mi'],
  [996, 'metric', 'GB', '1.0 km'],
  [9960, 'metric', 'GB', '10 km'],
])('%d m with units %s in %s is %s', (meters, units, country, expected) => {
  expect(formatDistance(meters, units, country)).toBe(expected);
});

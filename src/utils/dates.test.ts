import { formatDate, formatRelativeAge, isOldInspection } from './dates';

const NOW = new Date(2027, 0, 11, 23, 30);

test.each([
  ['US', 'Mar 2, 2024'],
  ['GB', '2 Mar 2024'],
])('formatDate uses the %s field order', (country, expected) => {
  expect(formatDate('2024-03-02', country)).toBe(expected);
});

// jest.config.js sets a time zone west of UTC.
test('formatDate keeps a calendar date and localizes a timestamp', () => {
  expect(formatDate('2024-01-01', 'US')).toBe('Jan 1, 2024');
  expect(formatDate('2024-01-01T00:00:00Z', 'US')).toBe('Dec 31, 2023');
});

test.each([
  ['2027-01-12', 'today'],
  ['2027-01-11', 'today'],
  ['2027-01-10', 'yesterday'],
  ['2027-01-05', '6 days ago'],
  ['2027-01-04', '1 week ago'],
  ['2026-12-12', '4 weeks ago'],
  ['2026-12-11', '1 month ago'],
  ['2026-01-12', '11 months ago'],
  ['2026-01-11', '1 year ago'],
  ['2024-01-12', '2 years ago'],
])('formatRelativeAge(%s) is %s', (date, expected) => {
  expect(formatRelativeAge(date, NOW)).toBe(expected);
});

test('an inspection is old from the day after its third anniversary', () => {
  expect(isOldInspection('2024-01-11', NOW)).toBe(false);
  expect(isOldInspection('2024-01-10', NOW)).toBe(true);
});

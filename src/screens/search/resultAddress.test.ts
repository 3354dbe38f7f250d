import { formatResultAddress } from './resultAddress';

test.each([
  [
    '2 Fenn Road, Hackney, E8',
    true,
    '2 Fenn Road, Hackney, E8 · Greater London',
  ],
  ['2 Fenn Road, Hackney, E8', false, '2 Fenn Road, Hackney, E8'],
  ['2 Fenn Road, London, E8', true, '2 Fenn Road, London, E8'],
  ['', false, 'Greater London'],
])('address %j with hasAreaName %j is %j', (address, hasAreaName, expected) => {
  const place = { address, areaName: 'Greater London' };
  expect(formatResultAddress(place, hasAreaName)).toBe(expected);
});

import { getDirectionsUrl } from './placeLocation';

const PLACE = {
  streetAddress: '1 A&B Road #2',
  address: '1 A&B Road #2, E8',
  lat: 51.5,
  lng: -0.1,
};

test.each([
  ['ios', 'https://maps.apple.com/?daddr=1%20A%26B%20Road%20%232%2C%20E8'],
  ['android', 'geo:51.5,-0.1?q=1%20A%26B%20Road%20%232%2C%20E8'],
])('directions on %s encode the address', (platform, expected) => {
  expect(getDirectionsUrl(PLACE, platform)).toBe(expected);
});

test('directions use the coordinates without a street address', () => {
  expect(getDirectionsUrl({ ...PLACE, streetAddress: '' }, 'ios')).toBe(
    'https://maps.apple.com/?daddr=51.5%2C-0.1',
  );
});

test('a private address has no directions', () => {
  const place = { ...PLACE, streetAddress: '', lat: null, lng: null };
  expect(getDirectionsUrl(place, 'ios')).toBeNull();
});

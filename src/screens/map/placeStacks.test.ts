import { createPlace } from '../../../dev/fixture-server/places';
import { createPins, groupIntoStacks } from './placeStacks';

const createPlaces = verdicts =>
  verdicts.map((verdict, index) =>
    createPlace({ id: `p${index}`, name: `Stall ${index}`, verdict }),
  );
const getPins = places => createPins(groupIntoStacks(places));

test.each([
  [['clean', 'clean'], 'clean'],
  [['clean', 'unrated'], 'unrated'],
  [['unrated', 'mid', 'clean'], 'mid'],
  [['clean', 'unrated', 'mid', 'cooked'], 'cooked'],
])('a stack of %j is one %s pin with a count', (verdicts, verdict) => {
  expect(getPins(createPlaces(verdicts))).toMatchObject([
    { verdict, placeCount: verdicts.length },
  ]);
});

test('places at different positions have their own pins', () => {
  const [first, second] = createPlaces(['clean', 'cooked']);
  expect(
    getPins([first, { ...second, lat: second.lat + 0.00001 }]),
  ).toHaveLength(2);
});

test('a repeated place counts once, with its later verdict', () => {
  const [place] = createPlaces(['clean']);
  expect(getPins([place, { ...place, verdict: 'mid' }])).toMatchObject([
    { verdict: 'mid', placeCount: 1 },
  ]);
});

test('the order of pins does not depend on the order of places', () => {
  const places = createPlaces(['clean', 'clean', 'clean']).map(
    (place, index) => ({ ...place, lat: 40 + index }),
  );
  expect(getPins([...places].reverse())).toEqual(getPins(places));
});

test('the label of a stack counts each verdict', () => {
  const [pin] = getPins(createPlaces(['cooked', 'clean', 'clean']));
  expect(pin.accessibilityLabel).toBe('3 places: 2 clean, 1 cooked');
});

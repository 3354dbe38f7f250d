import { getFieldOfViewDegrees } from './fieldOfView';

test.each([
  [390, 844, undefined, 34],
  [390, 700, undefined, 41],
  [390, 844, 24, 37],
])(
  'a %d × %d preview with focalLengthMm %s shows %d°',
  (width, height, focalLengthMm, expected) => {
    expect(getFieldOfViewDegrees({ width, height }, focalLengthMm)).toBeCloseTo(
      expected,
      0,
    );
  },
);

test('a preview wider than the sensor shows no more than its short side', () => {
  expect(getFieldOfViewDegrees({ width: 800, height: 800 })).toBeCloseTo(53, 0);
});

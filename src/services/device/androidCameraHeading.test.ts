import { wrapDegrees } from '../../screens/scan/heading';
import { getAndroidCameraHeading } from './androidCameraHeading';

function createRotation(axis, degrees) {
  const halfAngle = (degrees * Math.PI) / 360;
  return {
    x: 0,
    y: 0,
    z: 0,
    [axis]: Math.sin(halfAngle),
    w: Math.cos(halfAngle),
  };
}

const multiplyQuaternions = (a, b) => ({
  w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
  y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
  z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
});

/** Starts flat with the top edge north, turns to `heading`, raises the top edge by `tilt`, and rolls about the camera axis. */
function createSensorReading(heading, tilt, roll) {
  const { x, y, z, w } = [
    createRotation('z', -heading),
    createRotation('x', tilt),
    createRotation('z', roll),
  ].reduce(multiplyQuaternions);
  // The order of ReanimatedSensorListener.kt.
  return { qx: x, qy: z, qz: -y, qw: w };
}

function expectHeadingsRecovered(tilt, roll) {
  for (const heading of [0, 1, 40, 90, 179, 180, 270, 359]) {
    const result = getAndroidCameraHeading(
      createSensorReading(heading, tilt, roll),
    );
    expect(wrapDegrees(result - heading)).toBeCloseTo(0, 6);
  }
}

describe.each([20, 45, 80, 90, 100, 135])('at a tilt of %d°', tilt => {
  test.each([0, 3, -20, 45, 90, 180])(
    'recovers the heading at a roll of %d°',
    roll => expectHeadingsRecovered(tilt, roll),
  );
});

test.each([0, 10, 170, 180])(
  'recovers the direction ahead with the camera near vertical, at a tilt of %d°',
  tilt => expectHeadingsRecovered(tilt, 0),
);

test('an upright phone with its screen facing south has heading 0', () => {
  const reading = { qx: Math.SQRT1_2, qy: 0, qz: 0, qw: Math.SQRT1_2 };
  expect(getAndroidCameraHeading(reading)).toBeCloseTo(0);
});

test("the sensor's initial value has no heading", () => {
  expect(getAndroidCameraHeading({ qx: 0, qy: 0, qz: 0, qw: 0 })).toBeNull();
});

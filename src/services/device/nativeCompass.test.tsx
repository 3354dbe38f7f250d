import { render, waitFor } from '@testing-library/react-native';
import CompassHeading from 'react-native-compass-heading';
import { makeMutable, useAnimatedSensor } from 'react-native-reanimated';

import { AndroidCompassSensor, IosCompassSensor } from './nativeCompass';

jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));

async function renderSensor(Sensor) {
  const props = { magneticHeading: makeMutable(null), onAccuracy: jest.fn() };
  return { ...(await render(<Sensor {...props} />)), ...props };
}

test('iOS forwards the heading and its accuracy', async () => {
  const { magneticHeading, onAccuracy } = await renderSensor(IosCompassSensor);
  CompassHeading.start.mock.lastCall[1]({ heading: 42, accuracy: 12 });
  expect(magneticHeading.get()).toBe(42);
  expect(onAccuracy).toHaveBeenCalledWith(12);
});

test('iOS ignores a reading with a negative accuracy', async () => {
  const { magneticHeading } = await renderSensor(IosCompassSensor);
  CompassHeading.start.mock.lastCall[1]({ heading: 42, accuracy: -1 });
  expect(magneticHeading.get()).toBeNull();
});

test('iOS stops the compass on unmount', async () => {
  const { unmount } = await renderSensor(IosCompassSensor);
  CompassHeading.stop.mockClear();
  await unmount();
  expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
});

test('Android ignores the reading left from an earlier mount, and forwards the next', async () => {
  const facingNorth = { qx: Math.SQRT1_2, qy: 0, qz: 0, qw: Math.SQRT1_2 };
  const facingEast = { qx: 0.5, qy: -0.5, qz: 0.5, qw: 0.5 };
  const sensor = makeMutable(facingNorth);
  useAnimatedSensor.mockReturnValue({ sensor });
  const { magneticHeading } = await renderSensor(AndroidCompassSensor);
  await new Promise(requestAnimationFrame);
  expect(magneticHeading.get()).toBeNull();

  sensor.set(facingEast);
  await waitFor(() => expect(magneticHeading.get()).toBeCloseTo(90));
});

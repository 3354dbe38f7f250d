import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { NativeCameraPreview } from './NativeCameraPreview';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
}));

test('the camera has no outputs', async () => {
  await render(<NativeCameraPreview isActive />);
  expect(Camera.mock.lastCall[0]).not.toHaveProperty('outputs');
});

test.each([
  ['ios', 24, 24],
  ['ios', 0, undefined],
  ['ios', undefined, undefined],
  ['android', 4.38, undefined],
])(
  'on %s, a focalLength of %s is reported as %s',
  async (platform, focalLength, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    useCameraDevice.mockReturnValue({ focalLength });
    const onStarted = jest.fn();
    await render(<NativeCameraPreview isActive onStarted={onStarted} />);
    Camera.mock.lastCall[0].onStarted();
    expect(onStarted).toHaveBeenCalledWith(expected);
  },
);

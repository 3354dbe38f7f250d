import type { ValueRotation } from 'react-native-reanimated';

import { RADIANS_PER_DEGREE } from '../../utils/geo';

/** Within 15° of vertical, the camera axis has too little horizontal extent to give a steady direction. */
const MIN_HORIZONTAL_EXTENT = Math.sin(15 * RADIANS_PER_DEGREE);

/**
 * Returns the back camera's heading in [0, 360), clockwise from magnetic north, for a reading of Reanimated's rotation sensor on
 * Android. Returns null for the sensor's initial value, which is all zeros.
 */
export function getAndroidCameraHeading(
  rotation: Pick<ValueRotation, 'qw' | 'qx' | 'qy' | 'qz'>,
): number | null {
  'worklet';
  // Reanimated reorders the components. Android's own rotate device axes to east, north and up.
  const x = rotation.qx;
  const y = -rotation.qz;
  const z = rotation.qy;
  const w = rotation.qw;
  if (x === 0 && y === 0 && z === 0 && w === 0) {
    return null;
  }

  // The camera looks along the device's negative z axis.
  let east = -2 * (x * z + y * w);
  let north = -2 * (y * z - x * w);
  if (Math.hypot(east, north) < MIN_HORIZONTAL_EXTENT) {
    // The top edge points ahead while the camera faces the ground, and behind while it faces the sky.
    const sign = Math.sign(1 - 2 * (x * x + y * y));
    east = sign * 2 * (x * y - z * w);
    north = sign * (1 - 2 * (x * x + z * z));
  }
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

import { RADIANS_PER_DEGREE } from '../../utils/geo';

export const DEFAULT_FIELD_OF_VIEW_DEGREES = 60;
/** The main lens of most phones is between 24 and 28 mm. */
const ASSUMED_FOCAL_LENGTH_MM = 26;
/** The long side of a 4:3 sensor with the diagonal of 35 mm film. */
const SENSOR_LONG_SIDE_MM = 34.6;
const SENSOR_ASPECT_RATIO = 3 / 4;

export interface Size {
  width: number;
  height: number;
}

/** Returns the horizontal angle visible in a portrait preview scaled to cover. `focalLengthMm` is the 35 mm equivalent. */
export function getFieldOfViewDegrees(
  { width, height }: Size,
  focalLengthMm: number = ASSUMED_FOCAL_LENGTH_MM,
): number {
  const visibleWidthMm =
    SENSOR_LONG_SIDE_MM * Math.min(width / height, SENSOR_ASPECT_RATIO);
  return (
    (2 * Math.atan(visibleWidthMm / 2 / focalLengthMm)) / RADIANS_PER_DEGREE
  );
}

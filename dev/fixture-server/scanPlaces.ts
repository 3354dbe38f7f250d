import type { NearbyPlace, PlaceDetail } from '../../src/services/api/types';
import { RADIANS_PER_DEGREE, type Coordinates } from '../../src/utils/geo';
import { NEW_YORK } from './areas';
import { createPlace } from './places';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** A planar approximation, accurate to centimeters within Scan's range. */
export function offsetPoint(
  origin: Coordinates,
  bearingDegrees: number,
  distanceMeters: number,
): Coordinates {
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const arcDegrees = distanceMeters / METERS_PER_LATITUDE_DEGREE;
  return {
    lat: origin.lat + arcDegrees * Math.cos(bearing),
    lng:
      origin.lng +
      (arcDegrees * Math.sin(bearing)) /
        Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}

/** Returns a place whose ID is `name`, at a bearing and distance from the fake device's default position. */
export function createPlaceAt(
  name: string,
  bearingDegrees: number,
  distanceMeters: number,
  fields: Partial<PlaceDetail> = {},
): PlaceDetail & NearbyPlace {
  const point = offsetPoint(NEW_YORK.center, bearingDegrees, distanceMeters);
  return {
    ...createPlace({ id: name, name, ...point, ...fields }),
    distanceMeters,
  };
}

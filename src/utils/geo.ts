import type { BoundingBox } from '../services/api/types';

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function containsPoint(
  [west, south, east, north]: BoundingBox,
  { lat, lng }: Coordinates,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function findAreaContaining<Item extends { bbox: BoundingBox }>(
  areas: readonly Item[],
  point: Coordinates,
): Item | undefined {
  return areas.find(area => containsPoint(area.bbox, point));
}

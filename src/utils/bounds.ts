import type { BoundingBox } from '../services/api/types';
import { getDistanceMeters, RADIANS_PER_DEGREE, type Coordinates } from './geo';

const METERS_PER_DEGREE = getDistanceMeters(
  { lat: 0, lng: 0 },
  { lat: 1, lng: 0 },
);
/** The limit of the Mercator projection. */
const MAX_LATITUDE = 85;
const GRID_CELLS_PER_VIEW = 8;
/** About 50 m. */
const MIN_GRID_STEP_DEGREES = 2 ** -11;

export function getBoundsCenter([
  west,
  south,
  east,
  north,
]: BoundingBox): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function intersectsBounds(a: BoundingBox, b: BoundingBox): boolean {
  return a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];
}

/** Returns a square with a side of `spanMeters`. */
export function createBoundsAround(
  { lat, lng }: Coordinates,
  spanMeters: number,
): BoundingBox {
  const latRadius = spanMeters / 2 / METERS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius];
}

/** Adds `marginRatio` of the span to each edge, and widens each axis to at least `minSpanMeters`. */
export function expandBounds(
  bounds: BoundingBox,
  marginRatio: number,
  minSpanMeters: number,
): BoundingBox {
  const [west, south, east, north] = bounds;
  const lngMargin = (east - west) * marginRatio;
  const latMargin = (north - south) * marginRatio;
  const minimum = createBoundsAround(getBoundsCenter(bounds), minSpanMeters);
  return [
    Math.min(west - lngMargin, minimum[0]),
    Math.min(south - latMargin, minimum[1]),
    Math.max(east + lngMargin, minimum[2]),
    Math.max(north + latMargin, minimum[3]),
  ];
}

/**
 * Returns valid bounds for a view whose longitudes may exceed ±180°. A view of half the world or more gets every longitude.
 * A narrower one across the antimeridian keeps its part in the western hemisphere, because the other part has no covered area.
 */
export function clampBounds([
  west,
  south,
  east,
  north,
]: BoundingBox): BoundingBox {
  const clampLatitude = (lat: number) =>
    Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  if (east - west >= 180) {
    return [-180, clampLatitude(south), 180, clampLatitude(north)];
  }
  const lngOffset = 360 * Math.ceil((east - 180) / 360);
  return [
    Math.max(-180, west - lngOffset),
    clampLatitude(south),
    east - lngOffset,
    clampLatitude(north),
  ];
}

/**
 * Rounds valid bounds outward to a grid that scales with their width. The center of a request then does not give away the position
 * of a user who centered the map, and similar views share a cache entry.
 */
export function snapBoundsToGrid([
  west,
  south,
  east,
  north,
]: BoundingBox): BoundingBox {
  const step = Math.max(
    MIN_GRID_STEP_DEGREES,
    2 ** Math.round(Math.log2((east - west) / GRID_CELLS_PER_VIEW)),
  );
  const roundDown = (degrees: number) => Math.floor(degrees / step) * step;
  const roundUp = (degrees: number) => Math.ceil(degrees / step) * step;
  return [
    Math.max(-180, roundDown(west)),
    Math.max(-90, roundDown(south)),
    Math.min(180, roundUp(east)),
    Math.min(90, roundUp(north)),
  ];
}

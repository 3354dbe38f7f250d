import type { NearbyPlace } from '../../services/api/types';
import type { Position } from '../../services/device/types';
import { getBearingDegrees, getDistanceMeters } from '../../utils/geo';

export const SCAN_RANGE_METERS = 150;
/** A change of distance up to this size neither removes a target nor reorders two. */
export const GPS_NOISE_METERS = 10;

/** The bounds of the radius inside which a place has no bearing. Between them, the radius is the position's accuracy. */
const MIN_HERE_RADIUS_METERS = 5;
const MAX_HERE_RADIUS_METERS = 15;
const HERE_RADIUS_HYSTERESIS_METERS = 5;

/** A place within range, relative to the user's position. */
export interface ScanTarget {
  place: NearbyPlace;
  distanceMeters: number;
  /** Clockwise from true north. Null for a place so close that the position's error exceeds its distance. */
  bearingDegrees: number | null;
}

function createTarget(
  place: NearbyPlace,
  position: Position,
  previousTarget: ScanTarget | undefined,
): ScanTarget | null {
  if (place.lat === null || place.lng === null) {
    return null;
  }
  const point = { lat: place.lat, lng: place.lng };
  const distanceMeters = getDistanceMeters(position, point);
  const rangeMeters =
    SCAN_RANGE_METERS + (previousTarget ? GPS_NOISE_METERS : 0);
  if (distanceMeters > rangeMeters) {
    return null;
  }
  const hereRadiusMeters =
    Math.min(
      Math.max(position.accuracyMeters, MIN_HERE_RADIUS_METERS),
      MAX_HERE_RADIUS_METERS,
    ) +
    (previousTarget?.bearingDegrees === null
      ? HERE_RADIUS_HYSTERESIS_METERS
      : 0);
  const bearingDegrees =
    distanceMeters < hereRadiusMeters
      ? null
      : getBearingDegrees(position, point);
  return { place, distanceMeters, bearingDegrees };
}

/** Returns the places within range, nearest first. `previousTargets` supplies the hysteresis for range, bearing and order. */
export function computeTargets(
  places: readonly NearbyPlace[],
  position: Position,
  previousTargets: readonly ScanTarget[],
): ScanTarget[] {
  const unvisitedPlaces = new Map(places.map(place => [place.id, place]));
  const targets: ScanTarget[] = [];
  let maxDistanceMeters = 0;

  /** Inserts `target` before the first entry that is farther by more than `toleranceMeters`. */
  function insertTarget(target: ScanTarget, toleranceMeters: number): void {
    const thresholdMeters = target.distanceMeters + toleranceMeters;
    // Targets arrive almost in order, so most need no search.
    const index =
      maxDistanceMeters > thresholdMeters
        ? targets.findIndex(other => other.distanceMeters > thresholdMeters)
        : targets.length;
    targets.splice(index, 0, target);
    maxDistanceMeters = Math.max(maxDistanceMeters, target.distanceMeters);
  }

  for (const previousTarget of previousTargets) {
    const place = unvisitedPlaces.get(previousTarget.place.id);
    unvisitedPlaces.delete(previousTarget.place.id);
    const target = place && createTarget(place, position, previousTarget);
    if (target) {
      insertTarget(target, GPS_NOISE_METERS);
    }
  }
  for (const place of unvisitedPlaces.values()) {
    const target = createTarget(place, position, undefined);
    if (target) {
      insertTarget(target, 0);
    }
  }
  return targets;
}

import { useMemo, useState } from 'react';

import { useAreasQuery } from '../../hooks/useAreasQuery';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useNearbyPlacesQuery } from '../../hooks/useNearbyPlacesQuery';
import { useRetainedData } from '../../hooks/useRetainedData';
import type { Area, NearbyPlace } from '../../services/api/types';
import type { Position } from '../../services/device/types';
import {
  findAreaContaining,
  getDistanceMeters,
  type Coordinates,
} from '../../utils/geo';
import { getDeclinationDegrees } from './heading';
import {
  computeTargets,
  GPS_NOISE_METERS,
  SCAN_RANGE_METERS,
  type ScanTarget,
} from './targets';

const MAX_ACCURACY_METERS = 50;
const REFETCH_DISTANCE_METERS = 40;
/** A response holds every place in range until the user is this far from where it was requested. */
const RESPONSE_VALIDITY_METERS = 80;
const REQUEST_RADIUS_METERS =
  SCAN_RANGE_METERS + GPS_NOISE_METERS + RESPONSE_VALIDITY_METERS;
/** The API's maximum. */
const REQUEST_LIMIT = 1000;

export type Surroundings =
  | { status: 'locating' | 'poorFix' | 'loading' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'outsideCoverage'; areas: Area[] }
  | { status: 'empty'; area: Area }
  | { status: 'ready'; targets: ScanTarget[] };

/** Follows `position` in steps of at least REFETCH_DISTANCE_METERS. */
function useRequestCenter(position: Position | null): Coordinates | null {
  const [center, setCenter] = useState<Coordinates | null>(null);
  if (
    position &&
    (!center || getDistanceMeters(center, position) >= REFETCH_DISTANCE_METERS)
  ) {
    setCenter({ lat: position.lat, lng: position.lng });
  }
  return center;
}

function useTargets(
  places: NearbyPlace[] | undefined,
  position: Position | null,
): ScanTarget[] {
  const [last, setLast] = useState({
    places,
    position: null as Position | null,
    targets: [] as ScanTarget[],
  });
  if (
    places &&
    position &&
    (places !== last.places || position !== last.position)
  ) {
    const targets = computeTargets(places, position, last.targets);
    setLast({ places, position, targets });
  }
  return last.targets;
}

/** Watches the position while the screen is active. Returns the places within range or the reason for having none. */
export function useSurroundings(): {
  surroundings: Surroundings;
  declinationDegrees: number;
} {
  const { position, isLive, hasFailed } = useCurrentPosition();
  const fix =
    isLive && position && position.accuracyMeters <= MAX_ACCURACY_METERS
      ? position
      : null;
  const center = useRequestCenter(fix);
  const areasQuery = useAreasQuery();
  const placesQuery = useNearbyPlacesQuery(
    fix &&
      center && {
        ...center,
        radius: REQUEST_RADIUS_METERS,
        limit: REQUEST_LIMIT,
      },
  );

  // An earlier response is retained only where it is complete. Elsewhere it would read as "nothing nearby".
  const [loadedCenter, setLoadedCenter] = useState<Coordinates | null>(null);
  if (placesQuery.data && loadedCenter !== center) {
    setLoadedCenter(center);
  }
  const isResponseValid =
    position !== null &&
    loadedCenter !== null &&
    getDistanceMeters(loadedCenter, position) <= RESPONSE_VALIDITY_METERS;
  const places = useRetainedData({
    ...placesQuery,
    isEnabled: isResponseValid,
  })?.places;
  const targets = useTargets(places, fix);
  const declinationDegrees = useMemo(
    () => (center ? getDeclinationDegrees(center) : 0),
    [center],
  );

  function getSurroundings(): Surroundings {
    if (!fix) {
      return { status: isLive || hasFailed ? 'poorFix' : 'locating' };
    }
    if (places && targets.length > 0) {
      return { status: 'ready', targets };
    }
    if (places && areasQuery.data) {
      const area = findAreaContaining(areasQuery.data, fix);
      return area
        ? { status: 'empty', area }
        : { status: 'outsideCoverage', areas: areasQuery.data };
    }
    const { error, refetch } = places ? areasQuery : placesQuery;
    return error
      ? { status: 'failed', error, retry: refetch }
      : { status: 'loading' };
  }

  return { surroundings: getSurroundings(), declinationDegrees };
}

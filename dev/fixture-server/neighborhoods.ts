import type {
  Area,
  GeocodeResultList,
  Neighborhood,
} from '../../src/services/api/types';
import { createBoundsAround } from '../../src/utils/bounds';
import { CHICAGO, NEW_YORK } from './areas';

const NEIGHBORHOOD_SPAN_METERS = 1000;

function createNeighborhood(
  area: Area,
  name: string,
  latOffset: number,
  [clean, mid, cooked, unrated]: [number, number, number, number],
): Neighborhood {
  return {
    id: `${area.id}-${name.toLowerCase().replaceAll(' ', '-')}`,
    areaId: area.id,
    name,
    bbox: createBoundsAround(
      { ...area.center, lat: area.center.lat + latOffset },
      NEIGHBORHOOD_SPAN_METERS,
    ),
    verdictCounts: { clean, mid, cooked, unrated },
  };
}

/** The counts are fictional. Only West Village and the Loop contain fixture places. */
const FIXTURE_NEIGHBORHOODS = [
  createNeighborhood(NEW_YORK, 'Chelsea', 0.02, [170, 20, 10, 12]),
  createNeighborhood(NEW_YORK, "Hell's Kitchen", 0.04, [3, 0, 0, 1]),
  createNeighborhood(NEW_YORK, 'West Village', 0, [270, 24, 6, 15]),
  createNeighborhood(CHICAGO, 'Logan Square', 0.04, [287, 78, 23, 9]),
  createNeighborhood(CHICAGO, 'Loop', 0, [583, 91, 28, 20]),
];

export function listNeighborhoods(areaId: string): Neighborhood[] {
  return FIXTURE_NEIGHBORHOODS.filter(
    neighborhood => neighborhood.areaId === areaId,
  );
}

export function geocodeNeighborhoods(text: string): GeocodeResultList {
  return {
    results: FIXTURE_NEIGHBORHOODS.filter(({ name }) =>
      name.toLowerCase().includes(text.toLowerCase()),
    ).map(({ name, areaId, bbox }) => ({
      kind: 'neighborhood',
      name,
      description: areaId === CHICAGO.id ? CHICAGO.name : NEW_YORK.name,
      areaId,
      bbox,
    })),
  };
}

import { useMemo } from 'react';

import { useAreasQuery } from '../../hooks/useAreasQuery';
import { useIsOnline } from '../../hooks/useDeviceState';
import { usePlacesInBoundsQuery } from '../../hooks/usePlacesInBoundsQuery';
import { useRetainedData } from '../../hooks/useRetainedData';
import type { Area, BoundingBox } from '../../services/api/types';
import { snapBoundsToGrid } from '../../utils/bounds';
import { findAreaInView, listPlacesInView } from './mapRegions';
import { isLocated, type LocatedPlace } from './placeStacks';
import { isFilterActive, type VerdictFilter } from './verdictFilter';

export type MapStatus =
  | 'outsideCoverage'
  | 'offline'
  | 'failed'
  | 'loading'
  | 'truncated'
  | 'empty'
  | 'emptyWithFilter'
  | 'complete';

export interface MapPlaces {
  /** The latest response, which stays while the next request loads or fails. */
  places: LocatedPlace[];
  placesInView: LocatedPlace[];
  areaInView: Area | undefined;
  status: MapStatus;
  retry(): void;
}

export function useMapPlaces(
  viewBounds: BoundingBox,
  filter: VerdictFilter,
): MapPlaces {
  const isOnline = useIsOnline();
  const areasQuery = useAreasQuery();
  const areaInView = findAreaInView(areasQuery.data ?? [], viewBounds);
  const isOutsideCoverage = areasQuery.data !== undefined && !areaInView;
  const query = usePlacesInBoundsQuery(
    isOutsideCoverage
      ? null
      : {
          bbox: snapBoundsToGrid(viewBounds),
          verdict: isFilterActive(filter) ? [...filter] : undefined,
        },
  );
  const placeList = useRetainedData(query);

  // The server applies the filter. It is repeated here for a retained response to an earlier filter.
  const places = useMemo(
    () =>
      (placeList?.places ?? [])
        .filter(isLocated)
        .filter(place => filter.includes(place.verdict)),
    [placeList, filter],
  );
  const placesInView = useMemo(
    () => listPlacesInView(places, viewBounds),
    [places, viewBounds],
  );

  function getStatus(): MapStatus {
    if (isOutsideCoverage) {
      return 'outsideCoverage';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (query.isError && !query.isFetching) {
      return 'failed';
    }
    if (
      !query.data &&
      (placesInView.length === 0 || query.errorUpdateCount > 0)
    ) {
      return 'loading';
    }
    if (placeList?.truncated) {
      return 'truncated';
    }
    if (placesInView.length === 0) {
      return isFilterActive(filter) ? 'emptyWithFilter' : 'empty';
    }
    return 'complete';
  }

  function retry(): void {
    void query.refetch();
    if (areasQuery.isError) {
      void areasQuery.refetch();
    }
  }

  return { places, placesInView, areaInView, status: getStatus(), retry };
}

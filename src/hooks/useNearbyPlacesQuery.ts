import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../contexts/ServicesContext';
import { listNearbyPlaces } from '../services/api/endpoints';
import { queryKeys } from '../services/api/queryKeys';
import type { NearbyParameters, NearbyPlaceList } from '../services/api/types';

/** Disabled while `parameters` is null. */
export function useNearbyPlacesQuery(
  parameters: NearbyParameters | null,
): UseQueryResult<NearbyPlaceList> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.nearbyPlaces(parameters),
    queryFn: parameters
      ? ({ signal }) => listNearbyPlaces(client, parameters, signal)
      : skipToken,
  });
}

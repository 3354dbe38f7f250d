import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../contexts/ServicesContext';
import { listPlacesInBounds } from '../services/api/endpoints';
import { queryKeys } from '../services/api/queryKeys';
import type { BoundsParameters, PlaceList } from '../services/api/types';

/** Disabled while `parameters` is null. */
export function usePlacesInBoundsQuery(
  parameters: BoundsParameters | null,
): UseQueryResult<PlaceList> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.placesInBounds(parameters),
    queryFn: parameters
      ? ({ signal }) => listPlacesInBounds(client, parameters, signal)
      : skipToken,
  });
}

import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../contexts/ServicesContext';
import { searchPlaces } from '../services/api/endpoints';
import { queryKeys } from '../services/api/queryKeys';
import type { PlaceList, SearchParameters } from '../services/api/types';

/** Disabled while `parameters` is null. */
export function usePlaceSearchQuery(
  parameters: SearchParameters | null,
): UseQueryResult<PlaceList> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.placeSearch(parameters),
    queryFn: parameters
      ? ({ signal }) => searchPlaces(client, parameters, signal)
      : skipToken,
  });
}

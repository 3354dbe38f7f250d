import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../contexts/ServicesContext';
import type { ApiClient } from '../services/api/client';
import { getPlace } from '../services/api/endpoints';
import { queryKeys } from '../services/api/queryKeys';
import type { PlaceDetail } from '../services/api/types';

export function getPlaceQueryOptions(client: ApiClient, placeId: string) {
  return queryOptions({
    queryKey: queryKeys.place(placeId),
    queryFn: ({ signal }) => getPlace(client, placeId, signal),
  });
}

export function usePlaceQuery(placeId: string): UseQueryResult<PlaceDetail> {
  return useQuery(getPlaceQueryOptions(useApiClient(), placeId));
}

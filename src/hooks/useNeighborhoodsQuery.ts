import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../contexts/ServicesContext';
import { listNeighborhoods } from '../services/api/endpoints';
import { queryKeys } from '../services/api/queryKeys';
import type { Neighborhood } from '../services/api/types';

export function useNeighborhoodsQuery(
  areaId: string,
): UseQueryResult<Neighborhood[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.neighborhoods(areaId),
    queryFn: ({ signal }) => listNeighborhoods(client, areaId, signal),
  });
}

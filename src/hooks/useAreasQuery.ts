import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../contexts/ServicesContext';
import { listAreas } from '../services/api/endpoints';
import { queryKeys } from '../services/api/queryKeys';
import type { Area } from '../services/api/types';

export function useAreasQuery(): UseQueryResult<Area[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.areas(),
    queryFn: ({ signal }) => listAreas(client, signal),
    gcTime: Infinity,
  });
}

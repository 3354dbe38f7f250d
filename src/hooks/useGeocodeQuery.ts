import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../contexts/ServicesContext';
import { geocodeText } from '../services/api/endpoints';
import { queryKeys } from '../services/api/queryKeys';
import type {
  GeocodeParameters,
  GeocodeResultList,
} from '../services/api/types';

/** Disabled while `parameters` is null. */
export function useGeocodeQuery(
  parameters: GeocodeParameters | null,
): UseQueryResult<GeocodeResultList> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.geocode(parameters),
    queryFn: parameters
      ? ({ signal }) => geocodeText(client, parameters, signal)
      : skipToken,
  });
}

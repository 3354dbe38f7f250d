import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '../../services/api/queryKeys';
import type { PlaceList, PlaceSummary } from '../../services/api/types';

/** Returns the place from a cached list that is not stale, for display while its full record loads. */
export function useListedPlace(placeId: string): PlaceSummary | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      queryClient
        .getQueriesData<PlaceList | InfiniteData<PlaceList>>({
          queryKey: queryKeys.placeLists(),
          stale: false,
        })
        .flatMap(([, data]) => (data && 'pages' in data ? data.pages : data))
        .flatMap(list => list?.places ?? [])
        .find(place => place.id === placeId),
    [queryClient, placeId],
  );
}

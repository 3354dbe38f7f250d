import {
  skipToken,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../contexts/ServicesContext';
import { listNearbyPlaces, searchPlaces } from '../services/api/endpoints';
import { queryKeys } from '../services/api/queryKeys';
import type {
  NearbyParameters,
  PlaceList,
  PlaceSummary,
  SearchParameters,
} from '../services/api/types';

const PAGE_SIZE = 20;
/** The API rejects a larger `offset`. */
const MAX_OFFSET = 1000;

/** With `lat` and `lng`, the search is by distance. */
export type PlaceSearchParameters = SearchParameters | NearbyParameters;
export type FoundPlace = PlaceSummary & { distanceMeters?: number };

export interface PlaceSearchResults {
  places: FoundPlace[];
  /** More places match than have been loaded. */
  isTruncated: boolean;
  /** The `q` that produced `places`, or an empty string. */
  query: string;
}

export type PlaceSearchQuery = UseInfiniteQueryResult<PlaceSearchResults>;

type Page = PlaceList & Pick<PlaceSearchResults, 'query'>;

function mergePages({ pages }: InfiniteData<Page>): PlaceSearchResults {
  // An ingestion between two requests can shift a place onto the next page.
  const placesById = new Map(
    pages.flatMap(page => page.places).map(place => [place.id, place]),
  );
  return {
    places: [...placesById.values()],
    isTruncated: pages.at(-1)?.truncated ?? false,
    query: pages[0]?.query ?? '',
  };
}

/** Loads matching places page by page. Disabled while `parameters` is null. */
export function usePlaceSearchQuery(
  parameters: PlaceSearchParameters | null,
): PlaceSearchQuery {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: queryKeys.placeSearch(parameters),
    queryFn: parameters
      ? async ({ pageParam, signal }): Promise<Page> => {
          const params = { ...parameters, limit: PAGE_SIZE, offset: pageParam };
          const list = await ('lat' in params
            ? listNearbyPlaces(client, params, signal)
            : searchPlaces(client, params, signal));
          return { ...list, query: parameters.q ?? '' };
        }
      : skipToken,
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.truncated && lastOffset + PAGE_SIZE <= MAX_OFFSET
        ? lastOffset + PAGE_SIZE
        : null,
    select: mergePages,
  });
}

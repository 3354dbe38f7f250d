import { usePlaceQuery } from '../../hooks/usePlaceQuery';
import { useSavedPlace } from '../../hooks/useSavedPlace';
import { isApiError } from '../../services/api/errors';
import type { PlaceDetail } from '../../services/api/types';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import type { DisplayedPlace } from './gradeText';
import { useListedPlace } from './useListedPlace';

interface DisplayedPlaceState {
  /** The first of: the full record, a list row while that loads, the saved snapshot. */
  place: DisplayedPlace | undefined;
  detail: PlaceDetail | undefined;
  savedPlace: SavedPlace | undefined;
  error: Error | null;
  /** True while the request or the read of saved places is in progress. */
  isLoading: boolean;
  refetch(): void;
}

export function useDisplayedPlace(placeId: string): DisplayedPlaceState {
  const { data, error, isFetching, refetch } = usePlaceQuery(placeId);
  const listedPlace = useListedPlace(placeId);
  const { savedPlace, isLoading } = useSavedPlace(placeId);
  // A failed refetch keeps `data`, which a 404 has made obsolete.
  const detail = isApiError(error, 'place_not_found') ? undefined : data;
  return {
    place: detail ?? (error ? undefined : listedPlace) ?? savedPlace?.snapshot,
    detail,
    savedPlace,
    error,
    isLoading: isFetching || isLoading,
    refetch,
  };
}

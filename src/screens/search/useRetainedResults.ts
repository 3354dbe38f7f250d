import type {
  PlaceSearchQuery,
  PlaceSearchResults,
} from '../../hooks/usePlaceSearchQuery';
import { useRetainedData } from '../../hooks/useRetainedData';

/** Returns the latest results that have places. An empty result clears them, because it leaves nothing to show after a failure. */
export function useRetainedResults({
  data,
  error,
  isEnabled,
}: PlaceSearchQuery): PlaceSearchResults | undefined {
  const isEmpty = data?.places.length === 0;
  return useRetainedData({
    data: isEmpty ? undefined : data,
    error,
    isEnabled: isEnabled && !isEmpty,
  });
}

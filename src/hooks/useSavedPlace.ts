import { useEffect, useEffectEvent } from 'react';

import { isApiError } from '../services/api/errors';
import type { SavedPlace } from '../services/storage/savedPlaceSchema';
import { usePlaceQuery } from './usePlaceQuery';
import { useSavedPlaces } from './useSavedPlaces';

interface SavedPlaceState {
  /** Undefined if the place is not saved, and while `isLoading`. */
  savedPlace: SavedPlace | undefined;
  isLoading: boolean;
}

/**
 * Returns the saved entry of the place on screen. Each response to the place's query refreshes the entry,
 * and a grade change counts as seen when the caller unmounts.
 */
export function useSavedPlace(placeId: string): SavedPlaceState {
  const { savedPlaces, status, refreshSnapshots, markGradeSeen } =
    useSavedPlaces();
  const { data, dataUpdatedAt, error, errorUpdatedAt } = usePlaceQuery(placeId);
  const savedPlace = savedPlaces.get(placeId);
  const isSaved = savedPlace !== undefined;

  const isNotFound = isApiError(error, 'place_not_found');
  const place = isNotFound ? null : data;
  const receivedAtMs = isNotFound ? errorUpdatedAt : dataUpdatedAt;
  useEffect(() => {
    if (isSaved && place !== undefined) {
      void refreshSnapshots([{ placeId, place, receivedAtMs }]);
    }
  }, [isSaved, placeId, place, receivedAtMs, refreshSnapshots]);

  const markChangeSeen = useEffectEvent(() => {
    if (savedPlace?.previousGrade) {
      void markGradeSeen(savedPlace);
    }
  });
  useEffect(() => () => markChangeSeen(), []);

  return { savedPlace, isLoading: status === 'loading' };
}

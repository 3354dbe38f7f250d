import { useMemo } from 'react';

import { useDeviceServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import type { StoreSnapshot } from '../services/storage/persistentStore';
import {
  applyPlaceResponses,
  getSavedPlacesStore,
  insertSavedPlace,
  omitSavedPlace,
  recordSeenGrade,
  type PlaceResponse,
  type SavedPlaces,
} from '../services/storage/savedPlaces';
import type { SavedPlace } from '../services/storage/savedPlaceSchema';
import { usePersistentStore } from './useStoredValue';

const MAX_TOAST_NAME_LENGTH = 28;

/** Each action is stable, and resolves to false, after showing a toast, if the write fails. */
interface SavedPlacesActions {
  addSavedPlace(savedPlace: SavedPlace): Promise<boolean>;
  /** Shows a toast with Undo. */
  removeSavedPlace(savedPlace: SavedPlace): Promise<boolean>;
  refreshSnapshots(responses: readonly PlaceResponse[]): Promise<boolean>;
  markGradeSeen(displayedPlace: SavedPlace): Promise<boolean>;
}

interface SavedPlacesState extends SavedPlacesActions {
  savedPlaces: SavedPlaces;
  status: StoreSnapshot<SavedPlaces>['status'];
  reload(): Promise<void>;
}

/** At a large text size, a toast with a long name would cover the screen. */
function shortenName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_TOAST_NAME_LENGTH
    ? `${characters.slice(0, MAX_TOAST_NAME_LENGTH).join('').trimEnd()}…`
    : name;
}

export function useSavedPlaces(): SavedPlacesState {
  const { value, status, update, reload } = usePersistentStore(
    getSavedPlacesStore(useDeviceServices().storage),
  );
  const showToast = useShowToast();
  const actions = useMemo((): SavedPlacesActions => {
    const addSavedPlace = (savedPlace: SavedPlace) =>
      update(places => insertSavedPlace(places, savedPlace));
    return {
      addSavedPlace,
      async removeSavedPlace(savedPlace) {
        const isRemoved = await update(places =>
          omitSavedPlace(places, savedPlace.placeId),
        );
        if (isRemoved) {
          showToast({
            message: `Removed ${shortenName(savedPlace.snapshot.name)}`,
            action: { label: 'Undo', onPress: () => addSavedPlace(savedPlace) },
          });
        }
        return isRemoved;
      },
      refreshSnapshots: responses =>
        update(places => applyPlaceResponses(places, responses)),
      markGradeSeen: displayedPlace =>
        update(places => recordSeenGrade(places, displayedPlace)),
    };
  }, [update, showToast]);
  return { savedPlaces: value, status, reload, ...actions };
}

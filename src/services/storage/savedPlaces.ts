import { formatGrade, type PlaceGrade } from '../../utils/placeText';
import type { PlaceSummary } from '../api/types';
import type { KeyValueStorage } from '../device/types';
import { createPersistentCollection } from './persistentCollection';
import { getSharedStore, type PersistentStore } from './persistentStore';
import {
  savedPlaceSchema,
  snapshotSchema,
  type SavedPlace,
} from './savedPlaceSchema';

export type SavedPlaces = ReadonlyMap<string, SavedPlace>;

/** The API's answer to a place request. `place` is null for `place_not_found`. */
export interface PlaceResponse {
  placeId: string;
  place: PlaceSummary | null;
  receivedAtMs: number;
}

export const SAVED_PLACES_COLLECTION = {
  key: 'savedPlace',
  version: 1,
  schema: savedPlaceSchema,
};

export function getSavedPlacesStore(
  storage: KeyValueStorage,
): PersistentStore<SavedPlaces> {
  return getSharedStore(storage, SAVED_PLACES_COLLECTION.key, () =>
    createPersistentCollection(storage, SAVED_PLACES_COLLECTION),
  );
}

export function createSavedPlace(
  place: PlaceSummary,
  fetchedAt: Date,
  savedAt: Date,
): SavedPlace {
  return savedPlaceSchema.parse({
    placeId: place.id,
    savedAt: savedAt.toISOString(),
    snapshot: { ...place, fetchedAt: fetchedAt.toISOString() },
  });
}

/** Keeps an existing entry for the same place, and with it the original `savedAt`. */
export function insertSavedPlace(
  places: SavedPlaces,
  savedPlace: SavedPlace,
): SavedPlaces {
  return places.has(savedPlace.placeId)
    ? places
    : new Map(places).set(savedPlace.placeId, savedPlace);
}

export function omitSavedPlace(
  places: SavedPlaces,
  placeId: string,
): SavedPlaces {
  const remainingPlaces = new Map(places);
  return remainingPlaces.delete(placeId) ? remainingPlaces : places;
}

/** Returns the time of the latest response that `savedPlace` reflects. */
export function getCheckedAtMs({ notFoundAt, snapshot }: SavedPlace): number {
  return Date.parse(notFoundAt ?? snapshot.fetchedAt);
}

export function isClosed({ status }: PlaceGrade): boolean {
  return status === 'closed_by_authority';
}

function isSameGrade(first: PlaceGrade, second: PlaceGrade): boolean {
  return (
    formatGrade(first) === formatGrade(second) &&
    first.verdict === second.verdict &&
    isClosed(first) === isClosed(second)
  );
}

/** Returns `savedPlace` with `seenGrade` as the grade to compare its snapshot with. */
function setSeenGrade(
  savedPlace: SavedPlace,
  seenGrade: PlaceGrade,
): SavedPlace {
  const { sourceGrade, gradeLabel, badge, verdict, status } = seenGrade;
  return {
    ...savedPlace,
    previousGrade: isSameGrade(seenGrade, savedPlace.snapshot)
      ? null
      : { sourceGrade, gradeLabel, badge, verdict, status },
  };
}

/** Ignores a response that is older than the entry, or whose place is invalid. */
function applyResponse(
  savedPlace: SavedPlace,
  { place, receivedAtMs }: PlaceResponse,
): SavedPlace {
  const checkedAtMs = getCheckedAtMs(savedPlace);
  // A stored time in the future comes from a wrong clock, and must not block refreshes.
  if (receivedAtMs <= checkedAtMs && checkedAtMs <= Date.now()) {
    return savedPlace;
  }
  const receivedAt = new Date(receivedAtMs).toISOString();
  if (place === null) {
    return { ...savedPlace, notFoundAt: receivedAt };
  }
  const snapshot = snapshotSchema.safeParse({
    ...place,
    fetchedAt: receivedAt,
  }).data;
  return snapshot
    ? setSeenGrade(
        { ...savedPlace, snapshot, notFoundAt: null },
        savedPlace.previousGrade ?? savedPlace.snapshot,
      )
    : savedPlace;
}

/** Refreshes the snapshots of the places that are still saved. Returns `places` itself if no entry changed. */
export function applyPlaceResponses(
  places: SavedPlaces,
  responses: readonly PlaceResponse[],
): SavedPlaces {
  let updatedPlaces: Map<string, SavedPlace> | undefined;
  for (const response of responses) {
    const savedPlace = places.get(response.placeId);
    const updatedPlace = savedPlace && applyResponse(savedPlace, response);
    if (updatedPlace && updatedPlace !== savedPlace) {
      updatedPlaces ??= new Map(places);
      updatedPlaces.set(response.placeId, updatedPlace);
    }
  }
  return updatedPlaces ?? places;
}

/** Records the grade in `displayedPlace` as seen. A grade that has changed again since then remains a change. */
export function recordSeenGrade(
  places: SavedPlaces,
  { placeId, snapshot }: SavedPlace,
): SavedPlaces {
  const savedPlace = places.get(placeId);
  return savedPlace
    ? new Map(places).set(placeId, setSeenGrade(savedPlace, snapshot))
    : places;
}

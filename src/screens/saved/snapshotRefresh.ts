import { isApiError } from '../../services/api/errors';
import type { PlaceDetail } from '../../services/api/types';
import {
  getCheckedAtMs,
  type PlaceResponse,
} from '../../services/storage/savedPlaces';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';

const MAX_SNAPSHOT_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_CONCURRENT_REQUESTS = 4;
const MAX_CONSECUTIVE_SERVER_ERRORS = 5;
const RESPONSES_PER_WRITE = 50;

export interface RefreshOptions {
  fetchPlace(placeId: string): Promise<PlaceDetail>;
  /** Resolves to false if the write failed, which ends the refresh. */
  storeResponses(responses: PlaceResponse[]): Promise<boolean>;
}

/** A check time in the future comes from a wrong clock, so it also counts as stale. */
export function isSnapshotStale(
  savedPlace: SavedPlace,
  nowMs: number,
): boolean {
  const ageMs = nowMs - getCheckedAtMs(savedPlace);
  return ageMs > MAX_SNAPSHOT_AGE_MS || ageMs < 0;
}

async function fetchResponse(
  placeId: string,
  fetchPlace: RefreshOptions['fetchPlace'],
): Promise<PlaceResponse> {
  const place = await fetchPlace(placeId).catch((error: unknown) => {
    if (isApiError(error, 'place_not_found')) {
      return null;
    }
    throw error;
  });
  return { placeId, place, receivedAtMs: Date.now() };
}

/**
 * Requests `savedPlaces`, least recently checked first, and stores the responses in batches.
 * Resolves to the last request error, or to null if no request failed.
 */
export async function refreshSavedPlaces(
  savedPlaces: readonly SavedPlace[],
  { fetchPlace, storeResponses }: RefreshOptions,
): Promise<unknown> {
  const queue = [...savedPlaces].sort(
    (first, second) => getCheckedAtMs(first) - getCheckedAtMs(second),
  );
  const responses: PlaceResponse[] = [];
  let lastError: unknown = null;
  let consecutiveErrorCount = 0;

  async function flushResponses(): Promise<void> {
    if (responses.length > 0 && !(await storeResponses(responses.splice(0)))) {
      queue.length = 0;
    }
  }

  async function refreshPlace({ placeId }: SavedPlace): Promise<void> {
    try {
      responses.push(await fetchResponse(placeId, fetchPlace));
      consecutiveErrorCount = 0;
    } catch (error) {
      lastError = error;
      consecutiveErrorCount += 1;
      // An error status may concern one place. Any other failure would recur for the rest.
      if (
        !isApiError(error, 'server') ||
        consecutiveErrorCount >= MAX_CONSECUTIVE_SERVER_ERRORS
      ) {
        queue.length = 0;
      }
    }
  }

  async function runWorker(): Promise<void> {
    for (let next = queue.shift(); next; next = queue.shift()) {
      await refreshPlace(next);
      if (responses.length >= RESPONSES_PER_WRITE) {
        await flushResponses();
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, runWorker));
  await flushResponses();
  return lastError;
}

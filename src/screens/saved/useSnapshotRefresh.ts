import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useApiClient } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useIsOnline, useIsScreenActive } from '../../hooks/useDeviceState';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { getPlace } from '../../services/api/endpoints';
import { getErrorMessage } from '../../services/api/errors';
import { queryKeys } from '../../services/api/queryKeys';
import type { PlaceResponse } from '../../services/storage/savedPlaces';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { isSnapshotStale, refreshSavedPlaces } from './snapshotRefresh';

interface SnapshotRefresh {
  /** True during `refreshAll` only; the automatic refresh shows no indicator. */
  isRefreshing: boolean;
  refreshAll(): Promise<void>;
}

/** Refreshes stale snapshots whenever the screen becomes active or the connection returns. */
export function useSnapshotRefresh(): SnapshotRefresh {
  const { savedPlaces, status, refreshSnapshots } = useSavedPlaces();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const isActive = useIsScreenActive();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);

  function storeResponses(responses: PlaceResponse[]): Promise<boolean> {
    // Place Detail must not show a cached response that is older than the snapshot.
    for (const { placeId } of responses) {
      queryClient.removeQueries({
        queryKey: queryKeys.place(placeId),
        type: 'inactive',
      });
    }
    return refreshSnapshots(responses);
  }

  /** Cancels the running refresh, so that the concurrency limit holds. */
  async function runRefresh(places: SavedPlace[]): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const error = await refreshSavedPlaces(places, {
      fetchPlace: placeId => getPlace(client, placeId, signal),
      storeResponses,
    });
    if (error && !signal.aborted) {
      showToast({ message: `${getErrorMessage(error)} Showing saved grades.` });
    }
  }

  const refreshStalePlaces = useEffectEvent(() => {
    const nowMs = Date.now();
    void runRefresh(
      [...savedPlaces.values()].filter(place => isSnapshotStale(place, nowMs)),
    );
  });
  const canRefresh = isActive && isOnline && status === 'ready';
  useEffect(() => {
    if (canRefresh) {
      refreshStalePlaces();
      return () => controllerRef.current?.abort();
    }
  }, [canRefresh]);

  return {
    isRefreshing,
    async refreshAll() {
      setIsRefreshing(true);
      await runRefresh([...savedPlaces.values()]);
      setIsRefreshing(false);
    },
  };
}

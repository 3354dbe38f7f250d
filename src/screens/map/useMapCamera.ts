import { useCallback, useState } from 'react';

import { useDeviceServices } from '../../contexts/ServicesContext';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { BoundingBox } from '../../services/api/types';
import { LAST_MAP_BOUNDS_STORE } from '../../services/storage/lastMapBounds';
import { getPersistentStore } from '../../services/storage/persistentStore';
import { clampBounds } from '../../utils/bounds';

interface MapCamera {
  /** True until the last view has been read from storage. */
  isRestoring: boolean;
  /** Where the app last sent the map. Null until there is a first view. */
  targetBounds: BoundingBox | null;
  /** What the map shows, as valid bounds. */
  viewBounds: BoundingBox | null;
  setTargetBounds(bounds: BoundingBox): void;
  onBoundsChange(bounds: BoundingBox): void;
}

/** Holds the map's view, and restores it after a restart. */
export function useMapCamera(): MapCamera {
  const { storage } = useDeviceServices();
  const storedBounds = useStoredValue(LAST_MAP_BOUNDS_STORE);
  const [targetBounds, setTargetBounds] = useState<BoundingBox | null>(null);
  const [reportedBounds, setReportedBounds] = useState<BoundingBox | null>(
    null,
  );
  if (!targetBounds && storedBounds.value) {
    setTargetBounds(current => current ?? storedBounds.value);
  }

  const onBoundsChange = useCallback(
    (bounds: BoundingBox) => {
      const validBounds = clampBounds(bounds);
      setReportedBounds(validBounds);
      // `storedBounds.update` would show a toast after every pan on a full device, for a value that the user did not ask to save.
      getPersistentStore(storage, LAST_MAP_BOUNDS_STORE)
        .update(() => validBounds)
        .catch(() => undefined);
    },
    [storage],
  );

  return {
    isRestoring: storedBounds.status === 'loading',
    targetBounds,
    viewBounds: reportedBounds ?? targetBounds,
    setTargetBounds,
    onBoundsChange,
  };
}

import { useCallback, useEffect, useState } from 'react';

import { useShowToast } from '../../contexts/ToastContext';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { usePermission } from '../../hooks/usePermission';
import type { Coordinates } from '../../utils/geo';

export interface LocateAction {
  isLocating: boolean;
  /** Prompts for permission if needed, so call it only after a tap or a grant. */
  start(): Promise<void>;
  cancel(): void;
}

/** Calls `onPosition` with one fresh position after each `start`, and explains a refusal or failure in a toast. */
export function useLocateAction(
  onPosition: (position: Coordinates) => void,
): LocateAction {
  const showToast = useShowToast();
  const { status, request, openSettings } = usePermission('location');
  // A count, so that a `start` batched with the end of the previous one still reruns the effect.
  const [pendingCount, setPendingCount] = useState(0);
  const isLocating = pendingCount > 0;
  const { position, isLive, hasFailed } = useCurrentPosition({
    isEnabled: isLocating,
  });

  useEffect(() => {
    if (pendingCount > 0 && isLive && position) {
      setPendingCount(0);
      onPosition(position);
    } else if (pendingCount > 0 && hasFailed) {
      setPendingCount(0);
      showToast({
        message:
          "Couldn't find your location. Check that location is turned on.",
      });
    }
  }, [pendingCount, isLive, hasFailed, position, onPosition, showToast]);

  const start = useCallback(async () => {
    if (status === 'granted' || (await request())) {
      setPendingCount(count => count + 1);
    } else {
      showToast({
        message: 'Location is off for Placard.',
        action: { label: 'Open Settings', onPress: openSettings },
      });
    }
  }, [status, request, openSettings, showToast]);

  const cancel = useCallback(() => setPendingCount(0), []);
  return { isLocating, start, cancel };
}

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
  const [isLocating, setIsLocating] = useState(false);
  const { position, isLive, hasFailed } = useCurrentPosition({
    isEnabled: isLocating,
  });

  useEffect(() => {
    if (isLocating && isLive && position) {
      setIsLocating(false);
      onPosition(position);
    } else if (isLocating && hasFailed) {
      setIsLocating(false);
      showToast({
        message:
          "Couldn't find your location. Check that location is turned on.",
      });
    }
  }, [isLocating, isLive, hasFailed, position, onPosition, showToast]);

  const start = useCallback(async () => {
    if (status === 'granted' || (await request())) {
      setIsLocating(true);
    } else {
      showToast({
        message: 'Location is off for Placard.',
        action: { label: 'Open Settings', onPress: openSettings },
      });
    }
  }, [status, request, openSettings, showToast]);

  const cancel = useCallback(() => setIsLocating(false), []);
  return { isLocating, start, cancel };
}

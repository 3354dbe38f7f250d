import { useCallback, useEffect, useState } from 'react';

import { useDeviceServices } from '../contexts/ServicesContext';
import type { Position } from '../services/device/types';
import { getDistanceMeters } from '../utils/geo';
import { useIsScreenActive } from './useDeviceState';
import { usePermission } from './usePermission';

// The Play Services provider ignores the native timeout option.
const FIRST_POSITION_TIMEOUT_MS = 15_000;

interface CurrentPositionOptions {
  isEnabled?: boolean;
  /** Ignores updates closer than this to the current position, including changes of accuracy alone. */
  minMovementMeters?: number;
}

interface CurrentPosition {
  /** The last known position, kept while the watch is paused. Null without permission. */
  position: Position | null;
  /** True once the running watch has delivered a position, so `position` does not predate a pause. */
  isLive: boolean;
  /** The watch failed or timed out. It keeps running, and a later position resets this. */
  hasFailed: boolean;
  retry(): void;
}

/** Watches the position while the calling screen is active and location is granted. Never prompts. */
export function useCurrentPosition({
  isEnabled = true,
  minMovementMeters = 0,
}: CurrentPositionOptions = {}): CurrentPosition {
  const { location } = useDeviceServices();
  const { status: permissionStatus, isPrecise } = usePermission('location');
  const isGranted = permissionStatus === 'granted';
  const shouldWatch = useIsScreenActive() && isEnabled && isGranted;
  const [position, setPosition] = useState<Position | null>(null);
  const [watchStatus, setWatchStatus] = useState<'pending' | 'live' | 'failed'>(
    'pending',
  );
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!shouldWatch) {
      return;
    }
    const onError = () => setWatchStatus('failed');
    const timer = setTimeout(onError, FIRST_POSITION_TIMEOUT_MS);
    const onPosition = (next: Position) => {
      clearTimeout(timer);
      setWatchStatus('live');
      setPosition(current =>
        current && getDistanceMeters(current, next) < minMovementMeters
          ? current
          : next,
      );
    };
    const unsubscribe = location.watchPosition(
      { onPosition, onError },
      isPrecise,
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
      setWatchStatus('pending');
    };
  }, [location, shouldWatch, isPrecise, minMovementMeters, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  return {
    position: isGranted ? position : null,
    isLive: watchStatus === 'live',
    hasFailed: watchStatus === 'failed',
    retry,
  };
}

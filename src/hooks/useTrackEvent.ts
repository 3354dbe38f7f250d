import { useCallback } from 'react';

import { useApiClient, useDeviceServices } from '../contexts/ServicesContext';
import { sendEvent, type EventName } from '../services/analytics';

/** Returns a stable function that sends an analytics event in the background. */
export function useTrackEvent(): (name: EventName) => void {
  const { storage } = useDeviceServices();
  const client = useApiClient();
  return useCallback(
    name => {
      void sendEvent(storage, client, name);
    },
    [storage, client],
  );
}

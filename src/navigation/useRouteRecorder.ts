import type { NavigationContainerRef } from '@react-navigation/native';
import { useRef } from 'react';

import { useDeviceServices } from '../contexts/ServicesContext';
import { useTrackEvent } from '../hooks/useTrackEvent';
import type { EventName } from '../services/analytics';
import {
  LAST_TAB_STORE,
  storeResumeValue,
} from '../services/storage/resumeState';
import type { RootStackParamList } from './types';

const ROUTE_EVENTS: Partial<Record<string, EventName>> = {
  Search: 'search_opened',
  Map: 'map_opened',
  Scan: 'scan_opened',
  Saved: 'saved_opened',
  PlaceDetail: 'place_opened',
};

/** Returns a handler for state changes that stores the last tab and sends the focused route's analytics event. */
export function useRouteRecorder(
  navigation: NavigationContainerRef<RootStackParamList>,
): () => void {
  const { storage } = useDeviceServices();
  const trackEvent = useTrackEvent();
  const previousKeyRef = useRef<string>(undefined);

  return function recordRoute() {
    const route = navigation.getCurrentRoute();
    if (!route || route.key === previousKeyRef.current) {
      return;
    }
    previousKeyRef.current = route.key;
    const eventName = ROUTE_EVENTS[route.name];
    if (eventName) {
      trackEvent(eventName);
    }
    const tabName = LAST_TAB_STORE.schema.safeParse(route.name).data;
    if (tabName) {
      storeResumeValue(storage, LAST_TAB_STORE, tabName);
    }
  };
}

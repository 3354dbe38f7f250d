import Geolocation from '@react-native-community/geolocation';

import type { LocationService, Position, PositionObserver } from './types';

const UPDATE_INTERVAL_MS = 1000;
const MAX_POSITION_AGE_MS = 10_000;
const NATIVE_TIMEOUT_MS = 60_000;

/** All observers share one native watch: the library ignores the options of a second watch, and its watch IDs can collide. */
export function createNativeLocation(): LocationService {
  Geolocation.setRNConfiguration({
    // Only react-native-permissions prompts.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // 'auto' never selects Play Services; this value falls back when they are absent.
    locationProvider: 'playServices',
  });

  const observers = new Set<PositionObserver>();
  let watchId = 0;
  let lastPosition: Position | null = null;

  function startWatch(isPrecise: boolean): number {
    return Geolocation.watchPosition(
      ({ coords }) => {
        const position = {
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
        };
        lastPosition = position;
        observers.forEach(observer => observer.onPosition(position));
      },
      () => observers.forEach(observer => observer.onError()),
      {
        enableHighAccuracy: isPrecise,
        distanceFilter: 0,
        interval: UPDATE_INTERVAL_MS,
        fastestInterval: UPDATE_INTERVAL_MS,
        maximumAge: MAX_POSITION_AGE_MS,
        timeout: NATIVE_TIMEOUT_MS,
      },
    );
  }

  return {
    watchPosition(observer, isPrecise) {
      observers.add(observer);
      if (observers.size === 1) {
        watchId = startWatch(isPrecise);
      } else if (lastPosition) {
        observer.onPosition(lastPosition);
      }
      return () => {
        if (observers.delete(observer) && observers.size === 0) {
          Geolocation.clearWatch(watchId);
          lastPosition = null;
        }
      };
    },
  };
}

import type { PermissionName } from '../device/types';
import type {
  BoundsParameters,
  NearbyParameters,
  SearchParameters,
} from './types';

export const queryKeys = {
  areas: () => ['areas'] as const,
  place: (placeId: string) => ['place', placeId] as const,
  placeSearch: (parameters: SearchParameters | null) =>
    ['places', 'search', parameters] as const,
  placesInBounds: (parameters: BoundsParameters | null) =>
    ['places', 'bounds', parameters] as const,
  nearbyPlaces: (parameters: NearbyParameters | null) =>
    ['places', 'nearby', parameters] as const,
  permission: (name: PermissionName) => ['permission', name] as const,
};

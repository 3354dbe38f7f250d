import type { PermissionName } from '../device/types';
import type {
  BoundsParameters,
  GeocodeParameters,
  NearbyParameters,
  SearchParameters,
} from './types';

export const queryKeys = {
  areas: () => ['areas'] as const,
  neighborhoods: (areaId: string) => ['neighborhoods', areaId] as const,
  geocode: (parameters: GeocodeParameters | null) =>
    ['geocode', parameters] as const,
  place: (placeId: string) => ['place', placeId] as const,
  /** The prefix of every key whose data is a list, or pages of lists, of places. */
  placeLists: () => ['places'] as const,
  placeSearch: (parameters: SearchParameters | NearbyParameters | null) =>
    ['places', 'search', parameters] as const,
  placesInBounds: (parameters: BoundsParameters | null) =>
    ['places', 'bounds', parameters] as const,
  nearbyPlaces: (parameters: NearbyParameters | null) =>
    ['places', 'nearby', parameters] as const,
  permission: (name: PermissionName) => ['permission', name] as const,
};

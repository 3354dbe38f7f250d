import type { PlatformOSType } from 'react-native';

import type { PlaceSummary } from '../../services/api/types';
import type { Coordinates } from '../../utils/geo';

export function getCoordinates({ lat, lng }: PlaceSummary): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns a URL for the phone's maps app, or null for a place with neither a street address nor coordinates. */
export function getDirectionsUrl(
  place: PlaceSummary,
  platform: PlatformOSType,
): string | null {
  const coordinates = getCoordinates(place);
  const point = coordinates && `${coordinates.lat},${coordinates.lng}`;
  // The address comes first, because published coordinates can be the center of a postcode.
  const destination = place.streetAddress ? place.address : point;
  if (destination === null) {
    return null;
  }
  const query = encodeURIComponent(destination);
  return platform === 'android'
    ? `geo:${point ?? '0,0'}?q=${query}`
    : `https://maps.apple.com/?daddr=${query}`;
}

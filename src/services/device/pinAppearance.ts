import type { MapPin } from './mapView';

/** Larger counts share one image, such as "9+". */
export const MAX_PIN_COUNT = 9;

// Where pins overlap, the worse verdict is on top.
const Z_INDEXES = { clean: 1, unrated: 2, mid: 3, cooked: 4, selected: 5 };

/** Returns the base name of a file in assets/pins. */
export function getPinImageName(
  { verdict, placeCount }: Pick<MapPin, 'verdict' | 'placeCount'>,
  isSelected: boolean,
): string {
  if (isSelected) {
    return `${verdict}_selected`;
  }
  return `${verdict}_${placeCount > MAX_PIN_COUNT ? 'many' : placeCount}`;
}

export function getPinZIndex(pin: MapPin, isSelected: boolean): number {
  return Z_INDEXES[isSelected ? 'selected' : pin.verdict];
}

/** Returns the image's side in points. It is tight, because a transparent margin would take taps from neighboring pins. */
export function getPinImageSize(
  { placeCount }: Pick<MapPin, 'placeCount'>,
  isSelected: boolean,
): number {
  return isSelected || placeCount > 1 ? 48 : 32;
}

import type { Coordinates } from '../../utils/geo';
import type { BoundingBox, Verdict } from '../api/types';

export interface MapPin extends Coordinates {
  id: string;
  verdict: Verdict;
  placeCount: number;
  accessibilityLabel: string;
}

export interface MapViewProps {
  /** The map fits these bounds on mount, and whenever it receives a new array. */
  targetBounds: BoundingBox;
  /** The space that controls cover. It is excluded from all bounds, and the legal label stays above `bottom`. */
  padding: { top: number; bottom: number };
  pins: readonly MapPin[];
  selectedPinId: string | null;
  /** Must be false without location permission: the platform map would prompt for it. */
  showsUserPosition: boolean;
  /** Called when the camera comes to rest. West is less than east, so either may exceed ±180°. */
  onBoundsChange(bounds: BoundingBox): void;
  onPinPress(pinId: string): void;
  onBackgroundPress(point: Coordinates): void;
}

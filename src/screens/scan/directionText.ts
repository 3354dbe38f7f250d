import { wrapDegrees } from './heading';
import { isInView } from './labelLayout';

export const HERE_TEXT = 'Right here';
export const IN_VIEW_TEXT = 'In view';

const MIN_BEHIND_OFFSET_DEGREES = 135;
const COMPASS_POINTS = [
  'North',
  'Northeast',
  'East',
  'Southeast',
  'South',
  'Southwest',
  'West',
  'Northwest',
];

/** What the camera showed at one moment. */
export interface CameraView {
  headingDegrees: number;
  fieldOfViewDegrees: number;
  labeledPlaceIds: readonly string[];
}

/** Describes a target's direction relative to `view`, or as a compass point without one. */
export function describeDirection(
  placeId: string,
  bearingDegrees: number | null,
  view: CameraView | null,
): string {
  if (bearingDegrees === null) {
    return HERE_TEXT;
  }
  if (!view) {
    return COMPASS_POINTS[Math.round(bearingDegrees / 45) % 8] ?? '';
  }
  const offset = wrapDegrees(bearingDegrees - view.headingDegrees);
  const isLabeled = view.labeledPlaceIds.includes(placeId);
  if (isInView(offset, view.fieldOfViewDegrees, isLabeled)) {
    return IN_VIEW_TEXT;
  }
  if (Math.abs(offset) > MIN_BEHIND_OFFSET_DEGREES) {
    return 'Behind you';
  }
  return offset < 0 ? 'To your left' : 'To your right';
}

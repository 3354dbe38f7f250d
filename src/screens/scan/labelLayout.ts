// The Babel plugin turns each worklet into a constant, so a worklet must be declared before the worklets that call it.
import { RADIANS_PER_DEGREE } from '../../utils/geo';
import { wrapDegrees } from './heading';
import { SCAN_RANGE_METERS } from './targets';

const MAX_LABEL_COUNT = 15;
/** A label that is showing stays until it is this far outside the field of view. */
const EDGE_HYSTERESIS_DEGREES = 2;
/** The space under each label, which holds its pointer. */
export const LABEL_GAP = 8;
export const LABEL_SIDE_MARGIN = 8;

/** The rectangle that labels may occupy. It is as wide as the camera preview. */
export interface LabelViewport {
  width: number;
  height: number;
  fieldOfViewDegrees: number;
}

export interface LabelCandidate {
  id: string;
  bearingDegrees: number;
  distanceMeters: number;
  height: number;
}

export interface LabelPlacement {
  id: string;
  top: number;
}

export interface LabelLayout {
  /** Nearest first. */
  placements: LabelPlacement[];
  /** Includes the candidates for which there is no room. */
  inViewCount: number;
  leftCount: number;
  rightCount: number;
}

/** `offsetDegrees` is the bearing minus the heading, wrapped. */
export function isInView(
  offsetDegrees: number,
  fieldOfViewDegrees: number,
  isShowing: boolean,
): boolean {
  'worklet';
  const margin = isShowing ? EDGE_HYSTERESIS_DEGREES : 0;
  return Math.abs(offsetDegrees) <= fieldOfViewDegrees / 2 + margin;
}

/** Returns the x coordinate at which the camera shows a direction. A direction out of view maps to the nearer edge. */
export function projectOffset(
  offsetDegrees: number,
  viewport: LabelViewport,
): number {
  'worklet';
  const halfAngle = viewport.fieldOfViewDegrees / 2;
  const angle = Math.min(Math.max(offsetDegrees, -halfAngle), halfAngle);
  const ratio =
    Math.tan(angle * RADIANS_PER_DEGREE) /
    Math.tan(halfAngle * RADIANS_PER_DEGREE);
  return (viewport.width / 2) * (1 + ratio);
}

/** Centers a label on `anchorX`, as far as the side margins allow. */
export function getLabelLeft(
  anchorX: number,
  labelWidth: number,
  viewportWidth: number,
): number {
  'worklet';
  const maxLeft = viewportWidth - LABEL_SIDE_MARGIN - labelWidth;
  return Math.max(
    Math.min(anchorX - labelWidth / 2, maxLeft),
    LABEL_SIDE_MARGIN,
  );
}

/**
 * Stacks `labels` upward, each as close as possible to the height that its distance stands for. No two share a vertical range, so
 * they cannot overlap at any heading. `stackHeight` is their total height with gaps.
 */
function stackLabels(
  labels: readonly LabelCandidate[],
  stackHeight: number,
  viewportHeight: number,
): LabelPlacement[] {
  'worklet';
  const placements: LabelPlacement[] = [];
  let minTop = stackHeight;
  let previousTop = viewportHeight;
  for (const label of labels) {
    const slotHeight = label.height + LABEL_GAP;
    minTop -= slotHeight;
    const preferredTop = Math.round(
      (viewportHeight - slotHeight) *
        (1 - label.distanceMeters / SCAN_RANGE_METERS),
    );
    previousTop = Math.min(
      Math.max(preferredTop, minTop),
      previousTop - slotHeight,
    );
    placements.push({ id: label.id, top: previousTop });
  }
  return placements;
}

/** Lays out the nearest candidates in view that fit the viewport. `candidates` must be ordered nearest first. */
export function layOutLabels(
  candidates: readonly LabelCandidate[],
  headingDegrees: number,
  viewport: LabelViewport,
  previousPlacements: readonly LabelPlacement[],
): LabelLayout {
  'worklet';
  const showingIds = new Set(previousPlacements.map(({ id }) => id));
  const labels: LabelCandidate[] = [];
  let stackHeight = 0;
  let inViewCount = 0;
  let leftCount = 0;
  for (const candidate of candidates) {
    const offset = wrapDegrees(candidate.bearingDegrees - headingDegrees);
    const isShowing = showingIds.has(candidate.id);
    if (!isInView(offset, viewport.fieldOfViewDegrees, isShowing)) {
      leftCount += offset < 0 ? 1 : 0;
      continue;
    }
    const nextStackHeight = stackHeight + candidate.height + LABEL_GAP;
    // After one candidate is left out, so is every farther one.
    if (
      labels.length === inViewCount &&
      labels.length < MAX_LABEL_COUNT &&
      nextStackHeight <= viewport.height
    ) {
      labels.push(candidate);
      stackHeight = nextStackHeight;
    }
    inViewCount += 1;
  }
  return {
    placements: stackLabels(labels, stackHeight, viewport.height),
    inViewCount,
    leftCount,
    rightCount: candidates.length - inViewCount - leftCount,
  };
}

export function arePlacementsEqual(
  first: readonly LabelPlacement[],
  second: readonly LabelPlacement[],
): boolean {
  'worklet';
  return (
    first.length === second.length &&
    first.every(
      ({ id, top }, index) =>
        id === second[index]?.id && top === second[index]?.top,
    )
  );
}

import { magvar } from 'magvar';

import type { Coordinates } from '../../utils/geo';

const SMOOTHING_TIME_CONSTANT_MS = 90;
/** About one pixel on the screen. */
const SETTLED_ERROR_DEGREES = 0.05;

/** Returns the equivalent angle in [-180, 180). */
export function wrapDegrees(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Returns the angle to add to a magnetic heading to get a true heading, from the World Magnetic Model. */
export function getDeclinationDegrees(
  { lat, lng }: Coordinates,
  date: Date = new Date(),
): number {
  return magvar(lat, lng, 0, date);
}

/** Moves `current` toward `target` along the shorter arc, at a rate independent of the frame rate. Returns `current` once settled. */
export function smoothHeading(
  current: number,
  target: number,
  elapsedMs: number,
): number {
  'worklet';
  const error = wrapDegrees(target - current);
  if (Math.abs(error) < SETTLED_ERROR_DEGREES) {
    return current;
  }
  const weight = 1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS);
  return wrapDegrees(current + error * weight);
}

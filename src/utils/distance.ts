import type { Country } from '../services/api/types';

export const UNIT_PREFERENCES = ['auto', 'metric', 'imperial'] as const;
export type UnitPreference = (typeof UNIT_PREFERENCES)[number];

const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;
const MAX_DISPLAYED_FEET = 500;

function roundToTens(value: number): number {
  return Math.max(10, Math.round(value / 10) * 10);
}

function formatLargeUnit(value: number, unit: string): string {
  return `${value.toFixed(value < 9.95 ? 1 : 0)} ${unit}`;
}

/** With `units` "auto", a place in the US gets feet and miles, and one in the UK meters and kilometers. */
export function formatDistance(
  meters: number,
  units: UnitPreference,
  country: Country,
): string {
  if (units === 'imperial' || (units === 'auto' && country === 'US')) {
    const feet = meters / METERS_PER_FOOT;
    return roundToTens(feet) <= MAX_DISPLAYED_FEET
      ? `${roundToTens(feet)} ft`
      : formatLargeUnit(feet / FEET_PER_MILE, 'mi');
  }
  return roundToTens(meters) < 1000
    ? `${roundToTens(meters)} m`
    : formatLargeUnit(meters / 1000, 'km');
}

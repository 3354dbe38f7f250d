import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { subYears } from 'date-fns/subYears';

import type { Country } from '../services/api/types';
import { formatCount } from './text';

// parseISO reads `YYYY-MM-DD` as local midnight. `new Date` reads it as UTC, which is the previous day in the US.

const DATE_PATTERNS: Record<Country, string> = {
  US: 'MMM d, yyyy',
  GB: 'd MMM yyyy',
};
const OLD_INSPECTION_YEARS = 3;

/** Formats an ISO calendar date as published, or an ISO timestamp in the device's time zone. */
export function formatDate(isoDate: string, country: Country): string {
  return format(parseISO(isoDate), DATE_PATTERNS[country]);
}

/** Returns the age in whole units, rounded down: "3 weeks ago". A future date is "today". */
export function formatRelativeAge(
  isoDate: string,
  now: Date = new Date(),
): string {
  const date = startOfDay(parseISO(isoDate));
  const dayCount = differenceInCalendarDays(now, date);
  const monthCount = differenceInMonths(startOfDay(now), date);
  if (monthCount >= 12) {
    return `${formatCount(Math.floor(monthCount / 12), 'year')} ago`;
  }
  if (monthCount >= 1) {
    return `${formatCount(monthCount, 'month')} ago`;
  }
  if (dayCount >= 7) {
    return `${formatCount(Math.floor(dayCount / 7), 'week')} ago`;
  }
  if (dayCount >= 2) {
    return `${dayCount} days ago`;
  }
  return dayCount === 1 ? 'yesterday' : 'today';
}

export function isOldInspection(
  isoDate: string,
  now: Date = new Date(),
): boolean {
  return parseISO(isoDate) < subYears(startOfDay(now), OLD_INSPECTION_YEARS);
}

import { useCallback } from 'react';

import { usePreferences } from '../contexts/PreferencesContext';
import type { Country } from '../services/api/types';
import { formatDistance } from '../utils/distance';

/** Returns `formatDistance` bound to the user's unit preference. */
export function useDistanceFormatter(): (
  meters: number,
  country: Country,
) => string {
  const { units } = usePreferences().preferences;
  return useCallback(
    (meters, country) => formatDistance(meters, units, country),
    [units],
  );
}

import type { Country, PlaceCategory, Verdict } from '../services/api/types';

/** Display and sort order. */
export const VERDICTS = [
  'clean',
  'mid',
  'cooked',
  'unrated',
] as const satisfies readonly Verdict[];

export const VERDICT_LABELS: Record<Verdict, string> = {
  clean: 'Clean',
  mid: 'Mid',
  cooked: 'Cooked',
  unrated: 'Unrated',
};

/** Rows omit `other`, which says little: it covers pubs, hotels, shops and trucks. */
export const CATEGORY_LABELS: Record<PlaceCategory, string | null> = {
  restaurant: 'Restaurant',
  cafe: 'Cafe',
  takeaway: 'Takeaway',
  other: null,
};

export const COUNTRY_LABELS: Record<Country, string> = {
  US: 'United States',
  GB: 'United Kingdom',
};

export const INSPECTION_DISCLAIMER =
  'An inspection describes one visit. It is not a guarantee about the present.';

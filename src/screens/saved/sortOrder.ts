import * as z from 'zod/mini';

import type { StoreDefinition } from '../../services/storage/persistentStore';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { VERDICTS } from '../../utils/labels';

export const SORT_ORDERS = ['savedDate', 'name', 'verdict'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  savedDate: 'Saved date',
  name: 'Name',
  verdict: 'Verdict',
};

export const SORT_ORDER_STORE: StoreDefinition<SortOrder> = {
  key: 'savedSortOrder',
  version: 1,
  schema: z.enum(SORT_ORDERS),
  defaultValue: 'savedDate',
};

type Comparator = (first: SavedPlace, second: SavedPlace) => number;

/** Drops case, accents and punctuation. */
function createNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\p{M}\p{P}]/gu, '')
    .toLowerCase();
}

// Cached keys instead of Intl.Collator, which makes a native call per comparison in Hermes.
const nameKeys = new WeakMap<SavedPlace, string>();

function getNameKey(savedPlace: SavedPlace): string {
  const key =
    nameKeys.get(savedPlace) ?? createNameKey(savedPlace.snapshot.name);
  nameKeys.set(savedPlace, key);
  return key;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

const compareSavedDates: Comparator = (first, second) =>
  compareText(second.savedAt, first.savedAt) ||
  compareText(first.placeId, second.placeId);

const compareNames: Comparator = (first, second) =>
  compareText(getNameKey(first), getNameKey(second)) ||
  compareSavedDates(first, second);

const compareVerdicts: Comparator = (first, second) =>
  VERDICTS.indexOf(first.snapshot.verdict) -
    VERDICTS.indexOf(second.snapshot.verdict) || compareNames(first, second);

const COMPARATORS: Record<SortOrder, Comparator> = {
  savedDate: compareSavedDates,
  name: compareNames,
  verdict: compareVerdicts,
};

/** Sorts newest first, by name ignoring case and accents, or from clean to unrated. */
export function sortSavedPlaces(
  savedPlaces: Iterable<SavedPlace>,
  order: SortOrder,
): SavedPlace[] {
  return [...savedPlaces].sort(COMPARATORS[order]);
}

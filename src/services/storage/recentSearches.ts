import * as z from 'zod/mini';

import {
  createLenientArraySchema,
  type StoreDefinition,
} from './persistentStore';

const MAX_RECENT_SEARCHES = 20;

const recentSearchSchema = z.object({
  query: z.string(),
  at: z.iso.datetime(),
});

export type RecentSearch = z.infer<typeof recentSearchSchema>;

export const RECENT_SEARCHES_STORE: StoreDefinition<RecentSearch[]> = {
  key: 'recentSearches',
  version: 1,
  schema: createLenientArraySchema(recentSearchSchema),
  defaultValue: [],
};

export function omitRecentSearch(
  searches: RecentSearch[],
  query: string,
): RecentSearch[] {
  return searches.filter(
    search => search.query.toLowerCase() !== query.toLowerCase(),
  );
}

/** Puts `query` first, replacing an entry that differs only in case or whitespace. */
export function prependRecentSearch(
  searches: RecentSearch[],
  query: string,
  now: Date,
): RecentSearch[] {
  const normalizedQuery = query.trim().replace(/\s+/g, ' ');
  if (normalizedQuery === '') {
    return searches;
  }
  return [
    { query: normalizedQuery, at: now.toISOString() },
    ...omitRecentSearch(searches, normalizedQuery),
  ].slice(0, MAX_RECENT_SEARCHES);
}

import { useMemo } from 'react';

import {
  omitRecentSearch,
  prependRecentSearch,
  RECENT_SEARCHES_STORE,
  type RecentSearch,
} from '../services/storage/recentSearches';
import { useStoredValue } from './useStoredValue';

interface RecentSearches {
  /** Newest first. */
  recentSearches: RecentSearch[];
  addRecentSearch(query: string): Promise<boolean>;
  removeRecentSearch(query: string): Promise<boolean>;
  clearRecentSearches(): Promise<boolean>;
}

export function useRecentSearches(): RecentSearches {
  const { value, update } = useStoredValue(RECENT_SEARCHES_STORE);
  const actions = useMemo(
    () => ({
      addRecentSearch: (query: string) =>
        update(searches => prependRecentSearch(searches, query, new Date())),
      removeRecentSearch: (query: string) =>
        update(searches => omitRecentSearch(searches, query)),
      clearRecentSearches: () => update(() => []),
    }),
    [update],
  );
  return { recentSearches: value, ...actions };
}

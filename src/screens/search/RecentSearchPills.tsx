import History from 'lucide-react-native/icons/history';
import { ScrollView, View } from 'react-native';

import { FilterPill } from '../../components/FilterPill';
import { useShowToast } from '../../contexts/ToastContext';
import { useRecentSearches } from '../../hooks/useRecentSearches';

const REMOVE_ACTIONS = [{ name: 'longpress', label: 'Remove' }];

/** A tap repeats a query, and a long press removes it. */
export function RecentSearchPills({
  onSelectQuery,
}: {
  onSelectQuery(query: string): void;
}) {
  const { recentSearches, addRecentSearch, removeRecentSearch } =
    useRecentSearches();
  const showToast = useShowToast();

  async function removeQuery(query: string): Promise<void> {
    if (await removeRecentSearch(query)) {
      showToast({
        message: 'Removed from recent searches',
        action: { label: 'Undo', onPress: () => addRecentSearch(query) },
      });
    }
  }

  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-5 pb-1"
    >
      {recentSearches.map(({ query }) => (
        <View key={query} className="max-w-[240px]">
          <FilterPill
            label={query}
            aria-label={`Recent search: ${query}`}
            icon={History}
            onPress={() => onSelectQuery(query)}
            onLongPress={() => removeQuery(query)}
            accessibilityActions={REMOVE_ACTIONS}
            onAccessibilityAction={() => removeQuery(query)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PlaceRow } from '../../components/PlaceRow';
import { ScreenContainer } from '../../components/ScreenContainer';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SearchField } from '../../components/SearchField';
import { PlaceRowSkeletons } from '../../components/Skeleton';
import { RequestErrorView, StateView } from '../../components/StateView';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePlaceSearchQuery } from '../../hooks/usePlaceSearchQuery';
import { useRetainedData } from '../../hooks/useRetainedData';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { TabScreenProps } from '../../navigation/types';
import { joinParts } from '../../utils/text';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 300;

export function SearchScreen({ navigation }: TabScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const searchQuery = usePlaceSearchQuery(
    query.length >= MIN_QUERY_LENGTH ? { q: query } : null,
  );
  const results = useRetainedData(searchQuery);
  const paddingBottom = useTabBarInset();
  const openPlace = useCallback(
    (placeId: string) => navigation.navigate('PlaceDetail', { placeId }),
    [navigation],
  );

  function renderEmptyState(): ReactElement | null {
    if (searchQuery.isLoading) {
      return <PlaceRowSkeletons />;
    }
    if (searchQuery.isError) {
      return (
        <RequestErrorView
          error={searchQuery.error}
          onRetry={searchQuery.refetch}
        />
      );
    }
    return results ? (
      <StateView
        icon={SearchX}
        title="No places found"
        message="Check the spelling, or try fewer words."
        action={{ label: 'Clear search', onPress: () => setText('') }}
      />
    ) : null;
  }

  return (
    <ScreenContainer>
      <View className="gap-2.5 px-5 pb-1">
        <ScreenTitle
          title="Placard"
          subtitle="Know the kitchen before you order."
        />
        <SearchField
          label="Restaurant, cafe or takeaway"
          value={text}
          onChangeText={setText}
        />
      </View>
      <FlashList
        data={results?.places}
        keyExtractor={place => place.id}
        renderItem={({ item }) => (
          <PlaceRow
            place={item}
            subtitle={joinParts([item.streetAddress, item.areaName])}
            onPress={openPlace}
          />
        )}
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={{ paddingBottom }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </ScreenContainer>
  );
}

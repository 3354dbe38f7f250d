import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RadioPills } from '../../components/RadioPills';
import { useDeviceServices } from '../../contexts/ServicesContext';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { useScrollRestoration } from '../../hooks/useScrollRestoration';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { storeResumeValue } from '../../services/storage/resumeState';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { useThemeColors } from '../../theme/colors';
import { SavedListNotices } from './SavedListNotices';
import { SavedRow } from './SavedRow';
import {
  SORT_ORDER_LABELS,
  SORT_ORDER_STORE,
  SORT_ORDERS,
  sortSavedPlaces,
  type SortOrder,
} from './sortOrder';
import { useSnapshotRefresh } from './useSnapshotRefresh';

// The default anchors the list to a row, which would scroll away from a new sort order or a new notice.
const NO_SCROLL_ANCHOR = { disabled: true };

const getPlaceId = ({ placeId }: SavedPlace): string => placeId;

interface SavedListProps {
  initialSortOrder: SortOrder;
  onOpenPlace(placeId: string): void;
}

export function SavedList({ initialSortOrder, onOpenPlace }: SavedListProps) {
  const { savedPlaces, removeSavedPlace } = useSavedPlaces();
  const { isRefreshing, refreshAll } = useSnapshotRefresh();
  const { storage } = useDeviceServices();
  const colors = useThemeColors();
  const paddingBottom = useTabBarInset();
  const [sortOrder, setSortOrder] = useState(initialSortOrder);
  const places = useMemo(
    () => sortSavedPlaces(savedPlaces.values(), sortOrder),
    [savedPlaces, sortOrder],
  );

  const listRef = useRef<FlashListRef<SavedPlace>>(null);
  const scrollProps = useScrollRestoration(
    'saved',
    listRef,
    places,
    getPlaceId,
  );
  useScrollToTop(listRef);

  const revealedRowRef = useRef<SwipeableMethods | null>(null);
  const closeOtherRow = useCallback((row: SwipeableMethods | null) => {
    if (revealedRowRef.current !== row) {
      revealedRowRef.current?.close();
    }
    revealedRowRef.current = row;
  }, []);

  function selectSortOrder(order: SortOrder): void {
    closeOtherRow(null);
    setSortOrder(order);
    storeResumeValue(storage, SORT_ORDER_STORE, order);
  }

  return (
    <FlashList
      ref={listRef}
      testID="saved-list"
      data={places}
      keyExtractor={getPlaceId}
      renderItem={({ item }) => (
        <SavedRow
          savedPlace={item}
          onOpen={onOpenPlace}
          onDelete={removeSavedPlace}
          onReveal={closeOtherRow}
        />
      )}
      ListHeaderComponent={
        <View className="gap-2.5 px-5 pb-1.5">
          <RadioPills
            label="Sort by"
            options={SORT_ORDERS}
            optionLabels={SORT_ORDER_LABELS}
            selectedOption={sortOrder}
            onSelect={selectSortOrder}
          />
          <SavedListNotices places={places} />
        </View>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshAll}
          tintColor={colors.textMuted}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom }}
      {...scrollProps}
    />
  );
}

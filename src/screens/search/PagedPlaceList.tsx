import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { PlaceRowSkeletons } from '../../components/Skeleton';
import { OfflineView, RequestErrorView } from '../../components/StateView';
import { Typography } from '../../components/Typography';
import { useIsOnline } from '../../hooks/useDeviceState';
import type {
  FoundPlace,
  PlaceSearchQuery,
  PlaceSearchResults,
} from '../../hooks/usePlaceSearchQuery';
import { useScrollRestoration } from '../../hooks/useScrollRestoration';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { RestorableList } from '../../services/storage/resumeState';
import { joinParts } from '../../utils/text';

// The default anchors the list to a row, which would scroll when a new search reorders the rows.
const NO_SCROLL_ANCHOR = { disabled: true };

const getPlaceId = (place: FoundPlace) => place.id;

interface PagedPlaceListProps {
  searchQuery: PlaceSearchQuery;
  /** The query's data, or earlier data while it loads or has failed. */
  results: PlaceSearchResults | undefined;
  renderPlace(place: FoundPlace): ReactElement;
  header?: ReactNode;
  /** Shown when the search succeeded with no places. */
  emptyView: ReactElement;
  /** Shown in place of skeletons while the search cannot start. */
  blockedView?: ReactElement | null;
  /** Stores the scroll position under this name, for the next launch. */
  listName?: RestorableList;
}

function StaleResultsNotice({
  searchQuery,
  results,
}: Pick<PagedPlaceListProps, 'searchQuery'> & { results: PlaceSearchResults }) {
  const isOnline = useIsOnline();
  const hasFailed = searchQuery.isError && !searchQuery.isFetchNextPageError;
  if (isOnline && !hasFailed) {
    return null;
  }
  const subject = results.query ? `results for “${results.query}”` : 'results';
  return (
    <Notice
      icon={isOnline ? CloudAlert : WifiOff}
      action={{ label: 'Retry', onPress: searchQuery.refetch }}
      className="mx-5 my-1"
    >
      {joinParts(
        [!isOnline && "You're offline.", `These are earlier ${subject}.`],
        ' ',
      )}
    </Notice>
  );
}

function ListFooter({ searchQuery }: Pick<PagedPlaceListProps, 'searchQuery'>) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = searchQuery;
  if (hasNextPage) {
    return isError && !isFetching ? (
      <Notice
        icon={CloudAlert}
        action={{ label: 'Load more', onPress: fetchNextPage }}
        className="mx-5 mt-3"
      >
        More places didn't load.
      </Notice>
    ) : (
      <PlaceRowSkeletons rowCount={2} />
    );
  }
  return data?.isTruncated ? (
    <Typography variant="caption" color="textMuted" className="p-5 text-center">
      There are more places. Search by name and street to narrow the list.
    </Typography>
  ) : null;
}

/** A list of places that loads the next page near its end, with its loading, offline and error states. */
export function PagedPlaceList({
  searchQuery,
  results,
  renderPlace,
  header,
  emptyView,
  blockedView,
  listName,
}: PagedPlaceListProps) {
  const listRef = useRef<FlashListRef<FoundPlace>>(null);
  const isOnline = useIsOnline();
  const paddingBottom = useTabBarInset();
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results?.query]);
  // After the effect above, so that a restored position is not reset.
  const scrollProps = useScrollRestoration(
    listName ?? null,
    listRef,
    results?.places,
    getPlaceId,
  );

  const { data, error, hasNextPage, isFetching, refetch } = searchQuery;

  function renderEmptyState(): ReactElement {
    if (!isOnline) {
      // A disabled query has no request to repeat.
      return <OfflineView onRetry={() => searchQuery.isEnabled && refetch()} />;
    }
    if (error && !isFetching) {
      return <RequestErrorView error={error} onRetry={refetch} />;
    }
    return data ? emptyView : (blockedView ?? <PlaceRowSkeletons />);
  }

  function loadNextPage(): void {
    if (hasNextPage && !error) {
      void searchQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="place-list"
      data={results?.places}
      keyExtractor={getPlaceId}
      {...scrollProps}
      renderItem={({ item }) => renderPlace(item)}
      ListHeaderComponent={
        <View>
          {header}
          {results && (
            <StaleResultsNotice searchQuery={searchQuery} results={results} />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={<ListFooter searchQuery={searchQuery} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{ paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

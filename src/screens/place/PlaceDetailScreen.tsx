import MapPinX from 'lucide-react-native/icons/map-pin-x';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContainer } from '../../components/ScreenContainer';
import { RequestErrorView, StateView } from '../../components/StateView';
import { useAreasQuery } from '../../hooks/useAreasQuery';
import { usePlaceQuery } from '../../hooks/usePlaceQuery';
import type { RootScreenProps } from '../../navigation/types';
import { isApiError } from '../../services/api/errors';
import { GradeSummary } from './GradeSummary';
import { PlaceActions } from './PlaceActions';
import { PlaceFootnotes } from './PlaceFootnotes';
import { PlaceHeader } from './PlaceHeader';
import { PlaceSections } from './PlaceSections';
import { PlaceSkeleton, SectionsSkeleton } from './PlaceSkeletons';
import { PlaceTopBar } from './PlaceTopBar';
import { useListedPlace } from './useListedPlace';

/** The scroll offset at which the first line of the heading is under the top bar. */
const TITLE_SCROLL_OFFSET = 36;
const BOTTOM_GAP = 16;

function PlaceDetailContent({
  navigation,
  route,
}: RootScreenProps<'PlaceDetail'>) {
  const { placeId } = route.params;
  const { data, error, isFetching, refetch } = usePlaceQuery(placeId);
  const listedPlace = useListedPlace(placeId);
  const areasQuery = useAreasQuery();
  const { bottom } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  const isNotFound = isApiError(error, 'place_not_found');
  const detail = isNotFound ? undefined : data;
  const place = detail ?? (error ? undefined : listedPlace);
  const area = areasQuery.data?.find(({ id }) => id === place?.areaId);

  function renderContent(): ReactElement {
    if (place) {
      return (
        <View className="gap-3 px-5">
          <PlaceHeader place={place} />
          <GradeSummary place={place} area={area} />
          <PlaceActions place={place} navigation={navigation} />
          {detail ? (
            <PlaceSections
              place={detail}
              area={area}
              onOpenPlace={id =>
                navigation.push('PlaceDetail', { placeId: id })
              }
            />
          ) : (
            <SectionsSkeleton />
          )}
          <PlaceFootnotes area={area} />
        </View>
      );
    }
    if (isNotFound) {
      return (
        <StateView
          icon={MapPinX}
          title="Place not found"
          message="It may have closed or changed its name, or the link may be incomplete."
          action={{
            label: 'Search for a place',
            onPress: () =>
              navigation.popTo('Tabs', {
                screen: 'Search',
                params: { shouldFocus: true },
              }),
          }}
        />
      );
    }
    return error && !isFetching ? (
      <RequestErrorView
        error={error}
        title="This place didn't load"
        onRetry={() => Promise.all([refetch(), areasQuery.refetch()])}
      />
    ) : (
      <PlaceSkeleton />
    );
  }

  return (
    <ScreenContainer>
      <PlaceTopBar title={isScrolled ? place?.name : undefined} />
      <ScrollView
        contentContainerClassName="grow"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <View
          className="grow pt-1"
          style={{ paddingBottom: bottom + BOTTOM_GAP }}
        >
          {renderContent()}
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}

export function PlaceDetailScreen(props: RootScreenProps<'PlaceDetail'>) {
  // A link opened on this screen replaces its params; the key resets the scroll offset and expanded rows.
  return <PlaceDetailContent key={props.route.params.placeId} {...props} />;
}

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../components/Notice';
import { ScreenContainer } from '../../components/ScreenContainer';
import { RequestErrorView, StateView } from '../../components/StateView';
import { useAreasQuery } from '../../hooks/useAreasQuery';
import { createSearchAction } from '../../navigation/searchAction';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorMessage, isApiError } from '../../services/api/errors';
import { SavedPlaceNotices } from '../saved/SavedPlaceNotices';
import { GradeSummary } from './GradeSummary';
import { PlaceActions } from './PlaceActions';
import { PlaceFootnotes } from './PlaceFootnotes';
import { PlaceHeader } from './PlaceHeader';
import { PlaceSections } from './PlaceSections';
import { PlaceSkeleton, SectionsSkeleton } from './PlaceSkeletons';
import { PlaceTopBar } from './PlaceTopBar';
import { useDisplayedPlace } from './useDisplayedPlace';

/** The scroll offset at which the first line of the heading is under the top bar. */
const TITLE_SCROLL_OFFSET = 36;
const BOTTOM_GAP = 16;

function PlaceDetailContent({
  navigation,
  route,
}: RootScreenProps<'PlaceDetail'>) {
  const { place, detail, savedPlace, error, isLoading, refetch } =
    useDisplayedPlace(route.params.placeId);
  const areasQuery = useAreasQuery();
  const { bottom } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  // A snapshot has no step on the area's scale, and the area's refresh date does not apply to it.
  const isSnapshotOnly = !detail && error !== null;
  const area = isSnapshotOnly
    ? undefined
    : areasQuery.data?.find(({ id }) => id === place?.areaId);

  function retry(): void {
    refetch();
    void areasQuery.refetch();
  }

  function renderContent(): ReactElement {
    if (place) {
      return (
        <View className="gap-3 px-5">
          <PlaceHeader place={place} />
          {savedPlace && (
            <SavedPlaceNotices
              savedPlace={savedPlace}
              error={error}
              onRetry={retry}
            />
          )}
          {!savedPlace && error && (
            <Notice
              icon={CloudAlert}
              action={{ label: 'Retry', onPress: retry }}
            >
              {getErrorMessage(error)} These details were loaded earlier.
            </Notice>
          )}
          <GradeSummary place={place} area={area} />
          <PlaceActions
            place={place}
            isRemoved={Boolean(savedPlace?.notFoundAt)}
            navigation={navigation}
          />
          {detail && (
            <PlaceSections
              place={detail}
              area={area}
              onOpenPlace={placeId =>
                navigation.push('PlaceDetail', { placeId })
              }
            />
          )}
          {!detail && !error && <SectionsSkeleton />}
          <PlaceFootnotes area={area} />
        </View>
      );
    }
    if (isLoading || !error) {
      return <PlaceSkeleton />;
    }
    return isApiError(error, 'place_not_found') ? (
      <StateView
        icon={MapPinX}
        title="Place not found"
        message="It may have closed or changed its name, or the link may be incomplete."
        action={createSearchAction(navigation)}
      />
    ) : (
      <RequestErrorView
        error={error}
        title="This place didn't load"
        onRetry={retry}
      />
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

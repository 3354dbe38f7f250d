import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AreaList } from '../../components/AreaList';
import { PlaceRow } from '../../components/PlaceRow';
import { SectionHeading } from '../../components/SectionHeading';
import { StateView } from '../../components/StateView';
import { useAreasQuery } from '../../hooks/useAreasQuery';
import { usePlaceSearchQuery } from '../../hooks/usePlaceSearchQuery';
import type { Area } from '../../services/api/types';
import { findAreaContaining, type Coordinates } from '../../utils/geo';
import { formatStreetAndCategory } from '../../utils/placeText';
import { joinParts } from '../../utils/text';
import { PagedPlaceList } from './PagedPlaceList';
import { useRetainedResults } from './useRetainedResults';
import { useSearchOrigin } from './useSearchOrigin';

const RADIUS_METERS = 5000;

interface NearMeListProps {
  /** Scrolls with the list, above its heading. */
  header: ReactNode;
  onOpenPlace(placeId: string): void;
  onSelectArea(area: Area): void;
}

function NoNearbyPlacesView({
  origin,
  onSelectArea,
}: Pick<NearMeListProps, 'onSelectArea'> & { origin: Coordinates | null }) {
  const { data: areas } = useAreasQuery();
  const isCovered = areas && origin && findAreaContaining(areas, origin);
  return (
    <View>
      <StateView
        icon={MapPinX}
        title={isCovered ? 'No places nearby' : 'No covered area nearby'}
        message="Pick an area that Placard covers, then search it by name."
      />
      {areas && <AreaList areas={areas} onSelectArea={onSelectArea} />}
    </View>
  );
}

export function NearMeList({
  header,
  onOpenPlace,
  onSelectArea,
}: NearMeListProps) {
  const { origin, blockedView, accuracyNotice } = useSearchOrigin(true);
  const searchQuery = usePlaceSearchQuery(
    origin && { ...origin, radius: RADIUS_METERS },
  );
  const results = useRetainedResults(searchQuery);
  const nearestPlace = results?.places[0];
  return (
    <PagedPlaceList
      searchQuery={searchQuery}
      results={results}
      listName="nearMe"
      header={
        <>
          {header}
          <SectionHeading
            title="Near me"
            note={joinParts(
              [nearestPlace?.neighborhoodName, nearestPlace?.areaName],
              ', ',
            )}
            className="px-5 pt-3"
          />
          {nearestPlace && accuracyNotice}
        </>
      }
      renderPlace={place => (
        <PlaceRow
          place={place}
          subtitle={formatStreetAndCategory(place)}
          dateStyle="relative"
          distanceMeters={place.distanceMeters}
          onPress={onOpenPlace}
        />
      )}
      emptyView={
        <NoNearbyPlacesView origin={origin} onSelectArea={onSelectArea} />
      }
      blockedView={blockedView}
    />
  );
}

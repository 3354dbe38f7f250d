import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { PlaceRow } from '../../components/PlaceRow';
import { SectionHeading } from '../../components/SectionHeading';
import { PlaceRowSkeletons } from '../../components/Skeleton';
import { useNearbyPlacesQuery } from '../../hooks/useNearbyPlacesQuery';
import type { Coordinates } from '../../utils/geo';
import { formatStreetAndCategory } from '../../utils/placeText';

const ALTERNATIVE_COUNT = 3;
const RADIUS_METERS = 5000;

interface CleanAlternativesProps {
  /** The position of the displayed place, not of the user. */
  origin: Coordinates;
  onOpenPlace(placeId: string): void;
}

export function CleanAlternatives({
  origin,
  onOpenPlace,
}: CleanAlternativesProps) {
  const { data, isPending, refetch } = useNearbyPlacesQuery({
    ...origin,
    radius: RADIUS_METERS,
    verdict: ['clean'],
    limit: ALTERNATIVE_COUNT,
  });
  if (data?.places.length === 0) {
    return null;
  }
  return (
    // The rows bring their own gutter.
    <View className="-mx-5 mt-2">
      <SectionHeading
        title="Clean places nearby"
        note="Distance from this place"
        className="px-5"
      />
      {data?.places.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          subtitle={formatStreetAndCategory(place)}
          dateStyle="relative"
          distanceMeters={place.distanceMeters}
          onPress={onOpenPlace}
        />
      ))}
      {isPending && <PlaceRowSkeletons rowCount={ALTERNATIVE_COUNT} />}
      {!isPending && !data && (
        <Notice
          icon={CloudAlert}
          action={{ label: 'Retry', onPress: refetch }}
          className="mx-5 mt-2"
        >
          Nearby places didn't load.
        </Notice>
      )}
    </View>
  );
}

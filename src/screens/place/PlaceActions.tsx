import MapIcon from 'lucide-react-native/icons/map';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import type { RootScreenProps } from '../../navigation/types';
import type { PlaceSummary } from '../../services/api/types';
import { SaveButton } from './actions/SaveButton';
import { ShareButton } from './actions/ShareButton';
import { getCoordinates } from './placeLocation';

interface PlaceActionsProps {
  place: PlaceSummary;
  /** The source no longer lists the place, so it has no pin. */
  isRemoved: boolean;
  navigation: RootScreenProps<'PlaceDetail'>['navigation'];
}

export function PlaceActions({
  place,
  isRemoved,
  navigation,
}: PlaceActionsProps) {
  const coordinates = getCoordinates(place);
  return (
    <View className="flex-row flex-wrap gap-2">
      <SaveButton place={place} className="grow" />
      <ShareButton place={place} className="grow" />
      {coordinates && !isRemoved && (
        <ActionButton
          label="Open in Map"
          variant="secondary"
          icon={MapIcon}
          className="grow"
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'Map',
              params: { focusPlace: { id: place.id, ...coordinates } },
            })
          }
        />
      )}
    </View>
  );
}

import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Notice } from '../../components/Notice';
import { PlaceRow } from '../../components/PlaceRow';
import { PlaceRowSkeletons } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { Typography } from '../../components/Typography';
import { formatStreetAndCategory } from '../../utils/placeText';
import { formatCount } from '../../utils/text';
import type { LocatedPlace } from './placeStacks';
import { STATUS_MESSAGES } from './statusMessages';
import type { MapStatus } from './useMapPlaces';

/** A longer list is virtualized, in a sheet of fixed height. */
const MAX_FITTED_ROW_COUNT = 5;

interface PlaceListSheetProps {
  isOpen: boolean;
  title: string;
  places: readonly LocatedPlace[];
  status: MapStatus;
  onClose(): void;
  onOpenPlace(placeId: string): void;
}

export function PlaceListSheet({
  isOpen,
  title,
  places,
  status,
  onClose,
  onOpenPlace,
}: PlaceListSheetProps) {
  const message = STATUS_MESSAGES[status];
  const isTall = places.length > MAX_FITTED_ROW_COUNT;

  const renderRow = (place: LocatedPlace) => (
    <PlaceRow
      place={place}
      subtitle={formatStreetAndCategory(place)}
      dateStyle="relative"
      onPress={onOpenPlace}
    />
  );
  const header = (
    <View className="gap-2 px-5">
      <Typography variant="caption" color="textMuted">
        {formatCount(places.length, 'place')}
      </Typography>
      {message && <Notice icon={message.icon}>{message.text}</Notice>}
    </View>
  );

  function renderContent() {
    if (isTall) {
      return (
        <FlashList
          data={places}
          keyExtractor={place => place.id}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={header}
        />
      );
    }
    if (places.length === 0 && status === 'loading') {
      return <PlaceRowSkeletons rowCount={3} />;
    }
    if (places.length === 0 && message) {
      return (
        <ScrollView>
          <StateView
            icon={message.icon}
            title={message.text}
            message="This list follows the map and its filters."
            action={{ label: 'Back to the map', onPress: onClose }}
          />
        </ScrollView>
      );
    }
    return (
      <ScrollView alwaysBounceVertical={false}>
        {header}
        {places.map(place => (
          <Fragment key={place.id}>{renderRow(place)}</Fragment>
        ))}
      </ScrollView>
    );
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      isTall={isTall}
      title={title}
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { PlaceRow } from '../../components/PlaceRow';
import { joinParts } from '../../utils/text';
import { describeDirection, type CameraView } from './directionText';
import type { ScanTarget } from './targets';

interface TargetListProps {
  targets: readonly ScanTarget[];
  /** Directions are relative to this view. Without it they are compass points. */
  view: CameraView | null;
  onOpenPlace(placeId: string): void;
  header?: ReactElement;
  emptyState?: ReactElement;
  paddingBottom?: number;
}

export function TargetList({
  targets,
  view,
  onOpenPlace,
  header,
  emptyState,
  paddingBottom,
}: TargetListProps) {
  return (
    <FlashList
      data={targets}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place, bearingDegrees, distanceMeters } }) => (
        <PlaceRow
          place={place}
          subtitle={joinParts([
            describeDirection(place.id, bearingDegrees, view),
            place.streetAddress,
          ])}
          dateStyle="relative"
          distanceMeters={distanceMeters}
          onPress={onOpenPlace}
        />
      )}
      // Anchoring to the first row would scroll a nearer place out of sight as the user walks.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

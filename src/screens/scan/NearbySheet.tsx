import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { FilterPill } from '../../components/FilterPill';
import { StateView } from '../../components/StateView';
import {
  describeDirection,
  IN_VIEW_TEXT,
  type CameraView,
} from './directionText';
import { TargetList } from './TargetList';
import type { ScanTarget } from './targets';

/** The moment at which the list was opened. Rows do not move as the user lowers the phone or the position drifts. */
export interface ScanSnapshot {
  targets: readonly ScanTarget[];
  view: CameraView | null;
}

interface NearbyListProps {
  snapshot: ScanSnapshot;
  onOpenPlace(placeId: string): void;
}

function NearbyList({
  snapshot: { targets, view },
  onOpenPlace,
}: NearbyListProps) {
  const [isFiltered, setIsFiltered] = useState(false);
  const targetsInView = targets.filter(
    ({ place, bearingDegrees }) =>
      describeDirection(place.id, bearingDegrees, view) === IN_VIEW_TEXT,
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 px-5">
        <FilterPill
          label={`All · ${targets.length}`}
          isSelected={!isFiltered}
          onPress={() => setIsFiltered(false)}
        />
        <FilterPill
          label={`${IN_VIEW_TEXT} · ${targetsInView.length}`}
          isSelected={isFiltered}
          onPress={() => setIsFiltered(true)}
        />
      </View>
      <TargetList
        // A change of filter starts at the top.
        key={String(isFiltered)}
        targets={isFiltered ? targetsInView : targets}
        view={view}
        onOpenPlace={onOpenPlace}
        emptyState={
          <StateView
            icon={ScanLine}
            title="Nothing in view"
            message="The places nearby are in other directions."
            action={{ label: 'Show all', onPress: () => setIsFiltered(false) }}
          />
        }
      />
    </>
  );
}

export function NearbySheet({
  isOpen,
  onClose,
  snapshot,
  onOpenPlace,
}: NearbyListProps & { isOpen: boolean; onClose(): void }) {
  return (
    <BottomSheet isTall isOpen={isOpen} onClose={onClose} title="Nearby">
      <NearbyList
        snapshot={snapshot}
        onOpenPlace={placeId => {
          onClose();
          onOpenPlace(placeId);
        }}
      />
    </BottomSheet>
  );
}

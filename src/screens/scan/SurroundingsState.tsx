import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AreaList } from '../../components/AreaList';
import { BottomSheet } from '../../components/BottomSheet';
import { PlaceRowSkeletons } from '../../components/Skeleton';
import { RequestErrorView, StateView } from '../../components/StateView';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import type { TabScreenProps } from '../../navigation/types';
import type { Area } from '../../services/api/types';
import { SCAN_RANGE_METERS } from './targets';
import type { Surroundings } from './useSurroundings';

type ScanNavigation = TabScreenProps<'Scan'>['navigation'];

function OutsideCoverageState({ areas }: { areas: Area[] }) {
  const navigation = useNavigation<ScanNavigation>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showAreaOnMap(area: Area): void {
    setIsSheetOpen(false);
    navigation.navigate('Map', { areaId: area.id });
  }

  return (
    <>
      <StateView
        icon={Globe}
        title="No covered area nearby"
        message="Scan works in the US and UK areas that Placard covers."
        action={{
          label: 'See covered areas',
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Covered areas"
      >
        <ScrollView>
          <AreaList areas={areas} onSelectArea={showAreaOnMap} />
        </ScrollView>
      </BottomSheet>
    </>
  );
}

/** Says why there are no places to show. */
export function SurroundingsState({
  surroundings,
}: {
  surroundings: Surroundings;
}) {
  const navigation = useNavigation<ScanNavigation>();
  const formatDistance = useDistanceFormatter();
  const mapAction = {
    label: 'Open the map',
    onPress: () => navigation.navigate('Map'),
  };

  switch (surroundings.status) {
    case 'poorFix':
      return (
        <StateView
          icon={LocateFixed}
          title="Waiting for a better location fix."
          message="Check that location is on, and step outside if you can."
          action={mapAction}
        />
      );
    case 'failed':
      return (
        <RequestErrorView
          error={surroundings.error}
          onRetry={surroundings.retry}
        />
      );
    case 'outsideCoverage':
      return <OutsideCoverageState areas={surroundings.areas} />;
    case 'empty':
      return (
        <StateView
          icon={Store}
          title="Nothing nearby"
          message={`Placard knows of no places within ${formatDistance(SCAN_RANGE_METERS, surroundings.area.country)} of you.`}
          action={mapAction}
        />
      );
    default:
      return <PlaceRowSkeletons />;
  }
}

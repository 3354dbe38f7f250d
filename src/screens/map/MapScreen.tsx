import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useAreasQuery } from '../../hooks/useAreasQuery';
import type { TabScreenProps } from '../../navigation/types';
import type { BoundingBox } from '../../services/api/types';
import type { Coordinates } from '../../utils/geo';
import { MapBrowser } from './MapBrowser';
import { getAreaStartBounds, getStreetBounds } from './mapRegions';
import { MapStartView } from './MapStartView';
import { useLocateAction } from './useLocateAction';
import { useMapCamera } from './useMapCamera';
import type { MapSelection } from './useSelectableStacks';

/** Decides where the map looks: the route's parameters, the last view, the user's position or a chosen area. */
export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const { focusPlace, areaId } = route.params ?? {};
  const { data: areas } = useAreasQuery();
  const {
    isRestoring,
    targetBounds,
    viewBounds,
    setTargetBounds,
    onBoundsChange,
  } = useMapCamera();
  const [selection, setSelection] = useState<MapSelection | null>(null);

  const locateAction = useLocateAction(
    useCallback(
      (position: Coordinates) => setTargetBounds(getStreetBounds(position)),
      [setTargetBounds],
    ),
  );
  const cancelLocating = locateAction.cancel;
  const showBounds = useCallback(
    (bounds: BoundingBox) => {
      cancelLocating();
      setSelection(null);
      setTargetBounds(bounds);
    },
    [cancelLocating, setTargetBounds],
  );

  // Parameters are cleared once applied, so that the same ones apply again and a later visit to the tab does not repeat them.
  useEffect(() => {
    const area = areas?.find(candidate => candidate.id === areaId);
    if (focusPlace) {
      showBounds(getStreetBounds(focusPlace));
      setSelection({ placeId: focusPlace.id });
    } else if (area) {
      showBounds(getAreaStartBounds(area));
    } else {
      return;
    }
    navigation.setParams({ focusPlace: undefined, areaId: undefined });
  }, [focusPlace, areaId, areas, navigation, showBounds]);

  const openPlace = useCallback(
    (placeId: string) => navigation.navigate('PlaceDetail', { placeId }),
    [navigation],
  );

  if (targetBounds && viewBounds) {
    return (
      <MapBrowser
        targetBounds={targetBounds}
        viewBounds={viewBounds}
        selection={selection}
        locateAction={locateAction}
        onBoundsChange={onBoundsChange}
        onTargetChange={setTargetBounds}
        onShowBounds={showBounds}
        onSelectionChange={setSelection}
        onOpenPlace={openPlace}
      />
    );
  }
  if (isRestoring || focusPlace) {
    return <View className="flex-1 bg-background" />;
  }
  return (
    <MapStartView
      locateAction={locateAction}
      onSelectArea={area => showBounds(getAreaStartBounds(area))}
    />
  );
}

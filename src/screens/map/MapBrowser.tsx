import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AreaChoices } from '../../components/AreaChoices';
import { BottomSheet } from '../../components/BottomSheet';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../../hooks/useTabBarInset';
import type { BoundingBox } from '../../services/api/types';
import { VERDICTS } from '../../utils/labels';
import { MapActions } from './MapActions';
import { getAreaStartBounds, getFittedBounds } from './mapRegions';
import { MapSearch } from './MapSearch';
import { MapStatusBanner } from './MapStatusBanner';
import { NeighborhoodsSheet } from './NeighborhoodsSheet';
import { PinMap } from './PinMap';
import { PlaceListSheet } from './PlaceListSheet';
import { PlacePreviewCard } from './PlacePreviewCard';
import type { LocateAction } from './useLocateAction';
import { useMapPlaces } from './useMapPlaces';
import { useSelectableStacks, type MapSelection } from './useSelectableStacks';
import type { VerdictFilter } from './verdictFilter';
import { VerdictFilterBar } from './VerdictFilterBar';

/** The strip above the tab bar that stays free for the platform's logo and legal link. */
const LEGAL_LABEL_HEIGHT = 30;

type SheetName = 'areas' | 'neighborhoods' | 'placesInView' | 'stack';

interface MapBrowserProps {
  targetBounds: BoundingBox;
  viewBounds: BoundingBox;
  selection: MapSelection | null;
  locateAction: LocateAction;
  onBoundsChange(bounds: BoundingBox): void;
  /** Moves the map and keeps the selection. */
  onTargetChange(bounds: BoundingBox): void;
  /** Moves the map and clears the selection. */
  onShowBounds(bounds: BoundingBox): void;
  onSelectionChange(selection: MapSelection | null): void;
  onOpenPlace(placeId: string): void;
}

export function MapBrowser({
  targetBounds,
  viewBounds,
  selection,
  locateAction,
  onBoundsChange,
  onTargetChange,
  onShowBounds,
  onSelectionChange,
  onOpenPlace,
}: MapBrowserProps) {
  const tabBarTop = useTabBarOffset() + TAB_BAR_HEIGHT;
  const [filter, setFilter] = useState<VerdictFilter>(VERDICTS);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { places, placesInView, areaInView, status, retry } = useMapPlaces(
    viewBounds,
    filter,
  );
  const { stacks, selected } = useSelectableStacks(places, selection);
  const clearSelection = useCallback(
    () => onSelectionChange(null),
    [onSelectionChange],
  );
  useAndroidBack(selected !== null, clearSelection);

  const closeSheet = useCallback(() => setOpenSheet(null), []);

  function changeFilter(nextFilter: VerdictFilter): void {
    clearSelection();
    setFilter(nextFilter);
  }
  function showBounds(bounds: BoundingBox): void {
    closeSheet();
    onShowBounds(bounds);
  }

  return (
    <View className="flex-1 bg-background">
      <PinMap
        targetBounds={targetBounds}
        viewBounds={viewBounds}
        stacks={stacks}
        selected={selected}
        bottomInset={tabBarTop}
        onBoundsChange={onBoundsChange}
        onTargetChange={onTargetChange}
        onSelectionChange={onSelectionChange}
      />
      <MapSearch
        areaId={areaInView?.id}
        onSelectResult={result => showBounds(getFittedBounds(result.bbox))}
      >
        <VerdictFilterBar filter={filter} onChange={changeFilter} />
        <MapStatusBanner
          status={status}
          onRetry={retry}
          onClearFilter={() => changeFilter(VERDICTS)}
          onChooseArea={() => setOpenSheet('areas')}
        />
        <View
          pointerEvents="box-none"
          className="flex-1 justify-end gap-2 px-5"
          style={{ paddingBottom: tabBarTop + LEGAL_LABEL_HEIGHT }}
        >
          <MapActions
            locateAction={locateAction}
            onOpenNeighborhoods={() => setOpenSheet('neighborhoods')}
            onOpenList={() => setOpenSheet('placesInView')}
          />
          {selected && (
            <PlacePreviewCard
              {...selected}
              onOpenPlace={onOpenPlace}
              onOpenStack={() => setOpenSheet('stack')}
            />
          )}
        </View>
      </MapSearch>

      <BottomSheet
        title="Choose an area"
        isOpen={openSheet === 'areas'}
        onClose={closeSheet}
      >
        <ScrollView>
          <AreaChoices
            onSelectArea={area => showBounds(getAreaStartBounds(area))}
          />
        </ScrollView>
      </BottomSheet>
      <NeighborhoodsSheet
        isOpen={openSheet === 'neighborhoods'}
        areaInView={areaInView}
        onClose={closeSheet}
        onSelect={({ bbox }) => showBounds(getFittedBounds(bbox))}
      />
      <PlaceListSheet
        isOpen={openSheet === 'placesInView'}
        title="Places in view"
        places={placesInView}
        status={status}
        onClose={closeSheet}
        onOpenPlace={onOpenPlace}
      />
      <PlaceListSheet
        isOpen={openSheet === 'stack'}
        title="Places at this spot"
        places={selected?.stack ?? []}
        status="complete"
        onClose={closeSheet}
        onOpenPlace={onOpenPlace}
      />
    </View>
  );
}

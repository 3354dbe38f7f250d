import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceServices } from '../../contexts/ServicesContext';
import { usePermission } from '../../hooks/usePermission';
import type { BoundingBox } from '../../services/api/types';
import { findPinNear } from './mapRegions';
import { createPins, getStackId, type PlaceStack } from './placeStacks';
import type { MapSelection, SelectedStack } from './useSelectableStacks';

/** The search field and the filter bar at the default text size. */
const TOP_CONTROLS_HEIGHT = 104;

interface PinMapProps {
  targetBounds: BoundingBox;
  viewBounds: BoundingBox;
  stacks: Map<string, PlaceStack>;
  selected: SelectedStack | null;
  bottomInset: number;
  onBoundsChange(bounds: BoundingBox): void;
  onSelectionChange(selection: MapSelection | null): void;
}

/** The device's map with one pin per stack. A tap on or next to a pin selects it; any other tap clears the selection. */
export function PinMap({
  targetBounds,
  viewBounds,
  stacks,
  selected,
  bottomInset,
  onBoundsChange,
  onSelectionChange,
}: PinMapProps) {
  const { MapView } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLocationGranted = usePermission('location').status === 'granted';
  const pins = useMemo(() => createPins(stacks), [stacks]);

  // Read through a ref, so that a new response does not render every memoized marker again.
  const stacksRef = useRef(stacks);
  useLayoutEffect(() => {
    stacksRef.current = stacks;
  }, [stacks]);
  const selectPin = useCallback(
    (pinId: string | undefined) => {
      const stack = pinId && stacksRef.current.get(pinId);
      onSelectionChange(stack ? { stack } : null);
    },
    [onSelectionChange],
  );

  return (
    <MapView
      targetBounds={targetBounds}
      padding={{ top: insets.top + TOP_CONTROLS_HEIGHT, bottom: bottomInset }}
      pins={pins}
      selectedPinId={selected && getStackId(selected.featuredPlace)}
      showsUserPosition={isLocationGranted}
      onBoundsChange={onBoundsChange}
      onPinPress={selectPin}
      onBackgroundPress={point =>
        selectPin(findPinNear(pins, point, viewBounds, width)?.id)
      }
    />
  );
}

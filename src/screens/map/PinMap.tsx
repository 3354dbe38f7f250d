import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceServices } from '../../contexts/ServicesContext';
import { usePermission } from '../../hooks/usePermission';
import type { BoundingBox } from '../../services/api/types';
import { findPinNear, getUncoveringBounds } from './mapRegions';
import { createPins, getStackId, type PlaceStack } from './placeStacks';
import type { MapSelection, SelectedStack } from './useSelectableStacks';

/** The search field and the filter bar at the default text size. */
const TOP_CONTROLS_HEIGHT = 104;
/** The card and the buttons above it, with room for the selected pin, at the default text size. */
const COVERED_HEIGHTS = { place: 210, stack: 270 };
const MAX_COVERED_RATIO = 0.8;

interface PinMapProps {
  targetBounds: BoundingBox;
  viewBounds: BoundingBox;
  stacks: Map<string, PlaceStack>;
  selected: SelectedStack | null;
  bottomInset: number;
  onBoundsChange(bounds: BoundingBox): void;
  onTargetChange(bounds: BoundingBox): void;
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
  onTargetChange,
  onSelectionChange,
}: PinMapProps) {
  const { MapView } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isLocationGranted = usePermission('location').status === 'granted';
  const pins = useMemo(() => createPins(stacks), [stacks]);

  const padding = {
    top: insets.top + TOP_CONTROLS_HEIGHT,
    bottom: bottomInset,
  };

  function selectPin(pinId: string | undefined): void {
    const stack = pinId && stacks.get(pinId);
    onSelectionChange(stack ? { stack } : null);
    if (stack) {
      const coveredHeight =
        stack.length > 1 ? COVERED_HEIGHTS.stack : COVERED_HEIGHTS.place;
      const coveredRatio = Math.min(
        MAX_COVERED_RATIO,
        (coveredHeight * fontScale) / (height - padding.top - padding.bottom),
      );
      const bounds = getUncoveringBounds(viewBounds, stack[0], coveredRatio);
      if (bounds) {
        onTargetChange(bounds);
      }
    }
  }

  // Markers get a stable callback, so that a new response does not render every memoized marker again.
  const selectPinRef = useRef(selectPin);
  useLayoutEffect(() => {
    selectPinRef.current = selectPin;
  });
  const handlePinPress = useCallback(
    (pinId: string) => selectPinRef.current(pinId),
    [],
  );

  return (
    <MapView
      targetBounds={targetBounds}
      padding={padding}
      pins={pins}
      selectedPinId={selected && getStackId(selected.featuredPlace)}
      showsUserPosition={isLocationGranted}
      onBoundsChange={onBoundsChange}
      onPinPress={handlePinPress}
      onBackgroundPress={point =>
        selectPin(findPinNear(pins, point, viewBounds, width)?.id)
      }
    />
  );
}

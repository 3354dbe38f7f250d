import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { HERE_TEXT, type CameraView } from './directionText';
import { EdgeCount } from './EdgeCount';
import { OverlayButton } from './OverlayPill';
import { PlaceLabel } from './PlaceLabel';
import { SharedValueText } from './SharedValueText';
import type { ScanTarget } from './targets';
import { useLabelLayout } from './useLabelLayout';
import { useLayoutSize } from './useLayoutSize';

interface LabelOverlayProps {
  targets: readonly ScanTarget[];
  heading: SharedValue<number | null>;
  fieldOfViewDegrees: number;
  onOpenPlace(placeId: string): void;
  /** `view` is null before the first heading. */
  onOpenList(view: CameraView | null): void;
}

/** The labels, and under them the edge counts and the buttons that open the list. */
export function LabelOverlay({
  targets,
  heading,
  fieldOfViewDegrees,
  onOpenPlace,
  onOpenList,
}: LabelOverlayProps) {
  const [size, recordSize] = useLayoutSize();
  const viewport = useMemo(
    () => ({ width: 0, height: 0, ...size, fieldOfViewDegrees }),
    [size, fieldOfViewDegrees],
  );
  const { layout, placements, labelScale, recordLabelHeight } = useLabelLayout(
    targets,
    heading,
    viewport,
  );
  const targetCount = targets.length;
  const summary = useDerivedValue(
    () => `${layout.get().inViewCount} in view · ${targetCount}\u00a0nearby`,
  );
  const hereCount = targets.filter(
    target => target.bearingDegrees === null,
  ).length;
  const hereText = `${hereCount} ${HERE_TEXT.toLowerCase()}`;

  function openList(): void {
    const headingDegrees = heading.get();
    const labeledPlaceIds = placements.map(({ id }) => id);
    onOpenList(
      headingDegrees === null
        ? null
        : { headingDegrees, fieldOfViewDegrees, labeledPlaceIds },
    );
  }

  return (
    <>
      <View
        testID="label-viewport"
        pointerEvents="box-none"
        onLayout={recordSize}
        className="flex-1"
      >
        {placements.map(({ id, top }) => {
          // Placements arrive from the UI thread, so they can be one update behind the targets.
          const target = targets.find(({ place }) => place.id === id);
          return !target || target.bearingDegrees === null ? null : (
            <PlaceLabel
              key={id}
              place={target.place}
              bearingDegrees={target.bearingDegrees}
              distanceMeters={target.distanceMeters}
              top={top}
              heading={heading}
              viewport={viewport}
              scale={labelScale}
              onMeasureHeight={recordLabelHeight}
              onPress={onOpenPlace}
            />
          );
        })}
      </View>
      <View
        pointerEvents="box-none"
        className="min-h-11 flex-row items-center justify-between gap-2 px-3 py-1"
      >
        <EdgeCount side="left" layout={layout} />
        {hereCount > 0 && (
          <OverlayButton
            icon={MapPin}
            label={hereText}
            numberOfLines={2}
            onPress={openList}
          >
            {hereText}
          </OverlayButton>
        )}
        <EdgeCount side="right" layout={layout} />
      </View>
      <View pointerEvents="box-none" className="flex-row justify-center px-3">
        <OverlayButton
          icon={List}
          label={`List nearby places, ${targetCount}`}
          onPress={openList}
        >
          <SharedValueText value={summary} />
        </OverlayButton>
      </View>
    </>
  );
}

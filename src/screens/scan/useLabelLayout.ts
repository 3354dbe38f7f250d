import { useCallback, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { NearbyPlace } from '../../services/api/types';
import { getGradeNote } from '../../utils/placeText';
import {
  arePlacementsEqual,
  layOutLabels,
  type LabelCandidate,
  type LabelLayout,
  type LabelPlacement,
  type LabelViewport,
} from './labelLayout';
import type { ScanTarget } from './targets';

/** At the default text size. Rendered labels report their real heights. */
const INITIAL_LABEL_HEIGHTS = { withoutNote: 53, withNote: 70 };
const EMPTY_LAYOUT: LabelLayout = {
  placements: [],
  inViewCount: 0,
  leftCount: 0,
  rightCount: 0,
};

function getLabelKind(place: NearbyPlace): keyof typeof INITIAL_LABEL_HEIGHTS {
  return getGradeNote(place) ? 'withNote' : 'withoutNote';
}

interface LabelLayoutState {
  /** Follows the heading on the UI thread. */
  layout: SharedValue<LabelLayout>;
  /** React's copy of `layout.placements`, which a turn changes only by adding or removing a label. */
  placements: LabelPlacement[];
  /** The measured height of a label over its height at the default text size. */
  labelScale: number;
  recordLabelHeight(place: NearbyPlace, height: number): void;
}

export function useLabelLayout(
  targets: readonly ScanTarget[],
  heading: SharedValue<number | null>,
  viewport: LabelViewport,
): LabelLayoutState {
  const layout = useSharedValue(EMPTY_LAYOUT);
  const [placements, setPlacements] = useState(EMPTY_LAYOUT.placements);
  const [labelHeights, setLabelHeights] = useState(INITIAL_LABEL_HEIGHTS);

  const candidates = useMemo(
    () =>
      targets.flatMap<LabelCandidate>(
        ({ place, bearingDegrees, distanceMeters }) =>
          bearingDegrees === null
            ? []
            : {
                id: place.id,
                bearingDegrees,
                distanceMeters,
                height: labelHeights[getLabelKind(place)],
              },
      ),
    [targets, labelHeights],
  );

  useAnimatedReaction(
    () => heading.get(),
    headingDegrees => {
      const previousPlacements = layout.get().placements;
      const nextLayout =
        headingDegrees === null
          ? EMPTY_LAYOUT
          : layOutLabels(
              candidates,
              headingDegrees,
              viewport,
              previousPlacements,
            );
      layout.set(nextLayout);
      if (!arePlacementsEqual(previousPlacements, nextLayout.placements)) {
        scheduleOnRN(setPlacements, nextLayout.placements);
      }
    },
  );

  const recordLabelHeight = useCallback(
    (place: NearbyPlace, measuredHeight: number) => {
      const kind = getLabelKind(place);
      const height = Math.round(measuredHeight);
      setLabelHeights(current =>
        current[kind] === height ? current : { ...current, [kind]: height },
      );
    },
    [],
  );

  return {
    layout,
    placements,
    labelScale: Math.max(
      labelHeights.withoutNote / INITIAL_LABEL_HEIGHTS.withoutNote,
      labelHeights.withNote / INITIAL_LABEL_HEIGHTS.withNote,
    ),
    recordLabelHeight,
  };
}

import { memo, useEffect } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { NearbyPlace } from '../../services/api/types';
import { useThemeColors } from '../../theme/colors';
import { wrapDegrees } from './heading';
import {
  getLabelLeft,
  isInView,
  LABEL_SIDE_MARGIN,
  projectOffset,
  type LabelViewport,
} from './labelLayout';
import { PlaceLabelCard } from './PlaceLabelCard';

const MAX_WIDTH = 250;
const POINTER_SIZE = 10;
/** Keeps the pointer off the card's rounded corners. */
const POINTER_INSET = 18;
const RESTACK_TIMING = { duration: 160 };
const BEARING_TIMING = { duration: 600 };
// The delay lets the other labels make room first.
const ENTERING_ANIMATION = FadeIn.duration(160).delay(100);
const EXITING_ANIMATION = FadeOut.duration(100);

interface PlaceLabelProps {
  place: NearbyPlace;
  bearingDegrees: number;
  distanceMeters: number;
  top: number;
  heading: SharedValue<number | null>;
  viewport: LabelViewport;
  /** Widens the label with the text size. */
  scale: number;
  onMeasureHeight(place: NearbyPlace, height: number): void;
  onPress(placeId: string): void;
}

/** A label that follows the heading on the UI thread. Its pointer marks the bearing when a screen edge holds the card back. */
export const PlaceLabel = memo(function PlaceLabelView({
  place,
  bearingDegrees,
  distanceMeters,
  top,
  heading,
  viewport,
  scale,
  onMeasureHeight,
  onPress,
}: PlaceLabelProps) {
  const colors = useThemeColors();
  const width = useSharedValue(0);
  const animatedTop = useDerivedValue(() => withTiming(top, RESTACK_TIMING));
  const bearing = useSharedValue(bearingDegrees);

  useEffect(() => {
    const current = bearing.get();
    const target = current + wrapDegrees(bearingDegrees - current);
    bearing.set(withTiming(target, BEARING_TIMING));
  }, [bearing, bearingDegrees]);

  const offset = useDerivedValue(() =>
    wrapDegrees(bearing.get() - (heading.get() ?? bearing.get())),
  );
  const anchorX = useDerivedValue(() => projectOffset(offset.get(), viewport));
  const left = useDerivedValue(() =>
    getLabelLeft(anchorX.get(), width.get(), viewport.width),
  );
  // React removes a label some frames after it leaves the view. Until then it must not stay at the edge, over another building.
  const isVisible = useDerivedValue(
    () =>
      heading.get() !== null &&
      isInView(
        wrapDegrees(bearingDegrees - (heading.get() ?? 0)),
        viewport.fieldOfViewDegrees,
        true,
      ),
  );

  const positionStyle = useAnimatedStyle(() => ({
    opacity: isVisible.get() ? 1 : 0,
    transform: [{ translateX: left.get() }, { translateY: animatedTop.get() }],
  }));
  const pointerStyle = useAnimatedStyle(() => {
    const centerX = Math.min(
      Math.max(anchorX.get() - left.get(), POINTER_INSET),
      width.get() - POINTER_INSET,
    );
    return { transform: [{ translateX: centerX }, { rotate: '45deg' }] };
  });

  function recordSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures as zero.
    if (layout.height > 0) {
      width.set(layout.width);
      onMeasureHeight(place, layout.height);
    }
  }

  const maxWidth = Math.min(
    MAX_WIDTH * scale,
    viewport.width - 2 * LABEL_SIDE_MARGIN,
  );
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        onLayout={recordSize}
        style={[styles.label, { maxWidth }, positionStyle]}
      >
        <PlaceLabelCard
          place={place}
          distanceMeters={distanceMeters}
          onPress={onPress}
        />
        <Animated.View
          style={[
            styles.pointer,
            { backgroundColor: colors.surface },
            pointerStyle,
          ]}
        />
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, left: 0 },
  pointer: {
    position: 'absolute',
    left: -POINTER_SIZE / 2,
    bottom: 1 - POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 2,
    pointerEvents: 'none',
  },
});

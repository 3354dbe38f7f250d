import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import {
  PlaceRowContent,
  usePlaceRowText,
  type PlaceRowContentProps,
} from '../../components/PlaceRow';
import { Typography } from '../../components/Typography';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { getDistanceMeters } from '../../utils/geo';
import { formatStreetAndCategory } from '../../utils/placeText';
import { formatStackVerdicts } from './placeStacks';
import type { SelectedStack } from './useSelectableStacks';

const ENTRY_OFFSET = 40;
const ENTRY_SPRING = { duration: 300, dampingRatio: 0.7 };
const MIN_MOVEMENT_METERS = 10;
/** The distance to a place in another city is of no use. */
const MAX_SHOWN_DISTANCE_METERS = 50_000;

interface PlacePreviewCardProps extends SelectedStack {
  onOpenPlace(placeId: string): void;
  onOpenStack(): void;
}

export function PlacePreviewCard({
  stack,
  featuredPlace: place,
  onOpenPlace,
  onOpenStack,
}: PlacePreviewCardProps) {
  const { position } = useCurrentPosition({
    minMovementMeters: MIN_MOVEMENT_METERS,
  });
  const distanceMeters = position
    ? getDistanceMeters(position, place)
    : Infinity;
  const contentProps: PlaceRowContentProps = {
    place,
    subtitle: formatStreetAndCategory(place),
    dateStyle: 'relative',
    distanceMeters:
      distanceMeters <= MAX_SHOWN_DISTANCE_METERS ? distanceMeters : undefined,
  };
  const { accessibilityLabel } = usePlaceRowText(contentProps);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Selected ${place.name}`);
  }, [place.name]);

  // withSpring completes immediately under Reduce Motion.
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, ENTRY_SPRING)), [progress]);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  const stackLabel =
    stack.length === 2
      ? 'See both places here'
      : `See all ${stack.length} places here`;
  const stackVerdicts = formatStackVerdicts(stack);
  return (
    <Animated.View testID="map-card" style={[styles.container, entryStyle]}>
      <Card
        elevation="high"
        hasPadding={false}
        className="shrink border border-border"
      >
        <ScrollView alwaysBounceVertical={false} className="rounded-2xl">
          <Pressable
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onOpenPlace(place.id)}
            className="p-3.5 active:opacity-70"
          >
            <PlaceRowContent isCompact {...contentProps} />
          </Pressable>
          {stack.length > 1 && (
            <Pressable
              role="button"
              aria-label={`${stackLabel}: ${stackVerdicts}`}
              onPress={() => onOpenStack()}
              className="mx-3.5 flex-row items-center gap-2 border-t border-border py-2.5 active:opacity-70"
            >
              <View className="flex-1">
                <Typography variant="smallBold" color="primary">
                  {stackLabel}
                </Typography>
                <Typography variant="caption" color="textMuted">
                  {stackVerdicts}
                </Typography>
              </View>
              <Icon icon={ChevronRight} size={18} color="primary" />
            </Pressable>
          )}
        </ScrollView>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });

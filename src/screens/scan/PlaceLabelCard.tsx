import { Pressable, View } from 'react-native';

import { GradeBadge } from '../../components/GradeBadge';
import { usePlaceRowText } from '../../components/PlaceRow';
import { Typography } from '../../components/Typography';
import { VerdictChip } from '../../components/VerdictChip';
import type { NearbyPlace } from '../../services/api/types';
import { shadows } from '../../theme/shadows';

interface PlaceLabelCardProps {
  place: NearbyPlace;
  distanceMeters: number;
  onPress(placeId: string): void;
}

/** The largest scale at which the verdict and the distance fit side by side at 320 points. The list has no limit. */
const MAX_FONT_SCALE = 2;
const SINGLE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
};

/** No text wraps, because the layout assumes one height for all cards with a note and one for all without. */
export function PlaceLabelCard({
  place,
  distanceMeters,
  onPress,
}: PlaceLabelCardProps) {
  const { note, distance, accessibilityLabel } = usePlaceRowText({
    place,
    distanceMeters,
    subtitle: '',
    // Omits the inspection date.
    note: '',
  });
  return (
    <Pressable
      testID="scan-label"
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress(place.id)}
      className="flex-row items-center gap-2 rounded-xl bg-surface py-1.5 pl-[7px] pr-3 active:bg-surface-muted"
      style={shadows.high}
    >
      <GradeBadge badge={place.badge} verdict={place.verdict} size="label" />
      <View className="shrink">
        <Typography variant="smallStrong" {...SINGLE_LINE}>
          {place.name}
        </Typography>
        {note ? (
          <Typography
            variant="footnote"
            color="textMuted"
            className="pb-px"
            {...SINGLE_LINE}
          >
            {note}
          </Typography>
        ) : null}
        <View className="flex-row items-center gap-1.5">
          <VerdictChip
            verdict={place.verdict}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
          <Typography
            variant="footnote"
            color="textMuted"
            className="shrink"
            {...SINGLE_LINE}
          >
            {distance}
          </Typography>
        </View>
      </View>
    </Pressable>
  );
}

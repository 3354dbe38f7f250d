import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useDistanceFormatter } from '../hooks/useDistanceFormatter';
import type { PlaceSummary } from '../services/api/types';
import type { TextVariant } from '../theme/textVariants';
import { formatDate, formatRelativeAge, isOldInspection } from '../utils/dates';
import { VERDICT_LABELS } from '../utils/labels';
import {
  formatGrade,
  getGradeNote,
  getUnabridgedGrade,
  preventPostcodeBreaks,
  type PlaceGrade,
} from '../utils/placeText';
import {
  joinParts,
  preventLineBreaks,
  splitByRanges,
  type TextRange,
} from '../utils/text';
import { GradeBadge } from './GradeBadge';
import { Typography } from './Typography';
import { VerdictChip } from './VerdictChip';

export const OLD_INSPECTION_LABEL = 'Old inspection';

export type PlaceRowData = PlaceGrade &
  Pick<PlaceSummary, 'id' | 'name' | 'country' | 'inspectionDate'>;

export interface PlaceRowContentProps {
  place: PlaceRowData;
  subtitle: string;
  /** How the inspection date is shown. */
  dateStyle?: 'absolute' | 'relative';
  /** Replaces the inspection date. */
  note?: string;
  distanceMeters?: number;
  /** Shortens the name and the subtitle, which keeps the verdict visible in a card of limited height. */
  isCompact?: boolean;
  highlightRanges?: readonly TextRange[];
  subtitleHighlightRanges?: readonly TextRange[];
}

interface PlaceRowText {
  note: string;
  isOld: boolean;
  distance: string | null;
  accessibilityLabel: string;
}

export function usePlaceRowText({
  place,
  subtitle,
  dateStyle = 'absolute',
  note,
  distanceMeters,
}: PlaceRowContentProps): PlaceRowText {
  const formatDistance = useDistanceFormatter();
  const date = place.verdict === 'unrated' ? null : place.inspectionDate;
  const dateText =
    date &&
    (dateStyle === 'relative'
      ? formatRelativeAge(date)
      : formatDate(date, place.country));
  const fullNote = joinParts([getGradeNote(place), note ?? dateText]);
  const isOld =
    place.inspectionDate !== null && isOldInspection(place.inspectionDate);
  const distance =
    distanceMeters === undefined
      ? null
      : formatDistance(distanceMeters, place.country);
  const isGradeInNote =
    getUnabridgedGrade(place) !== null || place.verdict === 'unrated';
  const accessibilityLabel = joinParts(
    [
      place.name,
      !isGradeInNote && `grade ${formatGrade(place)}`,
      VERDICT_LABELS[place.verdict],
      fullNote,
      isOld && OLD_INSPECTION_LABEL,
      subtitle,
      distance,
    ],
    ', ',
  );
  return { note: fullNote, isOld, distance, accessibilityLabel };
}

function renderHighlights(
  text: string,
  ranges: readonly TextRange[] | undefined,
  variant: TextVariant,
): ReactNode {
  return splitByRanges(text, ranges ?? []).map((segment, index) =>
    segment.isHighlighted ? (
      <Typography key={index} variant={variant} color="primary">
        {segment.text}
      </Typography>
    ) : (
      segment.text
    ),
  );
}

/** The row without padding, divider or press handling, for cards and swipeable rows. */
export function PlaceRowContent(props: PlaceRowContentProps) {
  const {
    place,
    subtitle,
    isCompact,
    highlightRanges,
    subtitleHighlightRanges,
  } = props;
  const { note, isOld, distance } = usePlaceRowText(props);
  return (
    <View className="flex-row items-start gap-3.5">
      <GradeBadge badge={place.badge} verdict={place.verdict} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Typography
            variant="name"
            numberOfLines={isCompact ? 2 : 3}
            // Without `shrink`: Yoga ignores the basis of a sole child that both grows and shrinks, so the row would never wrap.
            className="max-w-full grow basis-[150px]"
          >
            {renderHighlights(place.name, highlightRanges, 'name')}
          </Typography>
          {distance ? (
            <Typography variant="captionMedium" color="textMuted">
              {distance}
            </Typography>
          ) : null}
        </View>
        {subtitle ? (
          <Typography
            variant="caption"
            color="textMuted"
            numberOfLines={isCompact ? 1 : 3}
            className="-mt-px"
          >
            {renderHighlights(
              preventPostcodeBreaks(subtitle),
              subtitleHighlightRanges,
              'captionStrong',
            )}
          </Typography>
        ) : null}
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <VerdictChip verdict={place.verdict} />
          <Typography variant="footnote" color="textMuted" className="shrink">
            {note}
            {isOld && note ? ' · ' : null}
            {isOld && (
              <Typography variant="footnoteBold" color="textMuted">
                {preventLineBreaks(OLD_INSPECTION_LABEL)}
              </Typography>
            )}
          </Typography>
        </View>
      </View>
    </View>
  );
}

interface PlaceRowProps extends PlaceRowContentProps {
  onPress(placeId: string): void;
}

/** A full-width list row that includes the screen gutter and a divider. */
export const PlaceRow = memo(function PlaceRowPressable({
  onPress,
  ...contentProps
}: PlaceRowProps) {
  const { accessibilityLabel } = usePlaceRowText(contentProps);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress(contentProps.place.id)}
      className="px-5 active:bg-surface-muted"
    >
      <View className="border-b border-border py-[13.5px]">
        <PlaceRowContent {...contentProps} />
      </View>
    </Pressable>
  );
});

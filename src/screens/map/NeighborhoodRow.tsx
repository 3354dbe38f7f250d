import { Pressable, View } from 'react-native';

import { SkeletonBlock, SkeletonGroup } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import type { Neighborhood } from '../../services/api/types';
import { useThemeColors } from '../../theme/colors';
import { VERDICT_STYLES } from '../../theme/verdictStyles';
import { joinParts } from '../../utils/text';
import { getCleanPercent, getRatedCount } from './neighborhoodRanking';
import { formatVerdictCounts } from './placeStacks';

const RATED_VERDICTS = ['clean', 'mid', 'cooked'] as const;
const NO_RATINGS_LABEL = 'No rated places';
const SKELETON_ROW_COUNT = 6;

interface NeighborhoodRowProps {
  neighborhood: Neighborhood;
  onPress(neighborhood: Neighborhood): void;
}

export function NeighborhoodRow({
  neighborhood,
  onPress,
}: NeighborhoodRowProps) {
  const colors = useThemeColors();
  const { name, verdictCounts } = neighborhood;
  const cleanPercent = getCleanPercent(verdictCounts);
  const shareText = cleanPercent === null ? null : `${cleanPercent}% clean`;
  return (
    <Pressable
      role="button"
      aria-label={joinParts(
        [
          name,
          shareText ?? NO_RATINGS_LABEL,
          formatVerdictCounts(verdict => verdictCounts[verdict]),
        ],
        '. ',
      )}
      onPress={() => onPress(neighborhood)}
      className="px-5 active:bg-surface-muted"
    >
      <View className="gap-2 border-b border-border py-[13px]">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Typography variant="name" className="max-w-full">
            {name}
          </Typography>
          <Typography
            variant="caption"
            color="textMuted"
            className="max-w-full grow text-right"
          >
            {shareText ? (
              <>
                <Typography variant="captionBold">{shareText}</Typography>
                {` · ${getRatedCount(verdictCounts).toLocaleString('en-US')} rated`}
              </>
            ) : (
              NO_RATINGS_LABEL
            )}
          </Typography>
        </View>
        <View className="h-[7px] flex-row gap-0.5">
          {shareText === null && (
            <View className="flex-1 rounded-full bg-border" />
          )}
          {RATED_VERDICTS.filter(verdict => verdictCounts[verdict] > 0).map(
            verdict => (
              <View
                key={verdict}
                className="min-w-[7px] rounded-full"
                style={{
                  flex: verdictCounts[verdict],
                  backgroundColor: colors[VERDICT_STYLES[verdict].fill],
                }}
              />
            ),
          )}
        </View>
      </View>
    </Pressable>
  );
}

export function NeighborhoodRowSkeletons() {
  return (
    <SkeletonGroup label="Loading neighborhoods">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View
          key={index}
          className="mx-5 gap-3 border-b border-border py-[15px]"
        >
          <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
          <SkeletonBlock className="h-[7px] rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

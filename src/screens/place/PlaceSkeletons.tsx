import { View } from 'react-native';

import { Card } from '../../components/Card';
import { GRADE_BADGE_FRAMES } from '../../components/GradeBadge';
import { SkeletonBlock, SkeletonGroup } from '../../components/Skeleton';

function HistoryBlocks() {
  return (
    <View className="mt-3 gap-3">
      <SkeletonBlock className="h-5 w-44 rounded-full" />
      <Card className="gap-3">
        <SkeletonBlock className="h-24 rounded-md" />
        <SkeletonBlock className="mt-2 h-3.5 w-2/5 rounded-full" />
        <SkeletonBlock className="h-2.5 w-4/5 rounded-full" />
      </Card>
    </View>
  );
}

/** Stands for the sections below a grade that is already known. */
export function SectionsSkeleton() {
  return (
    <SkeletonGroup label="Loading details">
      <HistoryBlocks />
    </SkeletonGroup>
  );
}

export function PlaceSkeleton() {
  const { width, height, borderRadius } = GRADE_BADGE_FRAMES.detail;
  return (
    <SkeletonGroup label="Loading place">
      <View className="gap-3 px-5 pt-1">
        <SkeletonBlock className="h-7 w-3/4 rounded-full" />
        <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
        <Card className="gap-4">
          <View className="flex-row items-center gap-4">
            <View
              className="bg-border"
              style={{ width, height, borderRadius }}
            />
            <View className="flex-1 gap-2.5">
              <SkeletonBlock className="h-8 w-24 rounded-full" />
              <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
              <SkeletonBlock className="h-2.5 w-4/5 rounded-full" />
            </View>
          </View>
          <SkeletonBlock className="mb-4 h-2 rounded-full" />
        </Card>
        <View className="flex-row gap-2">
          <SkeletonBlock className="h-[46px] flex-1 rounded-full" />
          <SkeletonBlock className="h-[46px] flex-1 rounded-full" />
          <SkeletonBlock className="h-[46px] flex-1 rounded-full" />
        </View>
        <HistoryBlocks />
      </View>
    </SkeletonGroup>
  );
}

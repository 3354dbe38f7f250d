import clsx from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { GRADE_BADGE_FRAMES } from './GradeBadge';

const PULSE_TIMING = { duration: 700 };

/** Pulses `children` and exposes them as one progress indicator. Static under Reduce Motion. */
export function SkeletonGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(
        withSequence(
          withTiming(0.5, PULSE_TIMING),
          withTiming(1, PULSE_TIMING),
        ),
        -1,
      ),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}

/** `className` sets the size and the radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={clsx('bg-border', className)} />;
}

export function PlaceRowSkeletons({ rowCount = 6 }: { rowCount?: number }) {
  const { width, height } = GRADE_BADGE_FRAMES.row;
  return (
    <SkeletonGroup label="Loading places">
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="mx-5 flex-row items-center gap-3.5 border-b border-border py-[15px]"
        >
          <View className="rounded-lg bg-border" style={{ width, height }} />
          <View className="flex-1 gap-2">
            <SkeletonBlock
              className={clsx(
                'h-3.5 rounded-full',
                index % 2 === 0 ? 'w-3/5' : 'w-2/5',
              )}
            />
            <SkeletonBlock className="h-2.5 w-4/5 rounded-full" />
            <SkeletonBlock className="h-[18px] w-16 rounded-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

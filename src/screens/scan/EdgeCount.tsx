import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { LabelLayout } from './labelLayout';
import { OverlayPill } from './OverlayPill';
import { SharedValueText } from './SharedValueText';

interface EdgeCountProps {
  side: 'left' | 'right';
  layout: SharedValue<LabelLayout>;
}

/** The number of places that a turn toward `side` reaches first. Screen readers get directions from the list instead. */
export function EdgeCount({ side, layout }: EdgeCountProps) {
  const isLeft = side === 'left';
  const count = useDerivedValue(() =>
    isLeft ? layout.get().leftCount : layout.get().rightCount,
  );
  const countText = useDerivedValue(() => String(count.get()));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(count.get() > 0 ? 1 : 0, { duration: 150 }),
  }));
  return (
    <Animated.View
      aria-hidden
      testID={`edge-count-${side}`}
      pointerEvents="none"
      style={fadeStyle}
    >
      <OverlayPill
        icon={isLeft ? ChevronLeft : ChevronRight}
        isIconTrailing={!isLeft}
      >
        <SharedValueText value={countText} />
      </OverlayPill>
    </Animated.View>
  );
}

import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useThemeColors } from '../../theme/colors';
import { VERDICT_STYLES } from '../../theme/verdictStyles';
import { RADIANS_PER_DEGREE } from '../../utils/geo';
import {
  GPS_NOISE_METERS,
  SCAN_RANGE_METERS,
  type ScanTarget,
} from './targets';

const RADIUS = 38;
const RANGE_RADIUS = 34;
const SVG_FRAME = {
  width: 2 * RADIUS,
  height: 2 * RADIUS,
  viewBox: `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`,
};
const MAX_LARGE_DOT_COUNT = 30;
/** Later dots cover earlier ones, so the rarer verdicts come last. */
const VERDICT_PAINT_ORDER = ['unrated', 'clean', 'mid', 'cooked'] as const;

function formatPoint(angleDegrees: number, radius: number): string {
  const angle = angleDegrees * RADIANS_PER_DEGREE;
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
}

/** Returns one very short segment per target, which a round line cap draws as a dot. One path costs less than a view per dot. */
function createDotPath(targets: readonly ScanTarget[]): string {
  const scale = RANGE_RADIUS / (SCAN_RANGE_METERS + GPS_NOISE_METERS);
  return targets
    .map(({ bearingDegrees, distanceMeters }) =>
      bearingDegrees === null
        ? ''
        : `M${formatPoint(bearingDegrees, distanceMeters * scale)}h0.1`,
    )
    .join('');
}

interface RadarProps {
  targets: readonly ScanTarget[];
  heading: SharedValue<number | null>;
  fieldOfViewDegrees: number;
}

/** The places in range from above, with the camera's direction upward. */
export function Radar({ targets, heading, fieldOfViewDegrees }: RadarProps) {
  const colors = useThemeColors();
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: heading.get() === null ? 0 : 1,
    transform: [{ rotate: `${-(heading.get() ?? 0)}deg` }],
  }));
  const halfAngle = fieldOfViewDegrees / 2;
  const wedgePath = `M0 0L${formatPoint(-halfAngle, RANGE_RADIUS)}A${RANGE_RADIUS} ${RANGE_RADIUS} 0 0 1 ${formatPoint(halfAngle, RANGE_RADIUS)}Z`;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="rounded-full bg-overlay/80"
    >
      <Svg {...SVG_FRAME}>
        <Path d={wedgePath} fill={colors.onOverlay} fillOpacity={0.25} />
        <Circle r={3} fill={colors.onOverlay} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg {...SVG_FRAME}>
          {VERDICT_PAINT_ORDER.map(verdict => (
            <Path
              key={verdict}
              d={createDotPath(
                targets.filter(({ place }) => place.verdict === verdict),
              )}
              stroke={colors[VERDICT_STYLES[verdict].fill]}
              strokeWidth={targets.length > MAX_LARGE_DOT_COUNT ? 3 : 5.5}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

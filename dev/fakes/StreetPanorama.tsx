import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

const BUILDING_COUNT = 24;
const BUILDING_WIDTH = 170;
const PANORAMA_WIDTH = BUILDING_COUNT * BUILDING_WIDTH;
const PANORAMA_HEIGHT = 844;
const AWNING_TOP = 505;
const SIDEWALK_TOP = 640;
const ROAD_TOP = 690;
const FLOOR_HEIGHT = 68;

const FLOOR_COUNTS = [5, 3, 6, 4, 4, 5, 3];
const WALL_COLORS = ['#7A4634', '#9A8562', '#5E6066', '#8A5A44', '#6F6A5A'];
const AWNING_COLORS = ['#1F4433', '#6E2222', '#22305A', '#7A5A1E'];

function Building({ index }: { index: number }) {
  const floorCount = FLOOR_COUNTS[index % FLOOR_COUNTS.length] ?? 0;
  const top = AWNING_TOP - floorCount * FLOOR_HEIGHT - 14;
  const windowsPath = Array.from({ length: floorCount }, (_, floorIndex) =>
    [18, 69, 120].map(
      x => `M${x} ${top + 26 + floorIndex * FLOOR_HEIGHT}h32v42h-32z`,
    ),
  )
    .flat()
    .join('');
  return (
    <G transform={`translate(${index * BUILDING_WIDTH})`}>
      <Rect
        y={top}
        width={BUILDING_WIDTH}
        height={SIDEWALK_TOP - top}
        fill={WALL_COLORS[index % WALL_COLORS.length]}
      />
      <Rect y={top} width={BUILDING_WIDTH} height={8} fill="#0003" />
      <Path d={windowsPath} fill="#2E3745" />
      <Rect
        x={4}
        y={AWNING_TOP}
        width={BUILDING_WIDTH - 8}
        height={32}
        fill={AWNING_COLORS[index % AWNING_COLORS.length]}
      />
      <Rect x={12} y={AWNING_TOP + 32} width={98} height={84} fill="#C4A66E" />
      <Rect
        x={120}
        y={AWNING_TOP + 32}
        width={38}
        height={103}
        fill="#3B2F28"
      />
    </G>
  );
}

/** One full turn of a street, which repeats without a seam. */
export const StreetPanorama = memo(function StreetPanoramaView(size: {
  width: number;
  height: number;
}) {
  return (
    <Svg
      {...size}
      viewBox={`0 0 ${PANORAMA_WIDTH} ${PANORAMA_HEIGHT}`}
      preserveAspectRatio="none"
      style={styles.overlap}
    >
      <Defs>
        <LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#5578A6" />
          <Stop offset={1} stopColor="#C9B398" />
        </LinearGradient>
      </Defs>
      <Rect width={PANORAMA_WIDTH} height={AWNING_TOP} fill="url(#sky)" />
      {Array.from({ length: BUILDING_COUNT }, (_, index) => (
        <Building key={index} index={index} />
      ))}
      <Rect
        y={SIDEWALK_TOP}
        width={PANORAMA_WIDTH}
        height={ROAD_TOP - SIDEWALK_TOP}
        fill="#716C68"
      />
      <Rect
        y={ROAD_TOP}
        width={PANORAMA_WIDTH}
        height={PANORAMA_HEIGHT - ROAD_TOP}
        fill="#3B3B3E"
      />
    </Svg>
  );
});

// Adjacent copies would otherwise leave an antialiased line between them.
const styles = StyleSheet.create({ overlap: { marginRight: -1 } });

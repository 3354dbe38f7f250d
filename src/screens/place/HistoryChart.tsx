import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import type { Country, Verdict } from '../../services/api/types';
import { useThemeColors } from '../../theme/colors';
import fontFamilies from '../../theme/fontFamilies.json';
import { VERDICT_STYLES } from '../../theme/verdictStyles';
import type { ChartLayout } from './chartLayout';
import { describeInspection } from './inspectionText';

const PLOT_HEIGHT = 96;
const LABEL_HEIGHT = 16;
const POINT_RADIUS = 5.5;

function ChartBands({ bands }: { bands: Verdict[] }) {
  const colors = useThemeColors();
  return (
    <View className="absolute inset-x-0 top-0" style={{ height: PLOT_HEIGHT }}>
      {bands.length === 0 && (
        <View className="flex-1 rounded-md bg-surface-muted" />
      )}
      {bands.map(verdict => {
        const { background, foreground, icon } = VERDICT_STYLES[verdict];
        return (
          <View
            key={verdict}
            className="my-[0.5px] flex-1 justify-center rounded-md pl-1.5"
            style={{ backgroundColor: colors[background] }}
          >
            <Icon icon={icon} size={12} color={foreground} />
          </View>
        );
      })}
    </View>
  );
}

function ChartLabel({ x, y, text }: { x: string; y: number; text: string }) {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor="middle"
      fontFamily={fontFamilies.sans}
      fontSize={12}
      fill={useThemeColors().textMuted}
    >
      {text}
    </SvgText>
  );
}

function ChartPlot({ layout: { bands, points } }: { layout: ChartLayout }) {
  const colors = useThemeColors();
  const markers = points.map(({ inspection, y }, index) => ({
    inspection,
    x: `${((index + 0.5) / points.length) * 100}%`,
    y: y * PLOT_HEIGHT,
    month: format(parseISO(inspection.date), 'MMM'),
    year: format(parseISO(inspection.date), 'yyyy'),
  }));
  return (
    <Svg width="100%" height={PLOT_HEIGHT + 2 * LABEL_HEIGHT + 2}>
      {markers.map(({ inspection, x, y, month, year }, index) => {
        const next = markers[index + 1];
        const previous = markers[index - 1];
        // A score goes on the side of its point that the line leaves free.
        const neighborY = ((previous?.y ?? y) + (next?.y ?? y)) / 2;
        const isRated = inspection.verdict !== 'unrated';
        const fill = colors[VERDICT_STYLES[inspection.verdict].fill];
        return (
          <G key={inspection.id}>
            {next && (
              <Line
                x1={x}
                y1={y}
                x2={next.x}
                y2={next.y}
                stroke={colors.text}
                strokeWidth={1.75}
              />
            )}
            <Circle
              cx={x}
              cy={y}
              r={isRated ? POINT_RADIUS : POINT_RADIUS - 1.5}
              fill={isRated ? fill : colors.surface}
              stroke={isRated ? colors.surface : colors.textMuted}
              strokeWidth={1.5}
            />
            {bands.length === 0 && (
              <ChartLabel
                x={x}
                y={y > neighborY ? y + 17 : y - 8}
                text={String(inspection.score)}
              />
            )}
            <ChartLabel x={x} y={PLOT_HEIGHT + LABEL_HEIGHT} text={month} />
            {year !== previous?.year && (
              <ChartLabel
                x={x}
                y={PLOT_HEIGHT + 2 * LABEL_HEIGHT - 1}
                text={year}
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}

interface HistoryChartProps {
  layout: ChartLayout;
  country: Country;
}

/** Results over time, better upward. A visit without a grade is an uncolored ring. */
export function HistoryChart({ layout, country }: HistoryChartProps) {
  const { bands, points, omittedCount } = layout;
  const results = points.map(({ inspection }) =>
    describeInspection(inspection, country),
  );
  const hasLegend =
    bands.length > 0 &&
    points.some(({ inspection }) => inspection.verdict === 'unrated');
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of results, oldest first. ${results.join('. ')}.`}
      className="pb-2 pt-4"
    >
      <View>
        <ChartBands bands={bands} />
        <View className={bands.length > 0 ? 'pl-3.5' : undefined}>
          <ChartPlot layout={layout} />
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {hasLegend && (
          <View className="shrink flex-row items-center gap-1.5 py-1">
            <View className="h-2.5 w-2.5 rounded-full border-[1.5px] border-text-muted" />
            <Typography variant="footnote" color="textMuted" className="shrink">
              Scored, but no grade given
            </Typography>
          </View>
        )}
        {omittedCount > 0 && (
          <Typography variant="footnote" color="textMuted" className="py-1">
            Latest {points.length} of {points.length + omittedCount} results
          </Typography>
        )}
      </View>
    </View>
  );
}

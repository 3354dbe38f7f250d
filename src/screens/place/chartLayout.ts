import type { Area, Inspection, Verdict } from '../../services/api/types';
import { VERDICTS } from '../../utils/labels';

/** More points leave no room for their month labels at a width of 320. */
const MAX_POINT_COUNT = 8;
/** The share of a band's height that stays free at its top and at its bottom. */
const BAND_INSET = 0.2;
/** The smallest score range that a band without a fixed end spans. */
const MIN_SCORE_SPAN = 10;

type ScoreChart = NonNullable<Area['scoreChart']>;
type ScoreBand = ScoreChart['bands'][number];
type ScoredInspection = Inspection & { score: number };

export interface ChartPoint {
  inspection: Inspection;
  /** From 0 at the top, which is best, to 1 at the bottom. */
  y: number;
}

export interface ChartLayout {
  /** Bands of equal height from top to bottom. Empty where scores decide no verdict. */
  bands: Verdict[];
  /** Oldest first. */
  points: ChartPoint[];
  /** The number of older results that are not plotted. */
  omittedCount: number;
}

function getY(bandIndex: number, bandCount: number, fraction: number): number {
  return (bandIndex + BAND_INSET + fraction * (1 - 2 * BAND_INSET)) / bandCount;
}

function selectLatest<Item>(newestFirst: readonly Item[]): Item[] {
  return newestFirst.slice(0, MAX_POINT_COUNT).reverse();
}

function layOutByScore(
  inspections: readonly ScoredInspection[],
  { isHigherBetter, bands }: ScoreChart,
): Pick<ChartLayout, 'bands' | 'points'> {
  // A penalty is a score on an axis where lower is always better.
  const toPenalty = (score: number) => (isHigherBetter ? -score : score);
  const getBestPenalty = ({ minimum, maximum }: ScoreBand) =>
    toPenalty(isHigherBetter ? (maximum ?? minimum) : minimum);
  const sortedBands = [...bands].sort(
    (a, b) => getBestPenalty(a) - getBestPenalty(b),
  );
  const penalties = inspections.map(({ score }) => toPenalty(score));
  const bandStarts =
    bands.length > 0
      ? sortedBands.map(getBestPenalty)
      : [Math.min(...penalties)];

  const points = inspections.map(inspection => {
    const penalty = toPenalty(inspection.score);
    const index = Math.max(
      0,
      bandStarts.filter(bandStart => bandStart <= penalty).length - 1,
    );
    const start = bandStarts[index] ?? penalty;
    const end =
      bandStarts[index + 1] ?? Math.max(start + MIN_SCORE_SPAN, ...penalties);
    const fraction = Math.max(0, penalty - start) / (end - start);
    return { inspection, y: getY(index, bandStarts.length, fraction) };
  });
  return { bands: sortedBands.map(band => band.verdict), points };
}

function layOutByVerdict(
  inspections: readonly Inspection[],
  scale: Area['scale'],
): Pick<ChartLayout, 'bands' | 'points'> {
  const bands = VERDICTS.filter(verdict =>
    [...scale, ...inspections].some(item => item.verdict === verdict),
  );
  const points = inspections.map(inspection => ({
    inspection,
    y: getY(bands.indexOf(inspection.verdict), bands.length, 0.5),
  }));
  return { bands, points };
}

/** `inspections` is newest first. Returns null when fewer than two of them have a result to plot. */
export function layOutChart(
  inspections: readonly Inspection[],
  { scoreChart, scale }: Pick<Area, 'scoreChart' | 'scale'>,
): ChartLayout | null {
  const scored = inspections.filter(
    (inspection): inspection is ScoredInspection => inspection.score !== null,
  );
  const rated = inspections.filter(({ verdict }) => verdict !== 'unrated');
  const resultCount = (scoreChart ? scored : rated).length;
  if (resultCount < 2) {
    return null;
  }
  const layout = scoreChart
    ? layOutByScore(selectLatest(scored), scoreChart)
    : layOutByVerdict(selectLatest(rated), scale);
  return { ...layout, omittedCount: resultCount - layout.points.length };
}

import type { Neighborhood, VerdictCounts } from '../../services/api/types';
import { foldText } from '../../utils/foldText';

export const NEIGHBORHOOD_ORDERS = ['name', 'cleanest'] as const;
export type NeighborhoodOrder = (typeof NEIGHBORHOOD_ORDERS)[number];

/** Neighborhoods with fewer rated places rank below all others. */
const MIN_RANKED_PLACE_COUNT = 20;
/** The normal quantile for a 95% confidence interval. */
const Z_SCORE = 1.96;

export function getRatedCount({ clean, mid, cooked }: VerdictCounts): number {
  return clean + mid + cooked;
}

/** Returns the clean share of rated places, or null without any. Rounding never reaches 100 unless all are clean. */
export function getCleanPercent(counts: VerdictCounts): number | null {
  const ratedCount = getRatedCount(counts);
  if (ratedCount === 0) {
    return null;
  }
  return counts.clean === ratedCount
    ? 100
    : Math.min(99, Math.round((100 * counts.clean) / ratedCount));
}

/** Returns the lower bound of the Wilson score interval for the clean share, or -1 without rated places. */
export function getCleanShareLowerBound(counts: VerdictCounts): number {
  const ratedCount = getRatedCount(counts);
  if (ratedCount === 0) {
    return -1;
  }
  const variance = (counts.clean * (ratedCount - counts.clean)) / ratedCount;
  const margin = Z_SCORE * Math.sqrt(variance + Z_SCORE ** 2 / 4);
  return (
    (counts.clean + Z_SCORE ** 2 / 2 - margin) / (ratedCount + Z_SCORE ** 2)
  );
}

// The bound alone lets 10 of 10 beat 150 of 200, so small samples form a tier of their own.
function compareCleanestFirst(
  { verdictCounts: a }: Neighborhood,
  { verdictCounts: b }: Neighborhood,
): number {
  const getTier = (counts: VerdictCounts) =>
    getRatedCount(counts) >= MIN_RANKED_PLACE_COUNT ? 0 : 1;
  return (
    getTier(a) - getTier(b) ||
    getCleanShareLowerBound(b) - getCleanShareLowerBound(a)
  );
}

export function sortNeighborhoods(
  neighborhoods: readonly Neighborhood[],
  order: NeighborhoodOrder,
): Neighborhood[] {
  // One collator: on Hermes, each `localeCompare` call creates its own.
  const collator = new Intl.Collator('en');
  const byName = [...neighborhoods].sort((a, b) =>
    collator.compare(a.name, b.name),
  );
  return order === 'name' ? byName : byName.sort(compareCleanestFirst);
}

/** Keeps the names that contain every word of `text`, ignoring case, accents, punctuation and spaces. */
export function filterNeighborhoods(
  neighborhoods: readonly Neighborhood[],
  text: string,
): Neighborhood[] {
  const words = text.split(/\s+/).map(word => foldText(word).letters);
  return neighborhoods.filter(({ name }) => {
    const { letters } = foldText(name);
    return words.every(word => letters.includes(word));
  });
}

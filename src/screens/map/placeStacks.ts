import type { PlaceSummary, Verdict } from '../../services/api/types';
import type { MapPin } from '../../services/device/mapView';
import type { Coordinates } from '../../utils/geo';
import { VERDICT_LABELS, VERDICTS } from '../../utils/labels';
import { joinParts } from '../../utils/text';

export type LocatedPlace = PlaceSummary & Coordinates;

/** The places at one position, worst verdict first. */
export type PlaceStack = [LocatedPlace, ...LocatedPlace[]];

// Unrated outranks clean, because a green pin would vouch for a place that has no grade.
const VERDICTS_WORST_FIRST: Verdict[] = ['cooked', 'mid', 'unrated', 'clean'];

export function isLocated(place: PlaceSummary): place is LocatedPlace {
  return place.lat !== null && place.lng !== null;
}

export function getStackId({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

function compareWorstFirst(a: LocatedPlace, b: LocatedPlace): number {
  return (
    VERDICTS_WORST_FIRST.indexOf(a.verdict) -
    VERDICTS_WORST_FIRST.indexOf(b.verdict)
  );
}

/** Groups `places` by stack ID. Of two entries for one place, the later is kept. */
export function groupIntoStacks(
  places: readonly LocatedPlace[],
): Map<string, PlaceStack> {
  const placesById = new Map(places.map(place => [place.id, place]));
  const stacks = new Map<string, PlaceStack>();
  for (const place of [...placesById.values()].sort(compareWorstFirst)) {
    const stackId = getStackId(place);
    const stack = stacks.get(stackId);
    if (stack) {
      stack.push(place);
    } else {
      stacks.set(stackId, [place]);
    }
  }
  return stacks;
}

/** Returns text such as "5 clean, 1 cooked". */
export function formatVerdictCounts(
  getCount: (verdict: Verdict) => number,
): string {
  return joinParts(
    VERDICTS.map(verdict => {
      const count = getCount(verdict);
      return count > 0 && `${count} ${VERDICT_LABELS[verdict].toLowerCase()}`;
    }),
    ', ',
  );
}

export function formatStackVerdicts(stack: PlaceStack): string {
  return formatVerdictCounts(
    verdict => stack.filter(place => place.verdict === verdict).length,
  );
}

/** Returns one pin per stack, ordered by ID so that a new response does not reorder the native markers. */
export function createPins(stacks: Map<string, PlaceStack>): MapPin[] {
  return Array.from(stacks, ([id, stack]): MapPin => {
    const [{ lat, lng, name, verdict }] = stack;
    return {
      id,
      lat,
      lng,
      verdict,
      placeCount: stack.length,
      accessibilityLabel:
        stack.length === 1
          ? `${name}, ${VERDICT_LABELS[verdict]}`
          : `${stack.length} places: ${formatStackVerdicts(stack)}`,
    };
  }).sort((a, b) => (a.id < b.id ? -1 : 1));
}

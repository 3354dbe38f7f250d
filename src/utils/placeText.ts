import type { PlaceSummary } from '../services/api/types';
import { CATEGORY_LABELS } from './labels';
import { joinParts, preventLineBreaks } from './text';

const UK_POSTCODE_PATTERN = /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/g;

export type PlaceGrade = Pick<
  PlaceSummary,
  'badge' | 'sourceGrade' | 'gradeLabel' | 'verdict' | 'status'
>;

/** Returns the published grade if the badge holds only a short form of it, otherwise null. */
export function getUnabridgedGrade({
  badge,
  sourceGrade,
}: Pick<PlaceGrade, 'badge' | 'sourceGrade'>): string | null {
  return sourceGrade === badge.text ? null : sourceGrade;
}

/** Returns what the badge and verdict leave unsaid: the published text or a special status. Empty for an ordinary grade. */
export function getGradeNote(place: PlaceGrade): string {
  const needsLabel =
    place.verdict === 'unrated' || place.status === 'closed_by_authority';
  return joinParts([
    getUnabridgedGrade(place) ?? (needsLabel && place.gradeLabel),
    place.status === 'new_rating_pending' && 'New rating pending',
  ]);
}

/** Returns the grade as published, for a screen reader or a message: "A", "4 of 5", "Pass w/ Conditions". */
export function formatGrade(place: PlaceGrade): string {
  if (place.verdict === 'unrated') {
    return place.sourceGrade ?? place.gradeLabel;
  }
  return (
    getUnabridgedGrade(place) ??
    joinParts([place.badge.text, place.badge.caption], ' ')
  );
}

/** Returns the subtitle of a nearby place: "58 Alder Street · Takeaway". */
export function formatStreetAndCategory({
  streetAddress,
  category,
}: Pick<PlaceSummary, 'streetAddress' | 'category'>): string {
  return joinParts([streetAddress, CATEGORY_LABELS[category]]);
}

/** Keeps each UK postcode in `text` on one line. Character offsets are unchanged. */
export function preventPostcodeBreaks(text: string): string {
  return text.replace(UK_POSTCODE_PATTERN, preventLineBreaks);
}

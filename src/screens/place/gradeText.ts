import type { PlaceDetail, PlaceSummary } from '../../services/api/types';
import { formatDate, formatRelativeAge } from '../../utils/dates';
import { getUnabridgedGrade } from '../../utils/placeText';
import { joinParts, preventLineBreaks } from '../../utils/text';

/** A list row or a saved snapshot has the summary fields only. */
export type DisplayedPlace = PlaceSummary & Partial<PlaceDetail>;

interface GradeText {
  headline: string;
  /** The published text and the score, where the badge and `headline` omit them. May be empty. */
  details: string;
}

export function getGradeText(place: DisplayedPlace): GradeText {
  const { gradeLabel, sourceGrade } = place;
  // Without `sourceGrade`, the badge already holds the score.
  const scoreLabel = sourceGrade === null ? null : place.scoreLabel;
  if (scoreLabel && gradeLabel === `Grade ${place.badge.text}`) {
    return { headline: scoreLabel, details: '' };
  }
  const publishedGrade = getUnabridgedGrade(place);
  return {
    headline: gradeLabel,
    details: joinParts([
      publishedGrade !== null &&
        publishedGrade !== gradeLabel &&
        `Published as “${publishedGrade}”`,
      scoreLabel,
    ]),
  };
}

/** Returns null for an unrated place without a date, whose grade label says enough. */
export function getInspectionDateText({
  inspectionDate,
  country,
  verdict,
}: PlaceSummary): string | null {
  if (inspectionDate === null) {
    return verdict === 'unrated' ? null : 'No inspection date published';
  }
  return joinParts([
    formatDate(inspectionDate, country),
    preventLineBreaks(formatRelativeAge(inspectionDate)),
  ]);
}

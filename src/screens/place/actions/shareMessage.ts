import type { PlaceSummary } from '../../../services/api/types';
import { isClosed } from '../../../services/storage/savedPlaces';
import { formatDate } from '../../../utils/dates';
import { VERDICT_LABELS } from '../../../utils/labels';
import { formatGrade } from '../../../utils/placeText';
import { joinParts } from '../../../utils/text';

/** `fetchedAt` is set on a saved snapshot, whose grade may be out of date. */
export type SharedPlace = PlaceSummary & { fetchedAt?: string };

function formatGradeLine(place: SharedPlace): string {
  const grade = formatGrade(place);
  // The label of an unrated or closed place explains a grade such as "Z".
  const needsLabel = place.verdict === 'unrated' || isClosed(place);
  const isLabelNew = place.gradeLabel.toLowerCase() !== grade.toLowerCase();
  return joinParts([
    `Official grade: ${grade}`,
    needsLabel && isLabelNew && place.gradeLabel,
    place.status === 'new_rating_pending' && 'New rating pending',
  ]);
}

export function formatShareMessage(
  place: SharedPlace,
  linkBaseUrl: string,
): string {
  const { inspectionDate, fetchedAt, country } = place;
  return joinParts(
    [
      place.name,
      place.address || place.areaName,
      formatGradeLine(place),
      inspectionDate
        ? `Inspected ${formatDate(inspectionDate, country)}`
        : 'No inspection date published',
      `Placard's verdict: ${VERDICT_LABELS[place.verdict]}`,
      fetchedAt && `As of ${formatDate(fetchedAt, country)}`,
      `${linkBaseUrl}/p/${encodeURIComponent(place.id)}`,
    ],
    '\n',
  );
}

import type { Country, Inspection, Violation } from '../../services/api/types';
import { formatDate } from '../../utils/dates';
import { VERDICT_LABELS } from '../../utils/labels';
import { formatCount, joinParts } from '../../utils/text';

/** Returns what the badge leaves unsaid: "No Entry", "Not graded", "Failed (HE_Fail)". Null for an ordinary grade. */
export function getOutcomeText(inspection: Inspection): string | null {
  const { badge, grade, gradeLabel, result, verdict } = inspection;
  if (badge === null) {
    return result ?? 'Not graded';
  }
  if (grade === null || (grade === badge.text && verdict !== 'unrated')) {
    return result;
  }
  const isReadable = grade === gradeLabel || grade.includes(' ');
  return isReadable ? grade : `${gradeLabel} (${grade})`;
}

/** Returns null where the visit found nothing because it assessed nothing, or the source never itemizes. */
export function getViolationSummary(
  { violations, verdict, score }: Inspection,
  sourceHasViolations: boolean,
): string | null {
  if (violations?.length) {
    return formatCount(violations.length, 'violation');
  }
  if (violations === null || verdict === 'cooked' || verdict === 'mid') {
    return sourceHasViolations ? 'Violation details not published' : null;
  }
  return verdict === 'unrated' && score === null
    ? null
    : 'No violations recorded';
}

/** Returns the date and result of `inspection` for a screen reader. */
export function describeInspection(
  { date, grade, badge, verdict, scoreLabel }: Inspection,
  country: Country,
): string {
  return joinParts(
    [
      formatDate(date, country),
      badge === null ? 'no grade given' : grade && `grade ${grade}`,
      scoreLabel,
      badge !== null && VERDICT_LABELS[verdict],
    ],
    ', ',
  );
}

export function getViolationHeading({ critical, code }: Violation): string {
  // Some sources word a violation as the rule that was broken, so the heading names it as one.
  const severity = critical ? 'Critical violation' : 'Non-critical violation';
  return joinParts([critical === null ? 'Violation' : severity, code]);
}

import { isClosed } from '../../services/storage/savedPlaces';
import { VERDICT_LABELS, VERDICTS } from '../../utils/labels';
import { formatGrade, type PlaceGrade } from '../../utils/placeText';

export type ChangeDirection = 'better' | 'worse' | 'neutral';

/** Returns the predicate of a sentence about the place: "went from A to B". */
export function describeGradeChange(
  previous: PlaceGrade,
  current: PlaceGrade,
): string {
  if (isClosed(current) && !isClosed(previous)) {
    return 'was closed by the health authority';
  }
  const [previousText, currentText] = [previous, current].map(formatGrade);
  if (previousText !== currentText) {
    return `went from ${previousText} to ${currentText}`;
  }
  return isClosed(previous) && !isClosed(current)
    ? 'has reopened'
    : `went from ${VERDICT_LABELS[previous.verdict]} to ${VERDICT_LABELS[current.verdict]}`;
}

/** Compares verdicts only, because the app does not know an area's scale. */
export function getChangeDirection(
  { verdict: previous }: PlaceGrade,
  { verdict: current }: PlaceGrade,
): ChangeDirection {
  if (previous === current || previous === 'unrated' || current === 'unrated') {
    return 'neutral';
  }
  return VERDICTS.indexOf(current) < VERDICTS.indexOf(previous)
    ? 'better'
    : 'worse';
}

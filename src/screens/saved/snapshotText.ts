import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';

export const NOT_IN_SOURCE_LABEL = 'No longer in the source data';

export function formatSnapshotDate({ snapshot }: SavedPlace): string {
  return `as of ${formatDate(snapshot.fetchedAt, snapshot.country)}`;
}

export function formatRowSubtitle(savedPlace: SavedPlace): string {
  const { savedAt, snapshot, notFoundAt } = savedPlace;
  return notFoundAt
    ? NOT_IN_SOURCE_LABEL
    : joinParts([
        `Saved ${formatDate(savedAt, snapshot.country)}`,
        snapshot.streetAddress,
      ]);
}

export function formatRowNote(savedPlace: SavedPlace): string {
  return joinParts([
    formatSnapshotDate(savedPlace),
    savedPlace.previousGrade && 'Changed',
  ]);
}

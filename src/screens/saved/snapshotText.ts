import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { formatDate } from '../../utils/dates';

export const NOT_IN_SOURCE_LABEL = 'No longer in the source data';

export function formatSnapshotDate({ snapshot }: SavedPlace): string {
  return `as of ${formatDate(snapshot.fetchedAt, snapshot.country)}`;
}

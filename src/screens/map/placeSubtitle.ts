import type { PlaceSummary } from '../../services/api/types';
import { CATEGORY_LABELS } from '../../utils/labels';
import { joinParts } from '../../utils/text';

export function formatPlaceSubtitle(place: PlaceSummary): string {
  return joinParts([place.streetAddress, CATEGORY_LABELS[place.category]]);
}

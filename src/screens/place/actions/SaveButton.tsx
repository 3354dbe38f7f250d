import { useQueryClient } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { AccessibilityInfo } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { useDeviceServices } from '../../../contexts/ServicesContext';
import { useSavedPlaces } from '../../../hooks/useSavedPlaces';
import { useTrackEvent } from '../../../hooks/useTrackEvent';
import { queryKeys } from '../../../services/api/queryKeys';
import type { PlaceSummary } from '../../../services/api/types';
import { createSavedPlace } from '../../../services/storage/savedPlaces';

interface SaveButtonProps {
  place: PlaceSummary;
  className?: string;
}

export function SaveButton({ place, className }: SaveButtonProps) {
  const { savedPlaces, addSavedPlace, removeSavedPlace } = useSavedPlaces();
  const { triggerHaptic } = useDeviceServices();
  const queryClient = useQueryClient();
  const trackEvent = useTrackEvent();
  const savedPlace = savedPlaces.get(place.id);

  async function savePlace(): Promise<void> {
    const now = new Date();
    // Zero while the screen shows a row from a fresh list and the place is still loading.
    const fetchedAtMs = queryClient.getQueryState(
      queryKeys.place(place.id),
    )?.dataUpdatedAt;
    const fetchedAt = fetchedAtMs ? new Date(fetchedAtMs) : now;
    if (await addSavedPlace(createSavedPlace(place, fetchedAt, now))) {
      triggerHaptic();
      AccessibilityInfo.announceForAccessibility(`Saved ${place.name}`);
      trackEvent('place_saved');
    }
  }

  return (
    <ActionButton
      label={savedPlace ? 'Saved' : 'Save'}
      icon={savedPlace ? BookmarkCheck : Bookmark}
      className={className}
      onPress={savedPlace ? () => removeSavedPlace(savedPlace) : savePlace}
    />
  );
}

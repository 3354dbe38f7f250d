import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';

import { FilterPill } from '../../components/FilterPill';
import { useShowToast } from '../../contexts/ToastContext';
import { usePermission } from '../../hooks/usePermission';

interface NearMePillProps {
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

/** Toggles the nearby search. It requests the location permission, and stays off without it. */
export function NearMePill({ isSelected, onChange }: NearMePillProps) {
  const { status, request, openSettings } = usePermission('location');
  const showToast = useShowToast();

  async function toggleSelection(): Promise<void> {
    if (status === 'granted' || (await request())) {
      onChange(!isSelected);
    } else {
      showToast({
        message: 'Near me needs your location.',
        action: { label: 'Open Settings', onPress: openSettings },
      });
    }
  }

  const isBlocked = status === 'denied' || status === 'unavailable';
  return (
    <FilterPill
      role="checkbox"
      label="Near me"
      icon={isBlocked ? NavigationOff : Navigation}
      isSelected={isSelected}
      onPress={toggleSelection}
    />
  );
}

import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { formatCount } from '../../utils/text';
import { GradeChangeNotice } from './GradeChangeNotice';

const MAX_CHANGE_NOTICES = 3;

/** The offline state and the unseen grade changes among `places`. */
export function SavedListNotices({ places }: { places: SavedPlace[] }) {
  const isOnline = useIsOnline();
  const { markGradeSeen } = useSavedPlaces();
  const changedPlaces = places.filter(place => place.previousGrade);
  const hiddenCount = changedPlaces.length - MAX_CHANGE_NOTICES;
  return (
    <>
      {!isOnline && (
        <Notice icon={WifiOff}>
          You're offline. These grades are from the dates shown.
        </Notice>
      )}
      {changedPlaces.slice(0, MAX_CHANGE_NOTICES).map(savedPlace => (
        <GradeChangeNotice
          key={savedPlace.placeId}
          savedPlace={savedPlace}
          action={{ label: 'OK', onPress: () => markGradeSeen(savedPlace) }}
        />
      ))}
      {hiddenCount > 0 && (
        <Notice>
          {formatCount(hiddenCount, 'more grade')} changed. Look for “Changed”
          in the list.
        </Notice>
      )}
    </>
  );
}

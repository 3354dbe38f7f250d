import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Radius from 'lucide-react-native/icons/radius';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { StateView } from '../../components/StateView';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { usePermission } from '../../hooks/usePermission';
import type { Coordinates } from '../../utils/geo';

/** Smaller movements keep the list as it is, so that rows do not shift under a finger. */
const MIN_MOVEMENT_METERS = 50;

interface SearchOrigin {
  origin: Coordinates | null;
  /** Explains why there is no `origin`. Null while one is expected. */
  blockedView: ReactElement | null;
  /** Qualifies the distances from an approximate `origin`. */
  accuracyNotice?: ReactElement;
}

/** Returns the position for a nearby search. With `isEnabled` false it reads none. */
export function useSearchOrigin(isEnabled: boolean): SearchOrigin {
  const permission = usePermission('location');
  const { position, hasFailed, retry } = useCurrentPosition({
    isEnabled,
    minMovementMeters: MIN_MOVEMENT_METERS,
  });

  function renderBlockedView(): ReactElement | null {
    switch (permission.status) {
      case 'undetermined':
        return (
          <StateView
            icon={Navigation}
            title="See grades around you"
            message="Placard uses your location only to find places nearby."
            action={{ label: 'Use my location', onPress: permission.request }}
          />
        );
      case 'denied':
      case 'unavailable':
        return (
          <StateView
            icon={MapPinOff}
            title="Location is off"
            message="Turn it on to see places near you, or search by name."
            action={{
              label: 'Open Settings',
              onPress: permission.openSettings,
            }}
          />
        );
      default:
        return hasFailed ? (
          <StateView
            icon={LocateOff}
            title="Can't find your location"
            message="Check that location services are on, then try again."
            action={{ label: 'Retry', onPress: retry }}
          />
        ) : null;
    }
  }

  if (!isEnabled) {
    return { origin: null, blockedView: null };
  }
  if (!position) {
    return { origin: null, blockedView: renderBlockedView() };
  }
  return {
    origin: { lat: position.lat, lng: position.lng },
    blockedView: null,
    accuracyNotice: permission.isPrecise ? undefined : (
      <Notice
        icon={Radius}
        action={{ label: 'Settings', onPress: permission.openSettings }}
        className="mx-5 mt-2"
      >
        Precise location is off, so these distances are rough.
      </Notice>
    ),
  };
}

import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

import type { MapStatus } from './useMapPlaces';

export const STATUS_MESSAGES: Record<
  MapStatus,
  { icon: LucideIcon; text: string } | null
> = {
  outsideCoverage: { icon: MapPinOff, text: 'No covered area here' },
  offline: { icon: WifiOff, text: "You're offline" },
  failed: { icon: CloudAlert, text: "Places didn't load" },
  loading: { icon: Ellipsis, text: 'Loading places' },
  truncated: { icon: ZoomIn, text: 'Zoom in to see all places.' },
  empty: { icon: MapPinOff, text: 'No places here' },
  emptyWithFilter: { icon: MapPinOff, text: 'No matching places here' },
  complete: null,
};

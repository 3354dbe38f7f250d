import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { useIsOnline } from '../../hooks/useDeviceState';
import { getErrorMessage } from '../../services/api/errors';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { GradeChangeNotice } from './GradeChangeNotice';
import { formatSnapshotDate, NOT_IN_SOURCE_LABEL } from './snapshotText';

interface SavedPlaceNoticesProps {
  savedPlace: SavedPlace;
  /** The error of the place's query. */
  error: unknown;
  onRetry(): void;
}

function SnapshotNotice({
  savedPlace,
  error,
  onRetry,
}: SavedPlaceNoticesProps) {
  const isOnline = useIsOnline();
  const dateSentence = `This is the grade ${formatSnapshotDate(savedPlace)}.`;
  if (savedPlace.notFoundAt) {
    return (
      <Notice tone="unrated" icon={MapPinX}>
        <Typography variant="captionBold" color="unrated">
          {NOT_IN_SOURCE_LABEL}.
        </Typography>{' '}
        {dateSentence}
      </Notice>
    );
  }
  if (isOnline && !error) {
    return null;
  }
  return (
    <Notice
      icon={isOnline ? CloudAlert : WifiOff}
      action={{ label: 'Retry', onPress: onRetry }}
    >
      {isOnline ? getErrorMessage(error) : "You're offline."} {dateSentence}
    </Notice>
  );
}

/** For Place Detail: the snapshot's date whenever the grade cannot be confirmed, and an unseen grade change. */
export function SavedPlaceNotices(props: SavedPlaceNoticesProps) {
  return (
    <>
      <SnapshotNotice {...props} />
      <GradeChangeNotice savedPlace={props.savedPlace} />
    </>
  );
}

import Share from 'lucide-react-native/icons/share';

import { ActionButton } from '../../../components/ActionButton';
import {
  useAppConfig,
  useDeviceServices,
} from '../../../contexts/ServicesContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { useTrackEvent } from '../../../hooks/useTrackEvent';
import { formatShareMessage, type SharedPlace } from './shareMessage';

interface ShareButtonProps {
  place: SharedPlace;
  className?: string;
}

export function ShareButton({ place, className }: ShareButtonProps) {
  const { shareMessage } = useDeviceServices();
  const { linkBaseUrl } = useAppConfig();
  const showToast = useShowToast();
  const trackEvent = useTrackEvent();

  async function sharePlace(): Promise<void> {
    try {
      await shareMessage(formatShareMessage(place, linkBaseUrl));
      trackEvent('place_shared');
    } catch {
      showToast({ message: "Couldn't open sharing. Try again." });
    }
  }

  return (
    <ActionButton
      label="Share"
      variant="secondary"
      icon={Share}
      className={className}
      onPress={sharePlace}
    />
  );
}

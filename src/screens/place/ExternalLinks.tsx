import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Landmark from 'lucide-react-native/icons/landmark';
import Signpost from 'lucide-react-native/icons/signpost';
import { Platform, Pressable, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useDeviceServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { Area, PlaceDetail } from '../../services/api/types';
import { getDirectionsUrl } from './placeLocation';

interface ExternalLinkProps {
  label: string;
  description: string | undefined;
  icon: LucideIcon;
  url: string;
}

function ExternalLink({ label, description, icon, url }: ExternalLinkProps) {
  const { openUrl } = useDeviceServices();
  const showToast = useShowToast();
  const openLink = () =>
    openUrl(url).catch(() =>
      showToast({ message: 'No app on this phone can open that link.' }),
    );
  return (
    <Pressable
      role="link"
      aria-label={label}
      accessibilityHint={description}
      onPress={openLink}
      className="min-h-11 flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <Icon icon={icon} color="primary" />
      <View className="flex-1">
        <Typography variant="bodyStrong">{label}</Typography>
        {description && (
          <Typography variant="caption" color="textMuted">
            {description}
          </Typography>
        )}
      </View>
      <Icon icon={ArrowUpRight} size={18} color="textMuted" />
    </Pressable>
  );
}

interface ExternalLinksProps {
  place: PlaceDetail;
  area: Area | undefined;
}

export function ExternalLinks({ place, area }: ExternalLinksProps) {
  const directionsUrl = getDirectionsUrl(place, Platform.OS);
  return (
    <Card hasPadding={false} className="mt-1 px-4">
      {directionsUrl && (
        <View className="border-b border-border">
          <ExternalLink
            label="Directions"
            description="Opens your maps app"
            icon={Signpost}
            url={directionsUrl}
          />
        </View>
      )}
      <ExternalLink
        label={
          place.isOfficialUrlPlaceSpecific
            ? 'Official record'
            : 'Search the official records'
        }
        description={area?.authority}
        icon={Landmark}
        url={place.officialUrl}
      />
    </Card>
  );
}

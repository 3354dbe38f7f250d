import CameraOff from 'lucide-react-native/icons/camera-off';
import Compass from 'lucide-react-native/icons/compass';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { ScreenContainer } from '../../components/ScreenContainer';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { SurroundingsState } from './SurroundingsState';
import { TargetList } from './TargetList';
import type { Surroundings } from './useSurroundings';

const NOTICES = {
  camera: {
    icon: CameraOff,
    text: "The camera isn't available. Here's a list instead.",
  },
  compass: {
    icon: Compass,
    text: "The compass isn't available. Here's a list instead.",
  },
};

interface ListFallbackProps {
  missingHardware: keyof typeof NOTICES;
  surroundings: Surroundings;
  onOpenPlace(placeId: string): void;
  onRetry?(): void;
}

/** Replaces the camera view on a phone that cannot place labels. */
export function ListFallback({
  missingHardware,
  surroundings,
  onOpenPlace,
  onRetry,
}: ListFallbackProps) {
  const paddingBottom = useTabBarInset();
  const { icon, text } = NOTICES[missingHardware];
  return (
    <ScreenContainer>
      <View className="px-5">
        <ScreenTitle title="Scan" />
      </View>
      <TargetList
        targets={surroundings.status === 'ready' ? surroundings.targets : []}
        view={null}
        onOpenPlace={onOpenPlace}
        header={
          <Notice
            icon={icon}
            action={onRetry && { label: 'Retry', onPress: onRetry }}
            className="mx-5 mb-1 mt-2"
          >
            {text}
          </Notice>
        }
        emptyState={<SurroundingsState surroundings={surroundings} />}
        paddingBottom={paddingBottom}
      />
    </ScreenContainer>
  );
}

import CompassIcon from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { LabelOverlay } from './LabelOverlay';
import { NearbySheet, type ScanSnapshot } from './NearbySheet';
import { OverlayPill } from './OverlayPill';
import { Radar } from './Radar';
import { SurroundingsState } from './SurroundingsState';
import type { Compass } from './useCompass';
import type { Surroundings } from './useSurroundings';

const COMPASS_HINT =
  'Low compass accuracy. Wave your phone in a figure\u00a08.';
const PROGRESS_PILLS = {
  locating: { icon: LocateFixed, text: 'Finding your location' },
  loading: { icon: ScanLine, text: 'Loading places' },
};

function CompassHint() {
  useEffect(() => AccessibilityInfo.announceForAccessibility(COMPASS_HINT), []);
  return <OverlayPill icon={CompassIcon}>{COMPASS_HINT}</OverlayPill>;
}

interface CameraOverlayProps {
  surroundings: Surroundings;
  compass: Compass;
  fieldOfViewDegrees: number;
  onOpenPlace(placeId: string): void;
}

/** Everything that is drawn over the camera image. */
export function CameraOverlay({
  surroundings,
  compass,
  fieldOfViewDegrees,
  onOpenPlace,
}: CameraOverlayProps) {
  const paddingTop = useSafeAreaInsets().top + 6;
  const paddingBottom = useTabBarInset();
  const [snapshot, setSnapshot] = useState<ScanSnapshot | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const targets = surroundings.status === 'ready' ? surroundings.targets : [];

  function renderContent(): ReactElement {
    switch (surroundings.status) {
      case 'ready':
        return (
          <LabelOverlay
            targets={targets}
            heading={compass.heading}
            fieldOfViewDegrees={fieldOfViewDegrees}
            onOpenPlace={onOpenPlace}
            onOpenList={view => {
              setSnapshot({ targets, view });
              setIsListOpen(true);
            }}
          />
        );
      case 'locating':
      case 'loading': {
        const { icon, text } = PROGRESS_PILLS[surroundings.status];
        return (
          <View
            accessible
            role="progressbar"
            aria-label={text}
            className="mx-3 mb-[5px] mt-auto flex-row justify-center"
          >
            <OverlayPill icon={icon}>{text}</OverlayPill>
          </View>
        );
      }
      default:
        return (
          <View pointerEvents="box-none" className="flex-1 justify-center px-5">
            <Card elevation="high" hasPadding={false} className="shrink">
              <ScrollView alwaysBounceVertical={false}>
                <SurroundingsState surroundings={surroundings} />
              </ScrollView>
            </Card>
          </View>
        );
    }
  }

  return (
    <View
      pointerEvents="box-none"
      className="flex-1"
      style={{ paddingTop, paddingBottom }}
    >
      <View
        pointerEvents="none"
        className="flex-row items-start justify-between gap-2 px-5 pb-2"
      >
        <View className="shrink flex-row pt-0.5">
          {compass.isInaccurate ? (
            <CompassHint />
          ) : (
            <OverlayPill icon={Lock}>Camera stays on your phone</OverlayPill>
          )}
        </View>
        <Radar
          targets={targets}
          heading={compass.heading}
          fieldOfViewDegrees={fieldOfViewDegrees}
        />
      </View>
      {renderContent()}
      {snapshot && (
        <NearbySheet
          isOpen={isListOpen}
          onClose={() => setIsListOpen(false)}
          snapshot={snapshot}
          onOpenPlace={onOpenPlace}
        />
      )}
    </View>
  );
}

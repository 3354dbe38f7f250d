import CameraOff from 'lucide-react-native/icons/camera-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, type ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenContainer } from '../../components/ScreenContainer';
import { ScreenTitle } from '../../components/ScreenTitle';
import { StateView } from '../../components/StateView';
import { usePermission } from '../../hooks/usePermission';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { TabScreenProps } from '../../navigation/types';
import { Scanner } from './Scanner';

function PermissionState(props: ComponentProps<typeof StateView>) {
  const paddingBottom = useTabBarInset();
  return (
    <ScreenContainer>
      <View className="px-5">
        <ScreenTitle title="Scan" />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow"
        contentContainerStyle={{ paddingBottom }}
      >
        <StateView {...props} />
      </ScrollView>
    </ScreenContainer>
  );
}

export function ScanScreen({ navigation }: TabScreenProps<'Scan'>) {
  const camera = usePermission('camera');
  const location = usePermission('location');
  const openPlace = useCallback(
    (placeId: string) => navigation.navigate('PlaceDetail', { placeId }),
    [navigation],
  );
  const settingsAction = {
    label: 'Open Settings',
    onPress: camera.openSettings,
  };

  async function requestPermissions(): Promise<void> {
    const isRefused =
      camera.status === 'undetermined' && !(await camera.request());
    if (!isRefused && location.status === 'undetermined') {
      await location.request();
    }
  }

  if (camera.status === 'checking' || location.status === 'checking') {
    return <View className="flex-1 bg-background" />;
  }
  if (camera.status === 'denied') {
    return (
      <PermissionState
        icon={CameraOff}
        title="Scan needs the camera"
        message="Ratings are drawn over the live view. Nothing is recorded or uploaded."
        action={settingsAction}
      />
    );
  }
  if (location.status === 'denied' || location.status === 'unavailable') {
    return (
      <PermissionState
        icon={MapPinOff}
        title="Scan needs your location"
        message={
          location.status === 'denied'
            ? 'Allow location in Settings so Scan can tell which places are in front of you.'
            : "Turn on your phone's location services so Scan can tell which places are in front of you."
        }
        action={settingsAction}
      />
    );
  }
  if (camera.status === 'undetermined' || location.status === 'undetermined') {
    return (
      <PermissionState
        icon={ScanLine}
        title="Point at a street, read its grades"
        message="Scan uses your camera and location, and the picture never leaves your phone."
        action={{ label: 'Continue', onPress: requestPermissions }}
      />
    );
  }
  if (!location.isPrecise) {
    return (
      <PermissionState
        icon={LocateFixed}
        title="Scan needs your precise location"
        message="Turn on precise location in Settings so labels land on the right doors."
        action={settingsAction}
      />
    );
  }
  return (
    <Scanner hasCamera={camera.status === 'granted'} onOpenPlace={openPlace} />
  );
}

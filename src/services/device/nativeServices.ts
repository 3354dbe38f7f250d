import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';

import { NativeCameraPreview } from './NativeCameraPreview';
import { AndroidCompassSensor, IosCompassSensor } from './nativeCompass';
import { createNativeLocation } from './nativeLocation';
import { NativeMapView } from './NativeMapView';
import { nativePermissions } from './nativePermissions';
import type { DeviceServices } from './types';

export function createNativeServices(): DeviceServices {
  // By default NetInfo polls a Google host. Without that check only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    location: createNativeLocation(),
    permissions: nativePermissions,
    connectivity: {
      subscribe: listener =>
        NetInfo.addEventListener(state =>
          listener(state.isConnected !== false),
        ),
    },
    foreground: {
      subscribe(listener) {
        listener(AppState.currentState !== 'background');
        const subscription = AppState.addEventListener('change', status =>
          listener(status === 'active'),
        );
        return () => subscription.remove();
      },
    },
    // The native projects exclude this database's directory from backups.
    storage: createAsyncStorage('placard'),
    links: {
      getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
      subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) =>
          listener(url),
        );
        return () => subscription.remove();
      },
    },
    CameraPreview: NativeCameraPreview,
    CompassSensor:
      Platform.OS === 'ios' ? IosCompassSensor : AndroidCompassSensor,
    MapView: NativeMapView,
    triggerHaptic: () => trigger('impactLight'),
    hideSplash: () => BootSplash.hide({ fade: true }),
    async shareMessage(message) {
      // Android drops the `url` option, so a link must be part of `message`.
      await Share.share({ message });
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}

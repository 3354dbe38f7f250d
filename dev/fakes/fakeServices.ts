import type { DeviceServices } from '../../src/services/device/types';
import type { DeviceOutput, DeviceStore } from './deviceStore';
import { createFakeScanServices } from './fakeScanServices';
import { createFakeLinks } from './fakeLinks';
import { FakeMapView } from './FakeMapView';
import { createFakeStorage } from './fakeStorage';

export function createFakeServices(device: DeviceStore): DeviceServices {
  async function recordOutput(
    type: DeviceOutput['type'],
    value: string,
  ): Promise<void> {
    device.setState({
      outputs: [...device.getState().outputs, { type, value }],
    });
  }

  return {
    location: {
      watchPosition: observer =>
        device.watch(
          ['lat', 'lng', 'accuracyMeters', 'hasPositionFix'],
          ({ lat, lng, accuracyMeters, hasPositionFix }) =>
            hasPositionFix
              ? observer.onPosition({ lat, lng, accuracyMeters })
              : observer.onError(),
        ),
    },
    permissions: {
      check: async name => device.getState()[`${name}Permission`],
      async request(name) {
        if (device.getState()[`${name}Permission`] === 'requestable') {
          await recordOutput('prompt', name);
          device.setState({
            [`${name}Permission`]: device.getState()[`${name}PromptResult`],
          });
        }
        return device.getState()[`${name}Permission`];
      },
      openSettings: () => recordOutput('settings', 'application'),
    },
    connectivity: {
      subscribe: listener =>
        device.watch(['isOnline'], state => listener(state.isOnline)),
    },
    foreground: {
      // On a phone, a permission changes only while the app is out of the foreground.
      subscribe: listener =>
        device.watch(
          ['isForeground', 'locationPermission', 'cameraPermission'],
          state => {
            listener(false);
            listener(state.isForeground);
          },
        ),
    },
    storage: createFakeStorage(device),
    links: createFakeLinks(device),
    ...createFakeScanServices(device),
    MapView: FakeMapView,
    triggerHaptic: () => recordOutput('haptic', 'light'),
    hideSplash: () => Promise.resolve(),
    shareMessage: message => recordOutput('share', message),
    openUrl: url => recordOutput('url', url),
  };
}

import type { IncomingLinks } from '../../src/services/device/types';
import type { DeviceStore } from './deviceStore';

export function createFakeLinks(device: DeviceStore): IncomingLinks {
  // Like the operating system, the fake reports the launch URL on every call.
  const initialUrl = device.getState().incomingUrl || null;
  device.setState({ incomingUrl: '' });
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: listener =>
      device.watch(['incomingUrl'], ({ incomingUrl }) => {
        if (incomingUrl) {
          device.setState({ incomingUrl: '' });
          listener(incomingUrl);
        }
      }),
  };
}

import type { KeyValueStorage } from '../../src/services/device/types';
import {
  createDeviceStore,
  DEFAULT_DEVICE_STATE,
  type DeviceState,
  type DeviceStore,
} from '../fakes/deviceStore';

declare global {
  interface Window {
    /** The initial state, set by a Playwright init script. */
    placardDevicePreset?: Partial<DeviceState>;
    placardDevice?: DeviceStore;
    /** The fake device's storage, for Playwright to seed and inspect. */
    placardStorage: KeyValueStorage;
  }
}

const SESSION_KEY = 'placardDevice';

function parseQueryPreset(): Partial<DeviceState> {
  const query = new URLSearchParams(window.location.search);
  return Object.fromEntries(
    Object.entries(DEFAULT_DEVICE_STATE).flatMap(([key, defaultValue]) => {
      const text = query.get(key);
      return text === null
        ? []
        : [[key, typeof defaultValue === 'string' ? text : JSON.parse(text)]];
    }),
  );
}

function createSessionDevice(): DeviceStore {
  // Like a phone's settings, the state survives a restart of the app.
  const device = createDeviceStore({
    ...window.placardDevicePreset,
    ...JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? '{}'),
    ...parseQueryPreset(),
  });
  device.subscribe(() =>
    sessionStorage.setItem(
      SESSION_KEY,
      JSON.stringify({ ...device.getState(), outputs: [] }),
    ),
  );
  return device;
}

/** Returns the store that the control panel and the framed app share. */
export function getPreviewDevice(): DeviceStore {
  window.placardDevice ??= window.parent.placardDevice ?? createSessionDevice();
  return window.placardDevice;
}

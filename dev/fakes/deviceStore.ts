import type {
  PermissionResult,
  Unsubscribe,
} from '../../src/services/device/types';

/** The state of the fake device. Settings are flat primitives, so a URL query can set each of them. */
export interface DeviceState {
  lat: number;
  lng: number;
  accuracyMeters: number;
  /** While false, a position watch reports an error. */
  hasPositionFix: boolean;
  locationPermission: PermissionResult;
  cameraPermission: PermissionResult;
  /** The answer to the system prompt while the permission is `requestable`. */
  locationPromptResult: PermissionResult;
  cameraPromptResult: PermissionResult;
  hasCamera: boolean;
  hasCompass: boolean;
  /** Where the camera points, clockwise from true north. */
  headingDegrees: number;
  compassAccuracyDegrees: number;
  isOnline: boolean;
  isForeground: boolean;
  isStorageWritable: boolean;
  /** A link or shortcut URL to open. It is reset to empty once the app has received it. */
  incomingUrl: string;
  /** Applies to the preview only. */
  textScale: number;
  /** What the app handed to the operating system, oldest first. */
  outputs: DeviceOutput[];
}

export interface DeviceOutput {
  type: 'share' | 'url' | 'settings' | 'prompt' | 'haptic';
  value: string;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  lat: 40.7335,
  lng: -74.003,
  accuracyMeters: 10,
  hasPositionFix: true,
  locationPermission: 'requestable',
  cameraPermission: 'requestable',
  locationPromptResult: 'granted',
  cameraPromptResult: 'granted',
  hasCamera: true,
  hasCompass: true,
  headingDegrees: 0,
  compassAccuracyDegrees: 10,
  isOnline: true,
  isForeground: true,
  isStorageWritable: true,
  incomingUrl: '',
  textScale: 1,
  outputs: [],
};

export interface DeviceStore {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  subscribe(listener: () => void): Unsubscribe;
  /** Calls `listener` now, and whenever one of `keys` changes. */
  watch(
    keys: (keyof DeviceState)[],
    listener: (state: DeviceState) => void,
  ): Unsubscribe;
}

export function createDeviceStore(
  preset: Partial<DeviceState> = {},
): DeviceStore {
  const listeners = new Set<() => void>();
  let state = { ...DEFAULT_DEVICE_STATE, ...preset };

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe,
    watch(keys, listener) {
      let previousState = state;
      listener(state);
      return subscribe(() => {
        const hasChanged = keys.some(key => state[key] !== previousState[key]);
        previousState = state;
        if (hasChanged) {
          listener(state);
        }
      });
    },
  };
}

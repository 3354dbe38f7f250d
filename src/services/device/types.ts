import type { ComponentType } from 'react';

import type { Coordinates } from '../../utils/geo';
import type { ScanServices } from './scanTypes';
import type { MapViewProps } from './mapView';

export type Unsubscribe = () => void;

export interface Position extends Coordinates {
  accuracyMeters: number;
}

export interface PositionObserver {
  onPosition(position: Position): void;
  onError(): void;
}

export interface LocationService {
  /** `isPrecise` must be false when the user granted approximate location only. */
  watchPosition(observer: PositionObserver, isPrecise: boolean): Unsubscribe;
}

export type PermissionName = 'camera' | 'location';

/** `approximate` is a location grant without precise accuracy. `unavailable`: the device lacks the feature or has it switched off. */
export type PermissionResult =
  'requestable' | 'blocked' | 'granted' | 'approximate' | 'unavailable';

export interface PermissionsService {
  check(name: PermissionName): Promise<PermissionResult>;
  request(name: PermissionName): Promise<PermissionResult>;
  openSettings(): Promise<void>;
}

/** A boolean device state. `subscribe` reports the current value and every change. */
export interface DeviceStateSource {
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** The URLs with which the operating system opens the app: links and home-screen shortcuts. */
export interface IncomingLinks {
  /** Returns the URL that launched the current activity or scene, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Everything that the app takes from the device. The entry point passes an implementation to `App`. */
export interface DeviceServices extends ScanServices {
  location: LocationService;
  permissions: PermissionsService;
  /** True while the device has a network connection. */
  connectivity: DeviceStateSource;
  /** True while the app is in the foreground. */
  foreground: DeviceStateSource;
  storage: KeyValueStorage;
  links: IncomingLinks;
  MapView: ComponentType<MapViewProps>;
  triggerHaptic(): void;
  hideSplash(): Promise<void>;
  shareMessage(message: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}

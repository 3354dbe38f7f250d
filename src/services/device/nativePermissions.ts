import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';

import type {
  PermissionName,
  PermissionResult,
  PermissionsService,
} from './types';

const RESULTS_BY_STATUS: Record<PermissionStatus, PermissionResult> = {
  denied: 'requestable',
  blocked: 'blocked',
  granted: 'granted',
  limited: 'granted',
  unavailable: 'unavailable',
};

async function resolveIosPermission(
  name: PermissionName,
  getStatus: typeof check,
): Promise<PermissionResult> {
  if (name === 'camera') {
    return RESULTS_BY_STATUS[await getStatus(PERMISSIONS.IOS.CAMERA)];
  }
  const result =
    RESULTS_BY_STATUS[await getStatus(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)];
  // checkLocationAccuracy rejects until the permission is granted.
  const isReduced =
    result === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return isReduced ? 'approximate' : result;
}

async function resolveAndroidPermission(
  name: PermissionName,
  getStatuses: typeof checkMultiple,
): Promise<PermissionResult> {
  const { CAMERA, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
    PERMISSIONS.ANDROID;
  if (name === 'camera') {
    return RESULTS_BY_STATUS[(await getStatuses([CAMERA]))[CAMERA]];
  }
  // Android 12 and later ignore a request for fine location that omits coarse location.
  const statuses = await getStatuses([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'granted';
  }
  const coarseResult = RESULTS_BY_STATUS[statuses[ACCESS_COARSE_LOCATION]];
  return coarseResult === 'granted' ? 'approximate' : coarseResult;
}

export const nativePermissions: PermissionsService = {
  check: name =>
    Platform.OS === 'ios'
      ? resolveIosPermission(name, check)
      : resolveAndroidPermission(name, checkMultiple),
  request: name =>
    Platform.OS === 'ios'
      ? resolveIosPermission(name, request)
      : resolveAndroidPermission(name, requestMultiple),
  openSettings: () => openSettings('application'),
};

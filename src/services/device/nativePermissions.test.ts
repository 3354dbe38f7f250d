import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'approximate'],
  ['denied', 'reduced', 'requestable'],
  ['blocked', 'reduced', 'blocked'],
])(
  'iOS location status %s with accuracy %s is %s',
  async (status, accuracy, expected) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    check.mockResolvedValue(status);
    checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await nativePermissions.check('location')).toBe(expected);
  },
);

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'blocked', 'blocked'],
])(
  'Android fine %s with coarse %s is %s',
  async (fineStatus, coarseStatus, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestMultiple.mockResolvedValue({
      [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
      [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus,
    });
    expect(await nativePermissions.request('location')).toBe(expected);
  },
);

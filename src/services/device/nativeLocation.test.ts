import Geolocation from '@react-native-community/geolocation';

import { createNativeLocation } from './nativeLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const createObserver = () => ({ onPosition: jest.fn(), onError: jest.fn() });

test('observers share one native watch until the last unsubscribes', () => {
  const location = createNativeLocation();
  const unsubscribeFirst = location.watchPosition(createObserver(), true);
  const unsubscribeSecond = location.watchPosition(createObserver(), true);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);

  unsubscribeFirst();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  unsubscribeSecond();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('a second observer receives the last position immediately', () => {
  const location = createNativeLocation();
  location.watchPosition(createObserver(), true);
  const [emitPosition] = Geolocation.watchPosition.mock.lastCall;
  emitPosition({ coords: { latitude: 40, longitude: -74, accuracy: 8 } });

  const observer = createObserver();
  location.watchPosition(observer, true);
  expect(observer.onPosition).toHaveBeenCalledWith({
    lat: 40,
    lng: -74,
    accuracyMeters: 8,
  });
});

import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { VERDICTS } from '../../utils/labels';
import { NativeMapView } from './NativeMapView';
import { getPinImageName } from './pinAppearance';
import { PIN_IMAGES } from './pinImages';

const mockAnimateToRegion = jest.fn();
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MockMap extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return <View testID="platform-map" {...this.props} />;
    }
  }
  return {
    __esModule: true,
    default: MockMap,
    Marker: props => <View testID="marker" {...props} />,
  };
});

const PIN = {
  id: 'pin',
  lat: 1,
  lng: 1,
  verdict: 'unrated',
  placeCount: 1,
  accessibilityLabel: 'Marlow Deli, Unrated',
};
const PROPS = {
  targetBounds: [0, 0, 2, 2],
  padding: { top: 100, bottom: 80 },
  pins: [PIN],
  selectedPinId: null,
  showsUserPosition: false,
};
const emitMapEvent = (handlerName, payload) =>
  act(() => screen.getByTestId('platform-map').props[handlerName](payload));

afterEach(() => {
  jest.restoreAllMocks();
  mockAnimateToRegion.mockClear();
});

test('every verdict, count and selection has an image', () => {
  const imageNames = VERDICTS.flatMap(verdict =>
    Array.from({ length: 40 }, (_, index) =>
      getPinImageName({ verdict, placeCount: index + 1 }, index === 39),
    ),
  );
  expect(new Set(imageNames)).toEqual(new Set(Object.keys(PIN_IMAGES)));
});

test('an Android marker is an image without children or tracking', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await render(<NativeMapView {...PROPS} />);
  const marker = screen.getByTestId('marker');
  expect(marker.props).toMatchObject({
    image: PIN_IMAGES.unrated_1,
    tracksViewChanges: false,
  });
  expect(marker).toBeEmptyElement();
});

test('an iOS marker has its image as a labelled child', async () => {
  await render(<NativeMapView {...PROPS} />);
  expect(screen.getByLabelText(PIN.accessibilityLabel)).toHaveProp(
    'source',
    PIN_IMAGES.unrated_1,
  );
});

test('a target set before the map is ready is applied when it is', async () => {
  await render(<NativeMapView {...PROPS} />);
  await screen.rerender(
    <NativeMapView {...PROPS} targetBounds={[10, 20, 12, 24]} />,
  );
  await emitMapEvent('onMapReady');
  expect(mockAnimateToRegion.mock.calls).toEqual([
    [{ latitude: 22, longitude: 11, latitudeDelta: 4, longitudeDelta: 2 }, 0],
  ]);
});

test('a negative longitude span is read as crossing the antimeridian', async () => {
  const onBoundsChange = jest.fn();
  await render(<NativeMapView {...PROPS} onBoundsChange={onBoundsChange} />);
  await emitMapEvent('onMapReady');
  await emitMapEvent('onRegionChangeComplete', {
    latitude: 0,
    longitude: 175,
    latitudeDelta: 10,
    longitudeDelta: -340,
  });
  expect(onBoundsChange).toHaveBeenCalledWith([165, -5, 185, 5]);
});

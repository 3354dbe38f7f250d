import { memo, useEffect, useRef, useState } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import PlatformMap, { Marker, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDarkTheme } from '../../theme/colors';
import { getBoundsCenter } from '../../utils/bounds';
import type { BoundingBox } from '../api/types';
import type { MapPin, MapViewProps } from './mapView';
import {
  getPinImageName,
  getPinImageSize,
  getPinZIndex,
} from './pinAppearance';
import { PIN_IMAGES } from './pinImages';

const CAMERA_DURATION_MS = 450;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Android ignores `showsPointsOfInterests`.
const GOOGLE_MAP_STYLE = [
  {
    featureType: 'poi',
    elementType: 'labels',
    stylers: [{ visibility: 'off' }],
  },
];

function convertToRegion(bounds: BoundingBox): Region {
  const [west, south, east, north] = bounds;
  const { lat, lng } = getBoundsCenter(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): BoundingBox {
  // Android subtracts west from east, which is negative across the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return [
    longitude - lngSpan / 2,
    latitude - latitudeDelta / 2,
    longitude + lngSpan / 2,
    latitude + latitudeDelta / 2,
  ];
}

interface PinMarkerProps extends MapPin {
  isSelected: boolean;
  onPress(pinId: string): void;
}

const PinMarker = memo(function PinMarkerView({
  isSelected,
  onPress,
  ...pin
}: PinMarkerProps) {
  const image = PIN_IMAGES[getPinImageName(pin, isSelected)];
  const imageSize = getPinImageSize(pin, isSelected);
  const markerProps = {
    coordinate: { latitude: pin.lat, longitude: pin.lng },
    anchor: CENTER_ANCHOR,
    zIndex: getPinZIndex(pin, isSelected),
    tracksViewChanges: false,
    stopPropagation: true,
    onPress: () => onPress(pin.id),
  };
  if (Platform.OS === 'android') {
    return <Marker {...markerProps} image={image} />;
  }
  // On iOS, `image` loads through `[RCTBridge currentBridge]`, which is always nil in React Native 0.89.
  // Apple Maps hosts a child as a live view, so there is no bitmap to track.
  return (
    <Marker {...markerProps}>
      <Image
        source={image}
        style={{ width: imageSize, height: imageSize }}
        accessible
        role="button"
        aria-label={pin.accessibilityLabel}
        accessibilityIgnoresInvertColors
      />
    </Marker>
  );
});

export function NativeMapView({
  targetBounds,
  padding,
  pins,
  selectedPinId,
  showsUserPosition,
  onBoundsChange,
  onPinPress,
  onBackgroundPress,
}: MapViewProps) {
  const theme = useIsDarkTheme() ? 'dark' : 'light';
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<PlatformMap>(null);
  const [initialRegion] = useState(() => convertToRegion(targetBounds));
  const latestRegion = useRef(initialRegion);
  const isReady = useRef(false);

  useEffect(() => {
    latestRegion.current = convertToRegion(targetBounds);
    if (isReady.current) {
      mapRef.current?.animateToRegion(
        latestRegion.current,
        isMotionReduced ? 0 : CAMERA_DURATION_MS,
      );
    }
  }, [targetBounds, isMotionReduced]);

  // Also runs after a remount, and on Android each time the tab is attached again, which discards a move made while it was hidden.
  function handleMapReady(): void {
    isReady.current = true;
    mapRef.current?.animateToRegion(latestRegion.current, 0);
  }

  function handleRegionChange(region: Region): void {
    if (isReady.current) {
      const bounds = convertToBounds(region);
      latestRegion.current = convertToRegion(bounds);
      onBoundsChange(bounds);
    }
  }

  // Apple Maps takes the padding as layout margins, to which UIKit adds the safe area.
  const implicitPadding =
    Platform.OS === 'ios' ? insets : { top: 0, bottom: 0 };

  return (
    <PlatformMap
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={Platform.OS === 'android' ? theme : undefined}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={{
        top: padding.top - implicitPadding.top,
        bottom: padding.bottom - implicitPadding.bottom,
        left: 0,
        right: 0,
      }}
      userInterfaceStyle={theme}
      customMapStyle={GOOGLE_MAP_STYLE}
      showsPointsOfInterests={false}
      showsUserLocation={showsUserPosition}
      showsMyLocationButton={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // A rotated or tilted view is not a bounding box.
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent: { coordinate } }) =>
        onBackgroundPress({
          lat: coordinate.latitude,
          lng: coordinate.longitude,
        })
      }
    >
      {pins.map(pin => {
        const isSelected = pin.id === selectedPinId;

        return (
          <PinMarker
            // Android reads `zIndex` only when it creates the marker.
            key={`${pin.id} ${getPinImageName(pin, isSelected)}`}
            {...pin}
            isSelected={isSelected}
            onPress={onPinPress}
          />
        );
      })}
    </PlatformMap>
  );
}

import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../src/services/device/mapView';

/** A map without geometry: it shows exactly `targetBounds`, and every pin. Tests fire `boundsChange` and `backgroundPress` on it. */
export function FakeMapView({
  targetBounds,
  pins,
  selectedPinId,
  onBoundsChange,
  onPinPress,
}: MapViewProps) {
  useEffect(() => onBoundsChange(targetBounds), [targetBounds, onBoundsChange]);
  return (
    <View testID="map">
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          testID="map-pin"
          role="button"
          aria-label={pin.accessibilityLabel}
          aria-selected={pin.id === selectedPinId}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
    </View>
  );
}

import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../src/services/device/mapView';

/** A map without geometry: it shows exactly `targetBounds`, and every pin. A test pans by firing `boundsChange` on it. */
export function FakeMapView({
  targetBounds,
  pins,
  selectedPinId,
  onBoundsChange,
  onPinPress,
  onBackgroundPress,
}: MapViewProps) {
  useEffect(() => onBoundsChange(targetBounds), [targetBounds, onBoundsChange]);
  return (
    <View testID="map">
      <Pressable
        role="none"
        testID="map-background"
        onPress={onBackgroundPress}
      />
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

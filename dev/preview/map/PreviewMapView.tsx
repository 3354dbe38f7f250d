import './map.css';

import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapViewProps } from '../../../src/services/device/mapView';
import {
  getPinImageName,
  getPinImageSize,
  getPinZIndex,
} from '../../../src/services/device/pinAppearance';
import type { Coordinates } from '../../../src/utils/geo';
import { getPreviewDevice } from '../previewDevice';
import {
  fitCamera,
  getCoordinatesAt,
  getPixelPosition,
  getVisibleBounds,
  panCamera,
  zoomCamera,
  type Viewport,
} from './projection';
import { StreetGround } from './StreetGround';
import { useMapGestures } from './useMapGestures';

const CAMERA_IDLE_DELAY_MS = 150;
const PIN_IMAGE_URLS = import.meta.glob<string>('./*@3x.png', {
  base: '../../../assets/pins',
  eager: true,
  import: 'default',
});

/** Stands in for the platform map, with the same pin images. It fills the window. */
export function PreviewMapView({
  targetBounds,
  padding,
  pins,
  selectedPinId,
  showsUserPosition,
  onBoundsChange,
  onPinPress,
  onBackgroundPress,
}: MapViewProps) {
  const device = getPreviewDevice();
  const deviceState = useSyncExternalStore(device.subscribe, device.getState);
  const { width, height: windowHeight } = useWindowDimensions();
  const viewport = useMemo((): Viewport => {
    const height = windowHeight - padding.top - padding.bottom;
    return {
      width,
      height,
      center: { x: width / 2, y: padding.top + height / 2 },
    };
  }, [width, windowHeight, padding.top, padding.bottom]);

  const [camera, setCamera] = useState(() => fitCamera(targetBounds, viewport));
  const [fittedBounds, setFittedBounds] = useState(targetBounds);
  if (fittedBounds !== targetBounds) {
    setFittedBounds(targetBounds);
    setCamera(fitCamera(targetBounds, viewport));
  }

  useEffect(() => {
    const timer = setTimeout(
      () => onBoundsChange(getVisibleBounds(camera, viewport)),
      CAMERA_IDLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [camera, viewport, onBoundsChange]);

  const gestureHandlers = useMapGestures({
    onPan: offset => setCamera(current => panCamera(current, offset)),
    onZoom: (factor, focus) =>
      setCamera(current => zoomCamera(current, factor, focus, viewport)),
  });

  function getPositionStyle(coordinates: Coordinates) {
    const { x, y } = getPixelPosition(coordinates, camera, viewport);
    return { left: x, top: y };
  }

  return (
    <div
      className="map"
      data-testid="map"
      data-bounds={getVisibleBounds(camera, viewport).join(',')}
      onClick={event =>
        onBackgroundPress(
          getCoordinatesAt(
            { x: event.clientX, y: event.clientY },
            camera,
            viewport,
          ),
        )
      }
      {...gestureHandlers}
    >
      <StreetGround camera={camera} viewport={viewport} />
      {showsUserPosition && (
        <div
          className="map-user-position"
          style={getPositionStyle(deviceState)}
        />
      )}
      {pins.map(pin => {
        const isSelected = pin.id === selectedPinId;
        return (
          <button
            key={pin.id}
            className="map-pin"
            data-testid="map-pin"
            aria-label={pin.accessibilityLabel}
            aria-pressed={isSelected}
            style={{
              ...getPositionStyle(pin),
              zIndex: getPinZIndex(pin, isSelected),
            }}
            onClick={event => {
              event.stopPropagation();
              onPinPress(pin.id);
            }}
          >
            <img
              src={
                PIN_IMAGE_URLS[`./${getPinImageName(pin, isSelected)}@3x.png`]
              }
              alt=""
              width={getPinImageSize(pin, isSelected)}
              draggable={false}
            />
          </button>
        );
      })}
    </div>
  );
}

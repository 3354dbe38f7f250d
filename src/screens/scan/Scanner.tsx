import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '../../contexts/ServicesContext';
import { useIsScreenActive } from '../../hooks/useDeviceState';
import { CameraOverlay } from './CameraOverlay';
import {
  DEFAULT_FIELD_OF_VIEW_DEGREES,
  getFieldOfViewDegrees,
} from './fieldOfView';
import { ListFallback } from './ListFallback';
import { StatusBarScrim } from './StatusBarScrim';
import { useCompass } from './useCompass';
import { useLayoutSize } from './useLayoutSize';
import { useSurroundings } from './useSurroundings';

interface ScannerProps {
  hasCamera: boolean;
  onOpenPlace(placeId: string): void;
}

/** Runs the camera, compass and location while the screen is active. Requires precise location access. */
export function Scanner({ hasCamera, onOpenPlace }: ScannerProps) {
  const { CameraPreview, CompassSensor } = useDeviceServices();
  const isActive = useIsScreenActive();
  const { surroundings, declinationDegrees } = useSurroundings();
  const [previewSize, recordPreviewSize] = useLayoutSize();
  const [lens, setLens] = useState<{ focalLengthMm?: number } | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraUsable = hasCamera && !hasCameraFailed;
  const isCompassEnabled = isActive && isCameraUsable;
  const compass = useCompass(isCompassEnabled, declinationDegrees);

  // Each return to the screen tries again: a failure can be temporary, as when another app holds the camera.
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive !== wasActive) {
    setWasActive(isActive);
    setHasCameraFailed(hasCameraFailed && !isActive);
  }

  const recordLens = useCallback(
    (focalLengthMm: number | undefined) => setLens({ focalLengthMm }),
    [],
  );
  const recordCameraFailure = useCallback(() => setHasCameraFailed(true), []);

  function renderContent(): ReactElement {
    if (!isCameraUsable || compass.isUnavailable) {
      return (
        <ListFallback
          missingHardware={isCameraUsable ? 'compass' : 'camera'}
          surroundings={surroundings}
          onOpenPlace={onOpenPlace}
          onRetry={
            hasCameraFailed ? () => setHasCameraFailed(false) : undefined
          }
        />
      );
    }
    return (
      <View
        testID="camera-view"
        onLayout={recordPreviewSize}
        className="flex-1 bg-overlay"
      >
        <CameraPreview
          isActive={isActive}
          onStarted={recordLens}
          onError={recordCameraFailure}
        />
        <StatusBarScrim />
        <CameraOverlay
          surroundings={surroundings}
          compass={compass}
          fieldOfViewDegrees={
            previewSize && lens
              ? getFieldOfViewDegrees(previewSize, lens.focalLengthMm)
              : DEFAULT_FIELD_OF_VIEW_DEGREES
          }
          onOpenPlace={onOpenPlace}
        />
      </View>
    );
  }

  return (
    <>
      {isCompassEnabled && <CompassSensor {...compass.sensorProps} />}
      {renderContent()}
    </>
  );
}

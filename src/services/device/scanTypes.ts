import type { ComponentType } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface CameraPreviewProps {
  isActive: boolean;
  /** `focalLengthMm` is the lens's 35 mm equivalent, where the platform reports it. */
  onStarted(focalLengthMm: number | undefined): void;
  /** The device has no back camera, or the camera failed. */
  onError(): void;
}

export interface CompassSensorProps {
  /** Receives the back camera's direction in degrees, clockwise from magnetic north. */
  magneticHeading: SharedValue<number | null>;
  /** Never called on a platform that reports no accuracy. */
  onAccuracy(accuracyDegrees: number): void;
}

export interface ScanServices {
  /** Fills its parent with the back camera's image, scaled to cover. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Runs the sensor while mounted, and renders nothing. A device without a compass delivers no heading. */
  CompassSensor: ComponentType<CompassSensorProps>;
}

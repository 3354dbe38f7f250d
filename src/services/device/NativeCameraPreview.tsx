import { Platform, StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { CameraPreviewProps } from './scanTypes';

/** Has no `outputs`, so no frame reaches the app. */
export function NativeCameraPreview({
  isActive,
  onStarted,
  onError,
}: CameraPreviewProps) {
  const device = useCameraDevice('back');
  // Android reports the physical focal length. iOS reports none before version 26, and 0 for an unknown lens.
  const focalLengthMm =
    (Platform.OS === 'ios' && device?.focalLength) || undefined;
  return (
    <Camera
      // With a position, a missing camera reaches onError. `device` is also undefined while it loads.
      device="back"
      isActive={isActive}
      resizeMode="cover"
      // The default source keeps the accelerometer running while the camera is inactive.
      orientationSource="interface"
      // Android's default SurfaceView ignores the transforms and fades of a screen transition.
      implementationMode="compatible"
      onStarted={() => onStarted(focalLengthMm)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

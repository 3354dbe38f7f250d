import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { getFieldOfViewDegrees } from '../../src/screens/scan/fieldOfView';
import { getDeclinationDegrees } from '../../src/screens/scan/heading';
import type {
  CameraPreviewProps,
  CompassSensorProps,
  ScanServices,
} from '../../src/services/device/scanTypes';
import type { DeviceStore } from './deviceStore';
import { StreetPanorama } from './StreetPanorama';

const normalizeDegrees = (degrees: number): number =>
  ((degrees % 360) + 360) % 360;

export function createFakeScanServices(device: DeviceStore): ScanServices {
  /** A drawn street. Dragging it turns the fake device. */
  function CameraPreview({ isActive, onStarted, onError }: CameraPreviewProps) {
    const { width, height } = useWindowDimensions();
    const pixelsPerDegree = width / getFieldOfViewDegrees({ width, height });
    const heading = useSharedValue(0);
    const dragX = useRef(0);

    useEffect(() => {
      if (isActive) {
        return device.watch(['hasCamera'], ({ hasCamera }) =>
          hasCamera ? onStarted(undefined) : onError(),
        );
      }
    }, [isActive, onStarted, onError]);

    useEffect(
      () =>
        device.watch(['headingDegrees'], ({ headingDegrees }) =>
          heading.set(normalizeDegrees(headingDegrees)),
        ),
      [heading],
    );

    function turnDevice(pageX: number): void {
      const turnDegrees = (dragX.current - pageX) / pixelsPerDegree;
      dragX.current = pageX;
      device.setState({
        headingDegrees: normalizeDegrees(
          device.getState().headingDegrees + turnDegrees,
        ),
      });
    }

    const panStyle = useAnimatedStyle(() => ({
      transform: [{ translateX: -heading.get() * pixelsPerDegree }],
    }));
    return (
      <View
        testID={isActive ? 'camera-running' : 'camera-stopped'}
        style={styles.preview}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => {
          dragX.current = nativeEvent.pageX;
        }}
        onResponderMove={({ nativeEvent }) => turnDevice(nativeEvent.pageX)}
      >
        <Animated.View style={[styles.panorama, panStyle]}>
          <StreetPanorama width={360 * pixelsPerDegree} height={height} />
          <StreetPanorama width={360 * pixelsPerDegree} height={height} />
        </Animated.View>
      </View>
    );
  }

  function CompassSensor({ magneticHeading, onAccuracy }: CompassSensorProps) {
    useEffect(
      () =>
        device.watch(
          [
            'headingDegrees',
            'hasCompass',
            'compassAccuracyDegrees',
            'lat',
            'lng',
          ],
          state => {
            if (state.hasCompass) {
              magneticHeading.set(
                normalizeDegrees(
                  state.headingDegrees - getDeclinationDegrees(state),
                ),
              );
              onAccuracy(state.compassAccuracyDegrees);
            } else {
              magneticHeading.set(null);
            }
          },
        ),
      [magneticHeading, onAccuracy],
    );
    return null;
  }

  return { CameraPreview, CompassSensor };
}

const styles = StyleSheet.create({
  preview: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  panorama: { position: 'absolute', flexDirection: 'row' },
});

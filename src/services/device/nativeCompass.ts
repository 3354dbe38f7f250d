import { useEffect } from 'react';
import CompassHeading from 'react-native-compass-heading';
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';

import { getAndroidCameraHeading } from './androidCameraHeading';
import type { CompassSensorProps } from './scanTypes';

const MIN_HEADING_CHANGE_DEGREES = 0.5;

interface CompassReading {
  heading: number;
  accuracy: number;
}

export function IosCompassSensor({
  magneticHeading,
  onAccuracy,
}: CompassSensorProps): null {
  useEffect(() => {
    CompassHeading.start(
      MIN_HEADING_CHANGE_DEGREES,
      ({ heading, accuracy }: CompassReading) => {
        // Core Location marks an invalid reading with a negative accuracy. The library forwards one on an orientation change.
        if (accuracy >= 0) {
          magneticHeading.set(heading);
          onAccuracy(accuracy);
        }
      },
    );
    return () => {
      CompassHeading.stop();
    };
  }, [magneticHeading, onAccuracy]);
  return null;
}

/** On Android, react-native-compass-heading reports the direction of the top edge, which is undefined for an upright phone. */
export function AndroidCompassSensor({
  magneticHeading,
}: CompassSensorProps): null {
  const { sensor } = useAnimatedSensor(SensorType.ROTATION, {
    // The adjustment rebuilds the quaternion from Euler angles, which are singular for an upright phone.
    adjustToInterfaceOrientation: false,
  });
  useAnimatedReaction(
    () => getAndroidCameraHeading(sensor.get()),
    (heading, previousHeading) => {
      // The first value predates this mount: Reanimated keeps a sensor's last reading after it stops.
      if (previousHeading !== null) {
        magneticHeading.set(heading);
      }
    },
  );
  return null;
}

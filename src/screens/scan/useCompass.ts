import { useCallback, useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CompassSensorProps } from '../../services/device/scanTypes';
import { smoothHeading } from './heading';

const MAX_ACCURACY_DEGREES = 30;
// Core Location signals a missing or uncalibrated compass only by delivering nothing.
const FIRST_HEADING_TIMEOUT_MS = 4000;

export interface Compass {
  /** The camera's smoothed direction from true north. Null while the sensor is stopped or has delivered nothing. */
  heading: SharedValue<number | null>;
  /** The sensor timed out. A later heading resets this. */
  isUnavailable: boolean;
  isInaccurate: boolean;
  sensorProps: CompassSensorProps;
}

/** Filters the readings of a `CompassSensor`, which the caller mounts with `sensorProps` while `isEnabled`. */
export function useCompass(
  isEnabled: boolean,
  declinationDegrees: number,
): Compass {
  const magneticHeading = useSharedValue<number | null>(null);
  const smoothedHeading = useSharedValue<number | null>(null);
  const heading = useDerivedValue(() => {
    const degrees = smoothedHeading.get();
    return degrees === null ? null : degrees + declinationDegrees;
  });
  const [hasHeading, setHasHeading] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isInaccurate, setIsInaccurate] = useState(false);

  // Filters per frame, not per reading: iOS delivers no readings while the phone is still.
  const filterHeading = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const reading = magneticHeading.get();
      if (reading !== null) {
        const current = smoothedHeading.get() ?? reading;
        smoothedHeading.set(
          smoothHeading(current, reading, timeSincePreviousFrame ?? 0),
        );
      }
    },
    [magneticHeading, smoothedHeading],
  );
  const frameCallback = useFrameCallback(filterHeading, false);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    frameCallback.setActive(true);
    return () => {
      frameCallback.setActive(false);
      magneticHeading.set(null);
      smoothedHeading.set(null);
    };
  }, [isEnabled, frameCallback, magneticHeading, smoothedHeading]);

  useAnimatedReaction(
    () => magneticHeading.get() !== null,
    (hasReading, hadReading) => {
      if (hasReading !== hadReading) {
        scheduleOnRN(setHasHeading, hasReading);
      }
    },
  );

  useEffect(() => {
    if (hasHeading) {
      setIsUnavailable(false);
    } else if (isEnabled) {
      const timer = setTimeout(
        () => setIsUnavailable(true),
        FIRST_HEADING_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [hasHeading, isEnabled]);

  const onAccuracy = useCallback(
    (accuracyDegrees: number) =>
      setIsInaccurate(accuracyDegrees > MAX_ACCURACY_DEGREES),
    [],
  );

  return {
    heading,
    isUnavailable,
    isInaccurate,
    sensorProps: { magneticHeading, onAccuracy },
  };
}

import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './fieldOfView';

/** Returns a view's size, null until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const recordSize = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen measures as zero.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, recordSize];
}

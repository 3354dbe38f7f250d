import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;
const CONTENT_GAP = 14;
const MIN_BOTTOM_OFFSET = 12;

/** Returns the distance from the bottom of the screen to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // Android's inset can be filled with buttons; the iOS inset includes a margin above the home indicator.
  return Math.max(
    Platform.OS === 'android' ? bottom + 8 : bottom - 10,
    MIN_BOTTOM_OFFSET,
  );
}

/** Returns the bottom padding that keeps content clear of the tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + CONTENT_GAP;
}

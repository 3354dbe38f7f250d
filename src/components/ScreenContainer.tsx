import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the screen with the background color and starts `children` below the status bar. Adds no gutter. */
export function ScreenContainer({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top + 4 }}>
      {children}
    </View>
  );
}

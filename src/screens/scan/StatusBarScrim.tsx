import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '../../theme/colors';

const FADE_HEIGHT = 40;

/** Makes the status bar light while the screen is focused, on a gradient that keeps it legible against a bright sky. */
export function StatusBarScrim() {
  const { overlay } = useThemeColors();
  const height = useSafeAreaInsets().top + FADE_HEIGHT;
  const isFocused = useIsFocused();
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={overlay} stopOpacity={0.6} />
            <Stop offset={1} stopColor={overlay} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../components/Icon';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../hooks/useTabBarInset';
import { useThemeColors } from '../theme/colors';
import fontFamilies from '../theme/fontFamilies.json';
import { shadows } from '../theme/shadows';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Search,
  Map: MapIcon,
  Scan: ScanLine,
  Saved: Bookmark,
};

export function PillTabBar({ state, navigation }: BottomTabBarProps) {
  const colors = useThemeColors();
  const bottom = useTabBarOffset();
  const selectedIndex = state.index;
  const indicatorIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: 200 }),
  );
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${indicatorIndex.get() * 100}%` }],
  }));

  return (
    <View
      className="absolute inset-x-5 rounded-full border border-border bg-surface p-[5px]"
      style={[shadows.high, { bottom, height: TAB_BAR_HEIGHT }]}
    >
      <View role="tablist" className="flex-1 flex-row">
        <Animated.View
          style={[
            styles.indicator,
            {
              width: `${100 / state.routes.length}%`,
              backgroundColor: colors.primary,
            },
            slideStyle,
          ]}
        />
        {state.routes.map((route, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'onPrimary' : 'textMuted';
          const selectTab = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          };
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              // The bar has a fixed height, so iOS enlarges a label on long press instead.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={selectTab}
              className="flex-1 items-center justify-center gap-px active:opacity-70"
            >
              <Icon
                icon={TAB_ICONS[route.name as keyof TabParamList]}
                color={color}
              />
              <Text
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                style={[styles.label, { color: colors[color] }]}
              >
                {route.name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  label: {
    fontFamily: fontFamilies['sans-semibold'],
    fontSize: 12,
    lineHeight: 16,
  },
});

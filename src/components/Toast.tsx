import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { useKeyboardInset } from '../hooks/useKeyboardInset';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { shadows } from '../theme/shadows';
import type { Action } from './ActionButton';
import { Typography } from './Typography';

const KEYBOARD_GAP = 12;

export interface ToastContent {
  message: string;
  action?: Action;
}

export function Toast({
  message,
  action,
  onDismiss,
}: ToastContent & { onDismiss(): void }) {
  const bottom = Math.max(useTabBarInset(), useKeyboardInset() + KEYBOARD_GAP);
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      exiting={FadeOut.duration(150)}
      style={[styles.container, { bottom }]}
    >
      <View
        role="alert"
        className="min-h-[46px] flex-row flex-wrap justify-end rounded-xl bg-text"
        style={shadows.high}
      >
        <Typography
          variant="small"
          color="background"
          className="max-w-full grow basis-[200px] px-4 py-[13px]"
        >
          {message}
        </Typography>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            className="min-h-11 justify-center px-4 active:opacity-70"
          >
            <Typography variant="smallBold" color="background">
              {action.label}
            </Typography>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 20, right: 20 },
});

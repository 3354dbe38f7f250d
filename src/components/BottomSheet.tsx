import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useThemeColors } from '../theme/colors';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

// withTiming completes immediately under Reduce Motion.
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const TALL_HEIGHT_RATIO = 0.78;
/** On a small phone a tall sheet takes all the height there is, which its list needs at large text. */
const MIN_TALL_HEIGHT = 640;

interface BottomSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** A control at the end of the title row, in place of the button that closes the sheet. */
  accessory?: ReactNode;
  /** Uses a fixed height, which a FlashList needs. Otherwise the sheet fits its content. */
  isTall?: boolean;
  /** Rendered without a gutter. Content that can overflow must scroll. */
  children: ReactNode;
}

/** A modal sheet, closed by dragging its header, tapping the backdrop, Android back or the VoiceOver escape gesture. */
export function BottomSheet(props: BottomSheetProps) {
  // The modal stays mounted until the closing animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }
  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <SheetPanel {...props} setIsMounted={setIsMounted} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  accessory,
  isTall = false,
  children,
  setIsMounted,
}: BottomSheetProps & { setIsMounted(isMounted: boolean): void }) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    Keyboard.dismiss();
    dragOffset.set(withTiming(0, SLIDE_TIMING));
    progress.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING));
    if (!isOpen) {
      const timer = setTimeout(
        () => setIsMounted(false),
        SLIDE_TIMING.duration,
      );
      return () => clearTimeout(timer);
    }
  }, [isOpen, progress, dragOffset, setIsMounted]);

  // A link or shortcut can navigate away while the modal covers the app.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOpen && !isFocused) {
      onClose();
    }
  }, [isOpen, isFocused, onClose]);

  const panGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, SLIDE_TIMING));
      }
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * windowHeight + dragOffset.get() },
    ],
  }));

  return (
    <View
      className="flex-1"
      style={{ paddingTop: insets.top + 12 }}
      // Fabric removes a view that only has layout props, and its escape handler with it.
      collapsable={false}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          className="flex-1 bg-overlay/50"
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardContainer}>
        <Animated.View
          style={[
            styles.panel,
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              paddingBottom: insets.bottom,
            },
            isTall && {
              height: Math.max(
                MIN_TALL_HEIGHT,
                windowHeight * TALL_HEIGHT_RATIO,
              ),
            },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={panGesture}>
            <View collapsable={false} className="px-5 pb-2">
              <View className="my-2.5 h-[5px] w-[38px] self-center rounded-full bg-text-muted/30" />
              <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
                <Typography
                  role="heading"
                  variant="subtitle"
                  className={accessory ? 'shrink' : 'flex-1'}
                >
                  {title}
                </Typography>
                {accessory ?? (
                  <IconButton icon={X} label="Done" onPress={onClose} />
                )}
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  keyboardContainer: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    // In the dark theme the backdrop has the panel's color. The margin hides the side borders.
    borderWidth: 1,
    margin: -1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    overflow: 'hidden',
  },
});

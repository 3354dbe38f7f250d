import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { PlaceRowContent, usePlaceRowText } from '../../components/PlaceRow';
import { Typography } from '../../components/Typography';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { useThemeColors } from '../../theme/colors';
import { formatRowNote, formatRowSubtitle } from './snapshotText';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Open' },
  { name: 'delete', label: 'Delete' },
];

interface SavedRowProps {
  savedPlace: SavedPlace;
  onOpen(placeId: string): void;
  /** Resolves to false if the place is still saved. */
  onDelete(savedPlace: SavedPlace): Promise<boolean>;
  /** Receives this row when its Delete button is revealed. */
  onReveal(row: SwipeableMethods | null): void;
}

function DeleteAction({
  isVisible,
  onPress,
}: {
  isVisible: boolean;
  onPress(): void;
}) {
  return (
    <View aria-hidden={!isVisible} className="flex-row bg-cooked-fill">
      <Pressable
        accessibilityRole="button"
        onPress={onPress}
        style={({ pressed }) => [styles.action, pressed && styles.pressed]}
      >
        <Icon icon={Trash2} color="onFill" />
        <Typography variant="captionBold" color="onFill">
          Delete
        </Typography>
      </Pressable>
    </View>
  );
}

// The pressables are Gesture Handler's, so that a swipe cancels the press.
export const SavedRow = memo(function SwipeableSavedRow({
  savedPlace,
  onOpen,
  onDelete,
  onReveal,
}: SavedRowProps) {
  const colors = useThemeColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  // FlashList recycles the row, which must not stay open for another place.
  useLayoutEffect(() => {
    if (isRevealed) {
      const swipeable = swipeableRef.current;
      return () => {
        swipeable?.reset();
        setIsRevealed(false);
      };
    }
  }, [isRevealed, savedPlace.placeId]);

  // Stable callbacks, because a new one rebuilds the swipeable's gestures and worklets.
  const handleDragStart = useCallback(
    () => onReveal(swipeableRef.current),
    [onReveal],
  );
  const handleOpen = useCallback(() => setIsRevealed(true), []);
  const handleClose = useCallback(() => setIsRevealed(false), []);

  const contentProps = {
    place: savedPlace.snapshot,
    subtitle: formatRowSubtitle(savedPlace),
    note: formatRowNote(savedPlace),
  };
  const { accessibilityLabel } = usePlaceRowText(contentProps);

  const openPlace = () => onOpen(savedPlace.placeId);

  async function deletePlace(): Promise<void> {
    if (!(await onDelete(savedPlace))) {
      swipeableRef.current?.close();
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={handleClose}
      renderRightActions={() => (
        <DeleteAction isVisible={isRevealed} onPress={deletePlace} />
      )}
    >
      {/* eslint-disable-next-line react-native-a11y/no-nested-touchables -- Gesture Handler's iOS button exposes no accessibility actions, so this View represents it. */}
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? deletePlace() : openPlace()
        }
      >
        <View aria-hidden>
          <Pressable
            accessible={false}
            onPress={openPlace}
            style={({ pressed }) => ({
              backgroundColor: pressed
                ? colors.surfaceMuted
                : colors.background,
            })}
          >
            <View className="mx-5 border-b border-border py-[13.5px]">
              <PlaceRowContent {...contentProps} />
            </View>
          </Pressable>
        </View>
      </View>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  action: {
    minWidth: 88,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  pressed: { opacity: 0.7 },
});

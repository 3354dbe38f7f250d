import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { PlaceRowContent, usePlaceRowText } from '../../components/PlaceRow';
import { Typography } from '../../components/Typography';
import type { SavedPlace } from '../../services/storage/savedPlaceSchema';
import { formatRowNote, formatRowSubtitle } from './snapshotText';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
// A row ignores taps until its spring ends, which by default is 0.3 s after it visibly stops.
const SPRING_OPTIONS = { energyThreshold: 1e-4 };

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
        role="button"
        aria-label="Delete"
        onPress={() => onPress()}
        className="min-w-[88px] items-center justify-center gap-1 px-3 active:opacity-70"
      >
        <Icon icon={Trash2} color="onFill" />
        <Typography variant="captionBold" color="onFill">
          Delete
        </Typography>
      </Pressable>
    </View>
  );
}

// The pressables are React Native's, because Gesture Handler's iOS button has no accessibility actions.
export const SavedRow = memo(function SwipeableSavedRow({
  savedPlace,
  onOpen,
  onDelete,
  onReveal,
}: SavedRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // True from the start of a drag until the row has closed.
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
  const handleDragStart = useCallback(() => {
    setIsRevealed(true);
    onReveal(swipeableRef.current);
  }, [onReveal]);
  const handleClose = useCallback(() => setIsRevealed(false), []);

  const contentProps = {
    place: savedPlace.snapshot,
    subtitle: formatRowSubtitle(savedPlace),
    note: formatRowNote(savedPlace),
  };
  const { accessibilityLabel } = usePlaceRowText(contentProps);

  async function deletePlace(): Promise<void> {
    if (!(await onDelete(savedPlace))) {
      swipeableRef.current?.close();
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
      renderRightActions={() => (
        <DeleteAction isVisible={isRevealed} onPress={deletePlace} />
      )}
    >
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && deletePlace()
        }
        onPress={() => !isRevealed && onOpen(savedPlace.placeId)}
        className="bg-background active:bg-surface-muted"
      >
        <View className="mx-5 border-b border-border py-[13.5px]">
          <PlaceRowContent {...contentProps} />
        </View>
      </Pressable>
    </ReanimatedSwipeable>
  );
});

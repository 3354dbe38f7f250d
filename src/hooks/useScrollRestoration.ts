import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { useDeviceServices } from '../contexts/ServicesContext';
import { getPersistentStore } from '../services/storage/persistentStore';
import {
  getScrollPositionDefinition,
  storeResumeValue,
  type RestorableList,
  type ScrollPosition,
} from '../services/storage/resumeState';

const WRITE_DEBOUNCE_MS = 250;
/** A scroll measures rows that had estimated heights, which can move the target row. */
const MAX_SCROLL_ATTEMPTS = 3;

interface ScrollRestorationProps {
  onLoad(): void;
  onScroll(): void;
  onScrollBeginDrag(): void;
}

/** Returns the distance from the top of the row at `rowIndex` to the top of the viewport. */
function getRowOffset<Item>(
  list: FlashListRef<Item>,
  rowIndex: number,
): number {
  const rowTop = list.getFirstItemOffset() + (list.getLayout(rowIndex)?.y ?? 0);
  return list.getAbsoluteLastScrollOffset() - rowTop;
}

/** Resolves to true if `position` was reached, and to false if the list is too short or `signal` aborted. */
async function scrollToPosition<Item>(
  list: FlashListRef<Item>,
  { rowIndex, rowOffset }: ScrollPosition,
  itemCount: number,
  signal: AbortSignal,
): Promise<boolean> {
  const index = Math.min(rowIndex, itemCount - 1);
  for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPTS; attempt += 1) {
    await list.scrollToIndex({ index, viewOffset: rowOffset, animated: false });
    if (signal.aborted || index < rowIndex) {
      return false;
    }
    if (Math.abs(getRowOffset(list, index) - rowOffset) < 1) {
      return true;
    }
  }
  return false;
}

/**
 * Stores a FlashList's scroll position and restores it once `items` have loaded. Spread the result on the list.
 * A null `listName` disables both.
 */
export function useScrollRestoration<Item>(
  listName: RestorableList | null,
  listRef: RefObject<FlashListRef<Item> | null>,
  items: readonly Item[] | undefined,
  getItemId: (item: Item) => string,
): ScrollRestorationProps {
  const { storage } = useDeviceServices();
  const definition = listName && getScrollPositionDefinition(listName);
  const store = definition && getPersistentStore(storage, definition);
  const [pendingPosition, setPendingPosition] = useState<ScrollPosition | null>(
    null,
  );
  const [hasLayout, setHasLayout] = useState(false);
  // A list that mounts under a linked screen may not be measured until it is shown.
  const canScroll = useIsFocused() && hasLayout;
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    void store
      ?.load()
      .then(() => setPendingPosition(store.getSnapshot().value));
    return () => clearTimeout(timerRef.current);
  }, [store]);

  const itemCount = items?.length ?? 0;
  const isSameList =
    pendingPosition !== null &&
    items?.some(item => getItemId(item) === pendingPosition.firstItemId);
  useEffect(() => {
    const list = listRef.current;
    if (!list || !canScroll || !pendingPosition || itemCount === 0) {
      return;
    }
    if (!isSameList) {
      setPendingPosition(null);
      return;
    }
    // The position stays pending if the list is too short: scrolling to the end of a paged list loads more rows.
    const controller = new AbortController();
    void scrollToPosition(
      list,
      pendingPosition,
      itemCount,
      controller.signal,
    ).then(isReached => isReached && setPendingPosition(null));
    return () => controller.abort();
  }, [canScroll, pendingPosition, isSameList, itemCount, listRef]);

  function storePosition(): void {
    const list = listRef.current;
    const firstItem = list?.props.data?.[0];
    if (definition && list && firstItem) {
      const rowIndex = Math.max(0, list.getFirstVisibleIndex());
      storeResumeValue(storage, definition, {
        firstItemId: getItemId(firstItem),
        rowIndex,
        rowOffset: getRowOffset(list, rowIndex),
      });
    }
  }

  return {
    onLoad: () => setHasLayout(true),
    onScroll() {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(storePosition, WRITE_DEBOUNCE_MS);
    },
    onScrollBeginDrag: () => setPendingPosition(null),
  };
}

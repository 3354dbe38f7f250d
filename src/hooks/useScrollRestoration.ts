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

interface ScrollRestorationProps {
  onScroll(): void;
  onScrollBeginDrag(): void;
}

function getScrollPosition<Item>(
  list: FlashListRef<Item>,
  firstItemId: string,
): ScrollPosition {
  const rowIndex = Math.max(0, list.getFirstVisibleIndex());
  const rowTop = list.getFirstItemOffset() + (list.getLayout(rowIndex)?.y ?? 0);
  const rowOffset = list.getAbsoluteLastScrollOffset() - rowTop;
  return { firstItemId, rowIndex, rowOffset };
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
    if (!pendingPosition || itemCount === 0) {
      return;
    }
    const { rowIndex, rowOffset } = pendingPosition;
    if (isSameList) {
      void listRef.current?.scrollToIndex({
        index: Math.min(rowIndex, itemCount - 1),
        viewOffset: rowOffset,
      });
    }
    // Scrolling to the end of a paged list loads the next page, which may hold the row.
    if (!isSameList || rowIndex < itemCount) {
      setPendingPosition(null);
    }
  }, [pendingPosition, isSameList, itemCount, listRef]);

  function storePosition(): void {
    const list = listRef.current;
    const firstItem = list?.props.data?.[0];
    if (definition && list && firstItem) {
      const position = getScrollPosition(list, getItemId(firstItem));
      storeResumeValue(storage, definition, position);
    }
  }

  return {
    onScroll() {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(storePosition, WRITE_DEBOUNCE_MS);
    },
    onScrollBeginDrag: () => setPendingPosition(null),
  };
}

import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnline = (listener: () => void) =>
  onlineManager.subscribe(listener);
const subscribeToForeground = (listener: () => void) =>
  focusManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () =>
    onlineManager.isOnline(),
  );
}

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isForeground;
}

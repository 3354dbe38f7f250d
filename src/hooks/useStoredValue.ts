import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useDeviceServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import {
  getPersistentStore,
  type PersistentStore,
  type StoreDefinition,
  type StoreSnapshot,
} from '../services/storage/persistentStore';

interface StoredValue<Value> extends StoreSnapshot<Value> {
  /** Resolves to false, after showing a toast, if the write fails. */
  update(updater: (current: Value) => Value): Promise<boolean>;
  /** Retries the read after `status` became `error`. */
  reload(): Promise<void>;
}

export function usePersistentStore<Value>(
  store: PersistentStore<Value>,
): StoredValue<Value> {
  const snapshot = useSyncExternalStore(store.subscribe, store.getSnapshot);
  const showToast = useShowToast();

  useEffect(() => {
    void store.load();
  }, [store]);

  const update = useCallback(
    async (updater: (current: Value) => Value) => {
      try {
        await store.update(updater);
        return true;
      } catch {
        showToast({
          message: "Couldn't save that change. Your phone may be out of space.",
        });
        return false;
      }
    },
    [store, showToast],
  );

  return { ...snapshot, update, reload: store.load };
}

export function useStoredValue<Value>(
  definition: StoreDefinition<Value>,
): StoredValue<Value> {
  return usePersistentStore(
    getPersistentStore(useDeviceServices().storage, definition),
  );
}

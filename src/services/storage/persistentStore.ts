import * as z from 'zod/mini';

import type { KeyValueStorage, Unsubscribe } from '../device/types';

export interface StoreDefinition<Value> {
  key: string;
  /** A value stored under another version reads as `defaultValue`. */
  version: number;
  schema: z.ZodMiniType<Value>;
  defaultValue: Value;
}

export interface StoreSnapshot<Value> {
  value: Value;
  /** `error`: the storage could not be read, and `value` is the default. */
  status: 'loading' | 'ready' | 'error';
}

export interface PersistentStore<Value> {
  getSnapshot(): StoreSnapshot<Value>;
  subscribe(listener: () => void): Unsubscribe;
  /** Reads the stored value unless it is loaded. A failure sets `status` to `error`. */
  load(): Promise<void>;
  /** Applies `updater` after all earlier updates. Rejects, leaving the value unchanged, if the read or the write fails. */
  update(updater: (current: Value) => Value): Promise<void>;
}

/** Returns an array schema that drops invalid items, so one corrupt item loses no other. */
export function createLenientArraySchema<Item>(
  itemSchema: z.ZodMiniType<Item>,
): z.ZodMiniType<Item[]> {
  return z.pipe(
    z.array(z.unknown()),
    z.transform(items =>
      items.flatMap(item => {
        const result = itemSchema.safeParse(item);
        return result.success ? [result.data] : [];
      }),
    ),
  );
}

/** How a store's value maps to storage entries. */
export interface StorageAdapter<Value> {
  defaultValue: Value;
  read(): Promise<Value>;
  write(value: Value, previousValue: Value): Promise<void>;
}

export function serializeEntry(value: unknown, version: number): string {
  return JSON.stringify({ version, value });
}

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

/** Returns undefined if `json` is missing, malformed, invalid or of another version. */
export function parseEntry<Value>(
  json: string | null,
  { version, schema }: Pick<StoreDefinition<Value>, 'version' | 'schema'>,
): Value | undefined {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(json ?? 'null'));
    return envelope.version === version
      ? schema.parse(envelope.value)
      : undefined;
  } catch {
    return undefined;
  }
}

export function createQueuedStore<Value>(
  adapter: StorageAdapter<Value>,
): PersistentStore<Value> {
  const listeners = new Set<() => void>();
  let snapshot: StoreSnapshot<Value> = {
    value: adapter.defaultValue,
    status: 'loading',
  };
  let queue: Promise<void> = Promise.resolve();

  function publish(nextSnapshot: StoreSnapshot<Value>): void {
    snapshot = nextSnapshot;
    listeners.forEach(listener => listener());
  }

  function enqueue(operation: () => Promise<void>): Promise<void> {
    const result = queue.then(operation);
    // The caller receives the rejection; later operations still run.
    queue = result.catch(() => undefined);
    return result;
  }

  async function ensureLoaded(): Promise<void> {
    if (snapshot.status !== 'ready') {
      publish({ value: await adapter.read(), status: 'ready' });
    }
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load: () =>
      enqueue(() =>
        ensureLoaded().catch(() => publish({ ...snapshot, status: 'error' })),
      ),
    update: updater =>
      enqueue(async () => {
        // Updating the default after a failed read would overwrite the stored value.
        await ensureLoaded();
        const value = updater(snapshot.value);
        if (value !== snapshot.value) {
          await adapter.write(value, snapshot.value);
          publish({ value, status: 'ready' });
        }
      }),
  };
}

export function createPersistentStore<Value>(
  storage: KeyValueStorage,
  definition: StoreDefinition<Value>,
): PersistentStore<Value> {
  const { key, version, defaultValue } = definition;
  return createQueuedStore({
    defaultValue,
    read: async () =>
      parseEntry(await storage.getItem(key), definition) ?? defaultValue,
    write: value => storage.setItem(key, serializeEntry(value, version)),
  });
}

const storesByStorage = new WeakMap<KeyValueStorage, Map<string, unknown>>();

/** Returns the single store for `key` in `storage`, so that all writers share one queue. */
export function getSharedStore<Value>(
  storage: KeyValueStorage,
  key: string,
  createStore: () => PersistentStore<Value>,
): PersistentStore<Value> {
  const stores = storesByStorage.get(storage) ?? new Map<string, unknown>();
  storesByStorage.set(storage, stores);
  if (!stores.has(key)) {
    stores.set(key, createStore());
  }
  return stores.get(key) as PersistentStore<Value>;
}

export function getPersistentStore<Value>(
  storage: KeyValueStorage,
  definition: StoreDefinition<Value>,
): PersistentStore<Value> {
  return getSharedStore(storage, definition.key, () =>
    createPersistentStore(storage, definition),
  );
}

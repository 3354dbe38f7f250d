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

function deserialize<Value>(
  json: string | null,
  { version, schema, defaultValue }: StoreDefinition<Value>,
): Value {
  try {
    const envelope = z
      .object({ version: z.literal(version), value: z.unknown() })
      .parse(JSON.parse(json ?? 'null'));
    return schema.parse(envelope.value);
  } catch {
    return defaultValue;
  }
}

export function createPersistentStore<Value>(
  storage: KeyValueStorage,
  definition: StoreDefinition<Value>,
): PersistentStore<Value> {
  const listeners = new Set<() => void>();
  let snapshot: StoreSnapshot<Value> = {
    value: definition.defaultValue,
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
      const json = await storage.getItem(definition.key);
      publish({ value: deserialize(json, definition), status: 'ready' });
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
          await storage.setItem(
            definition.key,
            JSON.stringify({ version: definition.version, value }),
          );
          publish({ value, status: 'ready' });
        }
      }),
  };
}

const storesByStorage = new WeakMap<KeyValueStorage, Map<string, unknown>>();

/** Returns the single store for `definition.key` in `storage`, so that all writers share one queue. */
export function getPersistentStore<Value>(
  storage: KeyValueStorage,
  definition: StoreDefinition<Value>,
): PersistentStore<Value> {
  const stores = storesByStorage.get(storage) ?? new Map<string, unknown>();
  storesByStorage.set(storage, stores);
  if (!stores.has(definition.key)) {
    stores.set(definition.key, createPersistentStore(storage, definition));
  }
  return stores.get(definition.key) as PersistentStore<Value>;
}

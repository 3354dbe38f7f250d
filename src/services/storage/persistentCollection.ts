import { splitIntoChunks } from '../../utils/arrays';
import type { KeyValueStorage } from '../device/types';
import {
  createQueuedStore,
  parseEntry,
  serializeEntry,
  type PersistentStore,
  type StoreDefinition,
} from './persistentStore';

// SQLite before 3.32 (Android 11 and older) binds at most 999 parameters per statement.
const MAX_KEYS_PER_READ = 500;

export type CollectionDefinition<Item> = Omit<
  StoreDefinition<Item>,
  'defaultValue'
>;

/**
 * Returns a store of items by ID that keeps each item in its own entry, `<key>:<id>`. A corrupt entry therefore
 * affects no other, an update writes only the items it replaced, and no entry nears Android's 2 MB row limit.
 */
export function createPersistentCollection<Item>(
  storage: KeyValueStorage,
  definition: CollectionDefinition<Item>,
): PersistentStore<ReadonlyMap<string, Item>> {
  const prefix = `${definition.key}:`;
  return createQueuedStore<ReadonlyMap<string, Item>>({
    defaultValue: new Map(),
    async read() {
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(prefix),
      );
      const items = new Map<string, Item>();
      for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_READ)) {
        const entries = await storage.getMany(chunk);
        for (const [key, json] of Object.entries(entries)) {
          const item = parseEntry(json, definition);
          if (item !== undefined) {
            items.set(key.slice(prefix.length), item);
          }
        }
      }
      return items;
    },
    async write(items, previousItems) {
      const changedEntries = [...items]
        .filter(([id, item]) => item !== previousItems.get(id))
        .map(([id, item]) => [
          prefix + id,
          serializeEntry(item, definition.version),
        ]);
      const removedKeys = [...previousItems.keys()]
        .filter(id => !items.has(id))
        .map(id => prefix + id);
      if (changedEntries.length > 0) {
        await storage.setMany(Object.fromEntries(changedEntries));
      }
      if (removedKeys.length > 0) {
        await storage.removeMany(removedKeys);
      }
    },
  });
}

import * as z from 'zod/mini';

import type { KeyValueStorage } from '../device/types';
import { getPersistentStore, type StoreDefinition } from './persistentStore';

const tabNameSchema = z.enum(['Search', 'Map', 'Scan', 'Saved']);

export const LAST_TAB_STORE: StoreDefinition<z.infer<typeof tabNameSchema>> = {
  key: 'lastTab',
  version: 1,
  schema: tabNameSchema,
  defaultValue: 'Search',
};

// A row index, because FlashList only estimates the offset of a row that it has not rendered.
const scrollPositionSchema = z.object({
  /** The ID of the list's first item. A list without that item has other content. */
  firstItemId: z.string(),
  rowIndex: z.int().check(z.nonnegative()),
  /** Points from the top of that row to the top of the viewport; negative while the header is visible. */
  rowOffset: z.number(),
});

export type ScrollPosition = z.infer<typeof scrollPositionSchema>;
export type RestorableList = 'nearMe' | 'saved';

export function getScrollPositionDefinition(
  listName: RestorableList,
): StoreDefinition<ScrollPosition | null> {
  return {
    key: `scrollPosition:${listName}`,
    version: 1,
    schema: scrollPositionSchema,
    defaultValue: null,
  };
}

/** The user did not ask for this write, so its failure is not reported. */
export function storeResumeValue<Value>(
  storage: KeyValueStorage,
  definition: StoreDefinition<Value>,
  value: Value,
): void {
  getPersistentStore(storage, definition)
    .update(() => value)
    .catch(() => undefined);
}

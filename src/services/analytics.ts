import * as z from 'zod/mini';

import type { ApiClient } from './api/client';
import { createEvent } from './api/endpoints';
import type { EventCreate } from './api/types';
import type { KeyValueStorage } from './device/types';
import {
  getPersistentStore,
  type StoreDefinition,
} from './storage/persistentStore';
import { PREFERENCES_STORE } from './storage/preferences';

export type EventName = EventCreate['name'];

const INSTALL_ID_STORE: StoreDefinition<string | null> = {
  key: 'installId',
  version: 1,
  schema: z.uuidv4(),
  defaultValue: null,
};

/** Returns a version 4 UUID. Hermes has no `crypto`, and the ID is not a secret. */
function createInstallId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** Posts `name` and the install ID, unless analytics are off or the preference is unreadable. Never rejects. */
export async function sendEvent(
  storage: KeyValueStorage,
  client: ApiClient,
  name: EventName,
): Promise<void> {
  const preferencesStore = getPersistentStore(storage, PREFERENCES_STORE);
  // Resolves after pending writes, so an opt-out applies from the moment of the tap.
  await preferencesStore.load();
  const { status, value: preferences } = preferencesStore.getSnapshot();
  if (status !== 'ready' || !preferences.isAnalyticsEnabled) {
    return;
  }
  try {
    const idStore = getPersistentStore(storage, INSTALL_ID_STORE);
    await idStore.update(storedId => storedId ?? createInstallId());
    const installId = idStore.getSnapshot().value;
    if (installId) {
      await createEvent(client, { installId, name });
    }
  } catch {
    // A lost event does not affect the user, and is neither retried nor queued.
  }
}

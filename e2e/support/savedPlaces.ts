import type { Locator, Page } from '@playwright/test';

import type { PlaceSummary } from '../../src/services/api/types';
import { serializeEntry } from '../../src/services/storage/persistentStore';
import {
  createSavedPlace,
  SAVED_PLACES_COLLECTION,
} from '../../src/services/storage/savedPlaces';

/** Stores `places` as fetched now, the first saved most recently. The app reads them on its next launch. */
export function seedSavedPlaces(page: Page, places: PlaceSummary[]) {
  const { key, version } = SAVED_PLACES_COLLECTION;
  const now = new Date();
  const entries = places.map((place, index) => {
    const savedAt = new Date(now.getTime() - index * 60_000);
    const savedPlace = createSavedPlace(place, now, savedAt);
    return [`${key}:${place.id}`, serializeEntry(savedPlace, version)];
  });
  return page.evaluate(
    storedEntries => window.placardStorage.setMany(storedEntries),
    Object.fromEntries(entries),
  );
}

/** Drags `row` to the left, far enough to reveal its Delete button. */
export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

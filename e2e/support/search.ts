import { expect, type Locator, type Page } from '@playwright/test';

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Restaurant, cafe or takeaway' });
}

/** Types `name` on the Search tab and returns the first row with that name. */
export async function searchForPlace(page: Page, name: string) {
  await getSearchField(page).fill(name);
  return page.getByRole('button', { name }).first();
}

/** Opens Place Detail from a search, and waits for the full record. */
export async function openPlaceByName(page: Page, name: string) {
  await (await searchForPlace(page, name)).click();
  await expect(
    page.getByRole('link', { name: 'official record' }),
  ).toBeVisible();
}

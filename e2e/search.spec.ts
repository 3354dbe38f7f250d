import { expect, test } from '@playwright/test';

import { openApp, setDeviceState } from './support/device';
import {
  getSearchField,
  openPlaceByName,
  searchForPlace,
} from './support/search';

test('search by name shows a London takeaway with its rating, verdict and date', async ({
  page,
}) => {
  await openApp(page);
  const row = await searchForPlace(page, 'Saffron Wharf Kebab House');

  await expect(row.getByRole('img', { name: 'Grade 5 of 5' })).toBeVisible();
  await expect(row.getByTestId('verdict-chip')).toHaveText('Clean');
  await expect(row).toContainText(/\d{1,2} [A-Z][a-z]{2} \d{4}/);
});

test('scrolling loads the next page of a chain', async ({ page }) => {
  await openApp(page);
  const row = await searchForPlace(page, 'Daybreak Owl Coffee');
  await row.hover();

  const nextPage = page.waitForResponse(/offset=20/);
  await page.mouse.wheel(0, 5000);
  const { places } = await (await nextPage).json();
  await page.mouse.wheel(0, 300);
  await expect(page.getByText(places[0].address).first()).toBeAttached();
});

test('a timeout shows a toast and keeps the previous results', async ({
  page,
}) => {
  await openApp(page);
  const row = await searchForPlace(page, 'Saffron Wharf Kebab House');
  await expect(row).toBeVisible();

  // The handler never answers.
  await page.route('**/api/places?*', () => {});
  await getSearchField(page).fill('noodle');
  await expect(page.getByRole('alert')).toContainText('took too long');
  await expect(row).toBeVisible();
});

test('a superseded search request is cancelled', async ({ page }) => {
  await openApp(page);
  await page.route('**/api/places?q=noodle*', () => {});
  const firstRequest = page.waitForRequest(/q=noodle/);
  await getSearchField(page).fill('noodle');
  await firstRequest;

  const failedRequest = page.waitForEvent('requestfailed');
  await getSearchField(page).fill('kebab');
  expect((await failedRequest).url()).toContain('q=noodle');
});

test('the Search shortcut focuses the field on a cold start', async ({
  page,
}) => {
  await openApp(page, { incomingUrl: 'placard://search' });
  await expect(getSearchField(page)).toBeFocused();
});

test('the Search shortcut leaves a place for an empty, focused field', async ({
  page,
}) => {
  await openApp(page);
  await openPlaceByName(page, 'Saffron Wharf Kebab House');

  await setDeviceState(page, { incomingUrl: 'placard://search' });
  await expect(getSearchField(page)).toBeFocused();
  await expect(getSearchField(page)).toHaveValue('');
});

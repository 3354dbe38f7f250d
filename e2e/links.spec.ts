import { expect, test } from '@playwright/test';

import { getDeviceOutputs, openApp, setDeviceState } from './support/device';
import { getSearchField, openPlaceByName } from './support/search';

const PLACE_NAME = 'Saffron Wharf Kebab House';

test('a shared link opens Place Detail from a cold start', async ({
  page,
  browser,
}) => {
  await openApp(page);
  await openPlaceByName(page, PLACE_NAME);
  await page.getByRole('button', { name: 'Share' }).click();
  const [{ value: message }] = await getDeviceOutputs(page);

  const recipientPage = await browser.newPage();
  await openApp(recipientPage, { incomingUrl: message.match(/http\S+/)[0] });

  await expect(
    recipientPage.getByRole('heading', { name: PLACE_NAME }),
  ).toBeVisible();
  await recipientPage.getByRole('button', { name: 'Back' }).click();
  await expect(getSearchField(recipientPage)).toBeVisible();
  await recipientPage.close();
});

test('a link opens Place Detail above an open sheet', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'All areas' }).click();
  await expect(page.getByRole('radio', { name: 'Chicago' })).toBeVisible();

  await setDeviceState(page, { incomingUrl: 'placard://p/fsa-8100001' });

  await expect(page.getByRole('heading', { name: PLACE_NAME })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Chicago' })).toBeHidden();
});

test('the Search shortcut focuses the search field', async ({ page }) => {
  await openApp(page, { incomingUrl: 'placard://p/fsa-8100001' });
  await expect(page.getByRole('heading', { name: PLACE_NAME })).toBeVisible();

  await setDeviceState(page, { incomingUrl: 'placard://search' });

  await expect(getSearchField(page)).toBeFocused();
});

test('a linked screen that crashes is not reopened by "Start again"', async ({
  page,
}) => {
  await page.route('**/api/places/fsa-8100001', route =>
    route.fulfill({
      json: { id: 'fsa-8100001', verdict: 'clean', inspections: [] },
    }),
  );
  await openApp(page, { incomingUrl: 'placard://p/fsa-8100001' });

  await page.getByRole('button', { name: 'Start again' }).click();

  await expect(getSearchField(page)).toBeVisible();
});

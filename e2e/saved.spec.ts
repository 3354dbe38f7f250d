import { expect, test } from '@playwright/test';

import { openApp, setDeviceState } from './support/device';
import { swipeLeft } from './support/savedPlaces';
import { openPlaceByName } from './support/search';

const KEBAB_HOUSE = 'Saffron Wharf Kebab House';
const BARBECUE = 'Bluebonnet Ember Barbecue';
const AS_OF_DATE = /as of \d{1,2} \w{3} \d{4}/;

const getRow = (page, name) =>
  page.getByTestId('saved-list').getByRole('button', { name });
const openSavedTab = page => page.getByRole('tab', { name: 'Saved' }).click();

async function savePlace(page, name) {
  await openPlaceByName(page, name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Saved', exact: true }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
}

test.beforeEach(({ page }) => openApp(page));

test('Saved is empty on a fresh install', async ({ page }) => {
  await openSavedTab(page);

  await expect(page.getByText('Save places to see them here.')).toBeVisible();
});

test('a saved place opens offline after a restart, with its "as of" date', async ({
  page,
}) => {
  await savePlace(page, KEBAB_HOUSE);
  await setDeviceState(page, { isOnline: false });
  await page.route(
    url => url.pathname.startsWith('/api/'),
    route => route.abort('internetdisconnected'),
  );
  await page.reload();

  await openSavedTab(page);
  await expect(getRow(page, KEBAB_HOUSE)).toContainText(AS_OF_DATE);
  await getRow(page, KEBAB_HOUSE).click();

  await expect(page.getByRole('heading', { name: KEBAB_HOUSE })).toBeVisible();
  await expect(page.getByText('This is the grade')).toContainText(AS_OF_DATE);
  await expect(page.getByTestId('grade-card')).toContainText(/5.*Clean/);
});

test('a place deleted with a swipe stays gone after a restart', async ({
  page,
}) => {
  await savePlace(page, BARBECUE);
  await savePlace(page, KEBAB_HOUSE);
  await openSavedTab(page);

  await swipeLeft(page, getRow(page, KEBAB_HOUSE));
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(getRow(page, KEBAB_HOUSE)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
  await page.reload();

  await expect(getRow(page, BARBECUE)).toBeVisible();
  await expect(getRow(page, KEBAB_HOUSE)).toBeHidden();
});

test('swiping a second row closes the first', async ({ page }) => {
  await savePlace(page, BARBECUE);
  await savePlace(page, KEBAB_HOUSE);
  await openSavedTab(page);

  await swipeLeft(page, getRow(page, KEBAB_HOUSE));
  await swipeLeft(page, getRow(page, BARBECUE));

  await expect
    .poll(async () => (await getRow(page, KEBAB_HOUSE).boundingBox()).x)
    .toBe(0);
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
});

test('a short swipe opens nothing, and a later tap opens the place', async ({
  page,
}) => {
  await savePlace(page, BARBECUE);
  await openSavedTab(page);
  const row = getRow(page, BARBECUE);

  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 25, y + height / 2, { steps: 25 });
  await page.mouse.up();
  await expect(row).toBeVisible();

  await expect(async () => {
    await row.click({ timeout: 1000 });
    await expect(page.getByRole('heading', { name: BARBECUE })).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
});

import { expect, test } from '@playwright/test';

import { openApp } from './support/device';
import { getSearchField, openPlaceByName } from './support/search';

test('a place awaiting inspection is unrated, with a grey chip and no verdict', async ({
  page,
}) => {
  await openApp(page);
  await openPlaceByName(page, 'Thimble & Thyme');

  const card = page.getByTestId('grade-card');
  const chip = card.getByTestId('verdict-chip');
  await expect(card).toContainText('Awaiting Inspection');
  await expect(chip).toHaveText('Unrated');
  await expect(chip).toHaveCSS('background-color', 'rgb(235, 235, 236)');
  await expect(card).not.toContainText(/Clean|Mid|Cooked/);
});

test('an Austin place has a score, history and a note about violations', async ({
  page,
}) => {
  await openApp(page);
  await openPlaceByName(page, 'Bluebonnet Ember Barbecue');

  await expect(
    page.getByTestId('grade-card').getByRole('img', { name: /\d+ of 100/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Inspection history' }),
  ).toBeVisible();
  await expect(page.getByTestId('inspection').nth(1)).toContainText('of 100');
  await expect(
    page.getByText('Violation details are not published by this source.'),
  ).toBeVisible();
});

test('a UK place has component scores and no history or violations', async ({
  page,
}) => {
  await openApp(page);
  await openPlaceByName(page, 'Saffron Wharf Kebab House');

  for (const label of ['Hygiene', 'Structure', 'Management']) {
    await expect(page.getByText(label, { exact: true })).toBeVisible();
  }
  await expect(
    page.getByRole('heading', { name: /history|violation/i }),
  ).toHaveCount(0);
  await expect(page.getByTestId('inspection')).toHaveCount(0);
});

test('a cooked place lists three clean places nearby', async ({ page }) => {
  await openApp(page);
  await openPlaceByName(page, 'Gilded Pigeon Diner');

  await expect(
    page.getByRole('button', { name: /, Clean, .*(ft|mi)$/ }),
  ).toHaveCount(3);
});

test('Open in Map shows the place on the Map tab', async ({ page }) => {
  await openApp(page);
  await openPlaceByName(page, 'Gilded Pigeon Diner');
  await page.getByRole('button', { name: 'Open in Map' }).click();

  await expect(
    page.getByRole('tab', { name: 'Map', selected: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Gilded Pigeon Diner, grade C/i }).last(),
  ).toBeVisible();
});

test('Back leads to the tabs after a cold-start link', async ({ page }) => {
  await openApp(page, { incomingUrl: 'placard://p/nyc-50800001' });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getSearchField(page)).toBeVisible();
});

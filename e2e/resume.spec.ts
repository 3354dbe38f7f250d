import { expect, test } from '@playwright/test';

import { createPlace } from '../dev/fixture-server/places';
import { openApp } from './support/device';
import { seedSavedPlaces } from './support/savedPlaces';

/** Returns the label and offset of the row at a fixed point of the screen. */
function getCenterRow(page) {
  return page.evaluate(() => {
    const row = document
      .elementFromPoint(200, 450)
      ?.closest('[role=button][aria-label]');
    return row && [row.ariaLabel, Math.round(row.getBoundingClientRect().top)];
  });
}

/** Scrolls with the wheel until the position stored for `listName` is at `rowIndex` or beyond. */
async function scrollToRow(page, listName, rowIndex) {
  const getStoredIndex = () =>
    page.evaluate(async key => {
      const entry = JSON.parse(await window.placardStorage.getItem(key));
      return entry?.value.rowIndex ?? 0;
    }, `scrollPosition:${listName}`);
  await page.mouse.move(200, 450);
  let storedIndex = 0;
  while (storedIndex < rowIndex) {
    await page.mouse.wheel(0, 1234);
    await expect.poll(getStoredIndex).toBeGreaterThan(storedIndex);
    storedIndex = await getStoredIndex();
  }
}

/** Scrolls through Saved, sorted by name, and returns the row at the center. */
async function scrollSavedList(page) {
  await openApp(page);
  await seedSavedPlaces(
    page,
    Array.from({ length: 200 }, (_, index) =>
      createPlace({
        id: `nyc-${index}`,
        name: `${999 - index} ${'Long Table '.repeat(index % 5)}Diner`,
      }),
    ),
  );
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await scrollToRow(page, 'saved', 50);
  const row = await getCenterRow(page);
  expect(row).toBeTruthy();
  return row;
}

test('Saved resumes with its sort order and scroll position', async ({
  page,
}) => {
  const expectedRow = await scrollSavedList(page);

  await page.reload();

  await expect.poll(() => getCenterRow(page)).toEqual(expectedRow);
});

test('Saved resumes after going back from a link at launch', async ({
  page,
}) => {
  const expectedRow = await scrollSavedList(page);

  await page.goto('/?incomingUrl=placard://p/fsa-8100001');
  await page.getByRole('link', { name: 'official record' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => getCenterRow(page)).toEqual(expectedRow);
});

test('Near me resumes at a row beyond its first page', async ({ page }) => {
  await openApp(page, { locationPermission: 'granted' });
  await expect.poll(() => getCenterRow(page)).toBeTruthy();
  await scrollToRow(page, 'nearMe', 45);
  const expectedRow = await getCenterRow(page);

  await page.reload();

  await expect.poll(() => getCenterRow(page)).toEqual(expectedRow);
});

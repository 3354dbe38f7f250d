import { expect, test, type Locator } from '@playwright/test';

import { openApp } from './support/device';
import { openPlaceByName } from './support/search';

/** Returns the words of `heading` that span two lines. */
function findBrokenWords(heading: Locator) {
  return heading.evaluate(({ firstChild: textNode }) =>
    [...textNode.textContent.matchAll(/\w+/g)]
      .filter(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return range.getClientRects().length > 1;
      })
      .map(([word]) => word),
  );
}

test.use({ viewport: { width: 320, height: 640 } });
test.beforeEach(({ page }) =>
  openApp(page, { textScale: 2, locationPermission: 'granted' }),
);

test('a place name wraps between words at 200% text', async ({ page }) => {
  const name = "Marlowe's Noodle House";
  await openPlaceByName(page, name);

  expect(await findBrokenWords(page.getByRole('heading', { name }))).toEqual(
    [],
  );
});

test('the map card shows its verdict at 200% text', async ({ page }) => {
  await page.getByRole('tab', { name: 'Map' }).click();
  await page
    .getByTestId('map')
    .getByRole('button', { name: "Aunt Philomena's" })
    .dispatchEvent('click');

  await expect(
    page.getByTestId('map-card').getByText('Clean', { exact: true }),
  ).toBeInViewport({ ratio: 1 });
});

test('the Neighborhoods sheet shows a whole row at 200% text', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Neighborhoods' }).click();

  await expect(
    page.getByRole('button', { name: '% clean' }).first(),
  ).toBeInViewport({ ratio: 1 });
});

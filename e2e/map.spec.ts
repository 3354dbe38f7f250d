import { expect, test } from '@playwright/test';

import { openApp } from './support/device';

async function openMapOver(page, areaName) {
  await openApp(page);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: areaName }).click();
  await expect(page.getByTestId('map-pin').first()).toBeAttached();
}

async function getMapBounds(page) {
  const bounds = await page.getByTestId('map').getAttribute('data-bounds');
  return bounds.split(',').map(Number);
}

const getPinLabels = page =>
  page
    .getByTestId('map-pin')
    .evaluateAll(pins => pins.map(pin => pin.ariaLabel));

const waitForBoundsResponse = (page, pattern = /./) =>
  page.waitForResponse(
    response =>
      response.url().includes('/places?bbox=') && pattern.test(response.url()),
  );

test('the cooked filter over New York City leaves only pins graded C or lower', async ({
  page,
}) => {
  await openMapOver(page, 'New York City');
  await expect(
    page.getByRole('button', { name: /, Clean$/ }).first(),
  ).toBeVisible();

  const response = waitForBoundsResponse(page, /verdict=cooked/);
  await page.getByRole('checkbox', { name: 'Cooked' }).click();
  const { places } = await (await response).json();

  expect(new Set(places.map(place => place.sourceGrade))).toEqual(
    new Set(['C', 'Closed']),
  );
  await expect(
    page.getByRole('button', { name: /^Gilded Pigeon Diner, Cooked/i }),
  ).toBeVisible();
  for (const label of await getPinLabels(page)) {
    expect(label).toMatch(/, Cooked$|^\d+ places: \d+ cooked$/);
  }
});

test('choosing a Chicago neighborhood fits the map to it and shows its places', async ({
  page,
}) => {
  await openMapOver(page, 'Chicago');
  const neighborhoods = await (
    await page.request.get('/api/areas/us-chicago/neighborhoods')
  ).json();
  const { bbox } = neighborhoods.find(({ name }) => name === 'Logan Square');
  const { places } = await (
    await page.request.get(`/api/places?bbox=${bbox}`)
  ).json();

  await page.getByRole('button', { name: 'Neighborhoods' }).click();
  await page.getByRole('button', { name: /^Logan Square\./ }).click();

  const [west, south, east, north] = await getMapBounds(page);
  expect(
    Math.min(bbox[0] - west, bbox[1] - south, east - bbox[2], north - bbox[3]),
  ).toBeGreaterThan(0);
  expect(
    Math.max(
      (bbox[2] - bbox[0]) / (east - west),
      (bbox[3] - bbox[1]) / (north - south),
    ),
  ).toBeGreaterThan(0.85);

  // A pin that several places share is labelled with their count, not their names.
  const unstackedPlaces = places.filter(place =>
    places.every(other => other === place || other.lat !== place.lat),
  );
  expect(unstackedPlaces.length).toBeGreaterThan(0);
  await expect
    .poll(() => getPinLabels(page))
    .toEqual(
      expect.arrayContaining(
        unstackedPlaces.map(({ name }) => expect.stringContaining(name)),
      ),
    );
});

test('a dragged map keeps its view after a restart', async ({ page }) => {
  await openMapOver(page, 'Chicago');
  const [initialWest] = await getMapBounds(page);
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 5 });
  const response = waitForBoundsResponse(page);
  await page.mouse.up();
  await response;
  const [draggedWest] = await getMapBounds(page);
  expect(draggedWest).toBeGreaterThan(initialWest);

  await page.reload();
  await page.getByRole('tab', { name: 'Map' }).click();
  expect((await getMapBounds(page))[0]).toBeCloseTo(draggedWest, 6);
});

test('a world-sized view loads a sample and asks to zoom in', async ({
  page,
}) => {
  await openMapOver(page, 'Greater London');
  const response = waitForBoundsResponse(page, /bbox=-180/);
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 9000);
  expect((await response).status()).toBe(200);
  await expect(page.getByText('Zoom in to see all places.')).toBeVisible();
});

test('the map lifts a selected pin above its card', async ({ page }) => {
  await openMapOver(page, 'New York City');
  await page.getByRole('checkbox', { name: 'Cooked' }).click();
  const pin = page.getByRole('button', {
    name: /^Gilded Pigeon Diner, Cooked/i,
  });
  const { y } = await pin.boundingBox();
  await page.mouse.move(10, 250);
  await page.mouse.down();
  await page.mouse.move(10, 250 + 630 - y, { steps: 5 });
  const response = waitForBoundsResponse(page);
  await page.mouse.up();
  await response;

  await pin.click();
  await expect(page.getByTestId('map-card')).toContainText(
    /Gilded Pigeon Diner/i,
  );
  const pinBox = await pin.boundingBox();
  const cardBox = await page.getByTestId('map-card').boundingBox();
  expect(pinBox.y + pinBox.height).toBeLessThan(cardBox.y);
});

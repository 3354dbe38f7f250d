import { expect, test } from '@playwright/test';

import { openApp } from './support/device';
import { openPlaceByName } from './support/search';

const isEvent = request => request.url().endsWith('/api/events');

function recordRequests(page) {
  const requests = [];
  page.on('request', request => requests.push(request));
  return requests;
}

async function openSettings(page) {
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

async function saveAndSharePlace(page) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await openPlaceByName(page, 'Saffron Wharf Kebab House');
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Saved', exact: true }).waitFor();
}

test('the distance units apply to Near me', async ({ page }) => {
  await openApp(page, { locationPermission: 'granted' });
  await expect(page.getByText(/^\d+ ft$/).first()).toBeVisible();

  await openSettings(page);
  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Search' }).click();

  await expect(page.getByText(/^\d+ m$/).first()).toBeVisible();
  await expect(page.getByText(/^\d+ ft$/)).toHaveCount(0);
});

test('only events carry the install ID, and they carry only a name with it', async ({
  page,
}) => {
  const requests = recordRequests(page);
  await openApp(page, { locationPermission: 'granted' });
  await page.getByRole('tab', { name: 'Map' }).click();
  const saveResponse = page.waitForResponse(response =>
    Boolean(response.request().postData()?.includes('place_saved')),
  );
  await saveAndSharePlace(page);
  expect((await saveResponse).status()).toBe(204);

  const events = requests.filter(isEvent).map(event => event.postDataJSON());
  const { installId } = events[0];
  expect(events).toEqual(
    [
      'app_opened',
      'search_opened',
      'map_opened',
      'search_opened',
      'place_opened',
      'place_shared',
      'place_saved',
    ].map(name => ({ installId, name })),
  );
  const otherRequests = requests
    .filter(request => !isEvent(request))
    .map(request => [request.url(), request.headers(), request.postData()]);
  expect(JSON.stringify(otherRequests)).not.toContain(installId);
});

test('the analytics switch stops all events, also after a restart', async ({
  page,
}) => {
  await openApp(page);
  const savedEvent = page.waitForRequest(request =>
    Boolean(request.postData()?.includes('saved_opened')),
  );
  await openSettings(page);
  await savedEvent;
  const analyticsSwitch = page.getByRole('switch', {
    name: 'Share anonymous usage',
  });
  await analyticsSwitch.click();
  await expect(analyticsSwitch).not.toBeChecked();

  const requests = recordRequests(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.reload();
  await saveAndSharePlace(page);

  expect(requests.filter(isEvent)).toEqual([]);
});

import { expect, test, type Page, type Request } from '@playwright/test';

import type { DeviceState } from '../dev/fakes/deviceStore';
import { getDeviceOutputs, openApp, setDeviceState } from './support/device';

const GRANTED = {
  cameraPermission: 'granted',
  locationPermission: 'granted',
} as const;
// From the fake device's default position, Gilded Pigeon Diner is 31 m away at this bearing.
const DINER_BEARING = 197;
const DINER_LABEL = /Gilded Pigeon Diner, grade C, Cooked, 100 ft/i;
const MAX_URL_LENGTH = 300;
const MAX_EVENT_LENGTH = 300;

async function openScan(page: Page, preset: Partial<DeviceState>) {
  await openApp(page, preset);
  await page.getByRole('tab', { name: 'Scan' }).click();
}

async function getDinerCenterX(page: Page) {
  const box = await page
    .getByRole('button', { name: DINER_LABEL })
    .boundingBox();
  return box.x + box.width / 2;
}

/** Returns the names of the labels that overlap another or cross an edge of the label viewport. */
function findMisplacedLabels(page: Page) {
  return page.getByTestId('label-viewport').evaluate(viewport => {
    const bounds = viewport.getBoundingClientRect();
    const labels = [...viewport.querySelectorAll('[data-testid=scan-label]')];
    const boxes = labels.map(label => label.getBoundingClientRect());
    return labels
      .filter((_, index) => {
        const box = boxes[index];
        const isClipped =
          box.left < bounds.left ||
          box.right > bounds.right ||
          box.top < bounds.top ||
          box.bottom > bounds.bottom;
        return (
          isClipped ||
          boxes.some(
            other =>
              other !== box && other.top < box.bottom && box.top < other.bottom,
          )
        );
      })
      .map(label => label.ariaLabel);
  });
}

test('camera denied: Scan explains why and offers Open Settings', async ({
  page,
}) => {
  await openScan(page, { cameraPermission: 'blocked' });
  await expect(page.getByText('Scan needs the camera')).toBeVisible();
  await expect(
    page.getByText('Nothing is recorded or uploaded.'),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Open Settings' }).click();
  expect(await getDeviceOutputs(page)).toEqual([
    { type: 'settings', value: 'application' },
  ]);
});

test('scan labels: places in view are labeled, and no request contains image data', async ({
  page,
  baseURL,
}) => {
  const requests: Request[] = [];
  const socketUrls: string[] = [];
  page.on('request', request => requests.push(request));
  page.on('websocket', socket => socketUrls.push(socket.url()));

  await openScan(page, { headingDegrees: DINER_BEARING });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: DINER_LABEL })).toBeVisible();

  await setDeviceState(page, { headingDegrees: 10 });
  await expect(page.getByRole('button', { name: DINER_LABEL })).toBeHidden();
  await page
    .getByTestId('scan-label')
    .filter({ hasText: /Marlowe's Noodle House/i })
    .click();
  await expect(
    page.getByRole('heading', { name: /Marlowe's Noodle House/i }),
  ).toBeVisible();

  expect(requests.map(request => new URL(request.url()).pathname)).toContain(
    '/api/places/nearby',
  );
  for (const request of requests) {
    const url = new URL(request.url());
    expect(url.origin).toBe(new URL(baseURL).origin);
    expect(url.href.length).toBeLessThan(MAX_URL_LENGTH);
    if (url.pathname === '/api/events') {
      expect(request.headers()['content-type']).toBe('application/json');
      expect(request.postDataBuffer().length).toBeLessThan(MAX_EVENT_LENGTH);
    } else {
      expect([request.method(), request.postDataBuffer()]).toEqual([
        'GET',
        null,
      ]);
    }
  }
  // Vite's development server has a socket for hot reloading.
  expect(socketUrls.filter(url => !url.includes('/?token='))).toEqual([]);
});

test('a label is centered on its place and moves with the dragged street', async ({
  page,
}) => {
  await openScan(page, { ...GRANTED, headingDegrees: DINER_BEARING });
  await expect.poll(() => getDinerCenterX(page)).toBeCloseTo(195, -1);

  await page.mouse.move(200, 60);
  await page.mouse.down();
  await page.mouse.move(260, 60, { steps: 6 });
  await page.mouse.up();
  await expect.poll(() => getDinerCenterX(page)).toBeCloseTo(254, -1);
});

test('the edge counts and the count in view add up to the places nearby', async ({
  page,
}) => {
  await openScan(page, { ...GRANTED, headingDegrees: DINER_BEARING });
  const listButton = page.getByRole('button', { name: /List nearby places/ });
  await expect(listButton).toHaveText(/^[1-9]\d* in view · 20\snearby$/);

  const counters = [
    page.getByTestId('edge-count-left'),
    page.getByTestId('edge-count-right'),
    listButton,
  ];
  await expect(async () => {
    const texts = await Promise.all(
      counters.map(counter => counter.innerText()),
    );
    expect(texts.reduce((sum, text) => sum + parseInt(text, 10), 0)).toBe(20);
  }).toPass();
});

for (const textScale of [1, 2]) {
  test(`labels neither overlap nor clip at 320 points and text scale ${textScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 700 });
    await openScan(page, { ...GRANTED, textScale });
    for (const [headingDegrees, name] of [
      [10, /Marlowe's/i],
      [DINER_BEARING + 12, /Gilded Pigeon/i],
      [DINER_BEARING - 12, /Gilded Pigeon/i],
    ] as const) {
      await setDeviceState(page, { headingDegrees });
      await page
        .getByTestId('scan-label')
        .filter({ hasText: name })
        .click({ trial: true });
      await expect.poll(() => findMisplacedLabels(page)).toEqual([]);
    }
  });
}

/**
 * Writes the README's pictures to docs/screenshots from a running preview on the sample data.
 * Run with `npm run generate:screenshots -- [PREVIEW_URL]`.
 */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { findChromium } from '../e2e/support/chromium';
import { openApp } from '../e2e/support/device';
import { seedSavedPlaces } from '../e2e/support/savedPlaces';
import { openPlaceByName } from '../e2e/support/search';
import type { Area, PlaceSummary } from '../src/services/api/types';

const PREVIEW_URL = process.argv[2] ?? 'http://127.0.0.1:5173';
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../docs/screenshots');
const VIEWPORT = { width: 390, height: 844 };
const PIXEL_RATIO = 2;
const CORNER_RADIUS = 40;
/** Longer than the app's longest animation. */
const ANIMATION_DELAY_MS = 1500;
const SCAN_HEADING_DEGREES = 192;
const FEATURED_PLACE_NAME = "Marlowe's Noodle House";
const SAVED_AREA_IDS = [
  'us-nyc',
  'us-chicago',
  'us-los-angeles',
  'us-king-county',
  'us-austin',
  'gb-london',
];

interface Scene {
  name: string;
  colorScheme?: 'dark';
  /** Navigates from the Search tab to the pictured state. */
  prepare?(page: Page): Promise<void>;
}

/** Returns one place from each of SAVED_AREA_IDS, to show the different grading schemes. */
async function fetchPlacePerArea({ request }: Page): Promise<PlaceSummary[]> {
  const areas: Area[] = await (await request.get('/api/areas')).json();
  return Promise.all(
    areas
      .filter(({ id }) => SAVED_AREA_IDS.includes(id))
      .map(async ({ center }, index) => {
        // The nearest sample places have the same street address in every area.
        const response = await request.get('/api/places/nearby', {
          params: { ...center, radius: 1000, offset: index, limit: 1 },
        });
        return (await response.json()).places[0];
      }),
  );
}

const SCENES: Scene[] = [
  { name: 'search' },
  {
    name: 'place-detail',
    prepare: page => openPlaceByName(page, FEATURED_PLACE_NAME),
  },
  {
    name: 'map',
    async prepare(page) {
      await page.getByRole('tab', { name: 'Map' }).click();
      // A neighboring pin can cover this one, so the click bypasses hit testing.
      await page
        .getByTestId('map')
        .getByRole('button', { name: FEATURED_PLACE_NAME })
        .dispatchEvent('click');
      await page.getByTestId('map-card').waitFor();
    },
  },
  {
    name: 'scan',
    async prepare(page) {
      await page.getByRole('tab', { name: 'Scan' }).click();
      await page.getByTestId('scan-label').first().waitFor();
    },
  },
  {
    name: 'saved',
    colorScheme: 'dark',
    async prepare(page) {
      await seedSavedPlaces(page, await fetchPlacePerArea(page));
      await page.reload();
      await page.getByRole('tab', { name: 'Saved' }).click();
      await page.getByTestId('saved-list').waitFor();
    },
  },
];

async function writePicture(screenshot: Buffer, name: string): Promise<void> {
  const cornerMask = `<svg width="${VIEWPORT.width * PIXEL_RATIO}" height="${VIEWPORT.height * PIXEL_RATIO}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS * PIXEL_RATIO}" />
  </svg>`;
  await sharp(screenshot)
    .composite([{ input: Buffer.from(cornerMask), blend: 'dest-in' }])
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const { name, colorScheme, prepare } of SCENES) {
    const page = await browser.newPage({
      baseURL: PREVIEW_URL,
      viewport: VIEWPORT,
      deviceScaleFactor: PIXEL_RATIO,
      colorScheme,
    });
    await openApp(page, {
      locationPermission: 'granted',
      cameraPermission: 'granted',
      headingDegrees: SCAN_HEADING_DEGREES,
    });
    // Only the sample data has this place, so a preview on real data times out before any picture is written.
    await page.getByRole('button', { name: FEATURED_PLACE_NAME }).waitFor();
    await prepare?.(page);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await writePicture(await page.screenshot(), name);
    await page.close();
  }
} finally {
  await browser.close();
}

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const API_PORT = 8300;
const PREVIEW_PORT = 5300;
const apiUrl = `http://127.0.0.1:${API_PORT}`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
const runningPreviewUrl = process.env.E2E_BASE_URL;

// The real API on freshly loaded sample feeds, and a production build of the preview.
const servers = [
  {
    command: `.venv/bin/python -m dev.serve --acceptance --port ${API_PORT}`,
    cwd: 'server',
    url: `${apiUrl}/health`,
    timeout: 180_000,
  },
  {
    command:
      'vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts',
    env: {
      PLACARD_API_URL: apiUrl,
      PLACARD_PREVIEW_PORT: String(PREVIEW_PORT),
    },
    url: previewUrl,
    timeout: 300_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: runningPreviewUrl ? undefined : servers,
  use: {
    baseURL: runningPreviewUrl ?? previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    trace: 'retain-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
